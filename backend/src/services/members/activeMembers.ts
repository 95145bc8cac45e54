/** Looks up active members of the caller's workspace. */
import { isAnyOf } from '../../db/expressions.js';
import { ApiError, createFieldError, createNotFoundError } from '../../errors.js';
import type { Caller } from '../../policies/members.js';
import type { MemberContext } from '../context.js';

export function findActiveMember(
  { db, caller }: MemberContext,
  memberId: string,
): Promise<Caller | undefined> {
  return db
    .selectFrom('members')
    .select(['id', 'workspaceId', 'displayName', 'appRole', 'jobRoleId', 'managerId'])
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', memberId)
    .where('active', '=', true)
    .executeTakeFirst();
}

export async function getActiveMember(context: MemberContext, memberId: string): Promise<Caller> {
  const member = await findActiveMember(context, memberId);
  if (!member) throw createNotFoundError('active member', memberId);
  return member;
}

/** Returns the id of the longest-serving Admin other than `memberId`, or throws LAST_ADMIN. */
export async function requireOtherAdmin(
  { db, caller }: MemberContext,
  memberId: string,
): Promise<string> {
  const admin = await db
    .selectFrom('members')
    .select('id')
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '<>', memberId)
    .where('appRole', '=', 'admin')
    .where('active', '=', true)
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!admin) throw new ApiError('LAST_ADMIN', `member ${memberId} is the workspace's only Admin`);
  return admin.id;
}

/** Throws a 422 for `field` unless every id is an active member of the caller's workspace. */
export async function assertActiveMembers(
  { db, caller }: MemberContext,
  field: string,
  memberIds: string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  const members = await db
    .selectFrom('members')
    .select('id')
    .where('workspaceId', '=', caller.workspaceId)
    .where(isAnyOf('id', memberIds))
    .where('active', '=', true)
    .execute();
  const invalidId = memberIds.find((id) => !members.some((member) => member.id === id));
  if (invalidId) {
    throw createFieldError(
      'MEMBER_NOT_ACTIVE',
      field,
      `${field}: ${invalidId} is not an active member`,
    );
  }
}
