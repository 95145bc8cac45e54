/** The members whose KPI values the caller may see: the caller and their team. */
import type { SelectQueryBuilder } from 'kysely';

import type { DB } from '../../db/tables.generated.js';
import { createNotFoundError } from '../../errors.js';
import type { MemberContext } from '../context.js';
import { isManagedBy } from '../members/team.js';

export interface KpiMember {
  id: string;
  displayName: string;
  jobRoleId: string | null;
  active: boolean;
}

/** Ordered by name. Includes removed members, whose history stays. */
export function selectKpiMembers({
  db,
  caller,
}: MemberContext): SelectQueryBuilder<DB, 'members', KpiMember> {
  return db
    .selectFrom('members')
    .select(['id', 'displayName', 'jobRoleId', 'active'])
    .where('workspaceId', '=', caller.workspaceId)
    .where((eb) => eb.or([eb('id', '=', caller.id), isManagedBy(caller, 'members.id')]))
    .orderBy('displayName')
    .orderBy('id');
}

export function getKpiMember(context: MemberContext, memberId: string): Promise<KpiMember> {
  return selectKpiMembers(context)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('member', memberId));
}
