/** The member directory. It includes former members, so that their past work keeps a name. */
import { sql, type SelectQueryBuilder } from 'kysely';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import type { DB } from '../../db/tables.generated.js';
import { createNotFoundError } from '../../errors.js';
import { formatPhone } from '../../policies/phoneNumbers.js';
import { idSchema, type PageQuery } from '../../schemas/common.js';
import type { Member } from '../../schemas/members.js';
import type { MemberContext } from '../context.js';
import { isManagedBy } from './team.js';

type MemberRow = Omit<Member, 'formattedPhone'>;

function addFormattedPhone(row: MemberRow): Member {
  return { formattedPhone: row.phone && formatPhone(row.phone), ...row };
}

function selectMembers({
  db,
  caller,
}: MemberContext): SelectQueryBuilder<DB, 'members', MemberRow> {
  const isInMyTeam = isManagedBy(caller, 'members.id');
  return db
    .selectFrom('members')
    .select(['id', 'workspaceId', 'displayName', 'appRole', 'jobRoleId', 'managerId', 'active'])
    .select((eb) => {
      const visibleAccount = eb
        .selectFrom('accounts')
        .whereRef('accounts.id', '=', 'members.authUid')
        .where(sql<boolean>`members.active and (members.id = ${caller.id} or ${isInMyTeam})`);
      return [
        isInMyTeam.as('isInMyTeam'),
        visibleAccount.select('phone').as('phone'),
        visibleAccount.select('email').as('email'),
      ];
    })
    .where('workspaceId', '=', caller.workspaceId);
}

export function getMember(context: MemberContext, memberId: string): Promise<Member> {
  return selectMembers(context)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('member', memberId))
    .then(addFormattedPhone);
}

export async function listMembers(
  context: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Member>> {
  let query = selectMembers(context)
    .orderBy('id')
    .limit(limit + 1);
  if (cursor) query = query.where('id', '>', decodeCursor(cursor, idSchema));
  const rows = await query.execute();
  return createPage(rows.map(addFormattedPhone), limit, (member) => member.id);
}
