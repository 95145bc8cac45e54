/** The locks and checks that precede a change of membership. */
import { ApiError, createNotFoundError } from '../../errors.js';
import type { Caller } from '../../policies/members.js';
import type { MemberContext } from '../context.js';
import { lockWorkspace } from '../workspaces/workspaces.js';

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

/** The caller may have been demoted or removed while the request waited for the lock. */
export async function lockWorkspaceAsAdmin(transaction: MemberContext): Promise<void> {
  const { db, caller } = transaction;
  await lockWorkspace(db, caller.workspaceId);
  const member = await findActiveMember(transaction, caller.id);
  if (member?.appRole !== 'admin') {
    throw new ApiError('FORBIDDEN', `member ${caller.id} is no longer an Admin`);
  }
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
