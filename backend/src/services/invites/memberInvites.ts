/** Updates the invites of a member who is demoted or leaves. */
import type { AppRole } from '../../policies/members.js';
import type { MemberContext } from '../context.js';

/**
 * Revokes the unused invites of `createdBy`: all of them, or those that grant `appRole`. A former
 * Admin could otherwise regain access with one.
 */
export async function revokeMemberInvites(
  { db, caller }: MemberContext,
  createdBy: string,
  appRole?: AppRole,
): Promise<void> {
  await db
    .deleteFrom('invites')
    .where((eb) => eb.and({ workspaceId: caller.workspaceId, createdBy, appRole }))
    .where('usedBy', 'is', null)
    .execute();
}

/** A used invite keeps its name while the membership lasts, so that an import recognizes it. */
export async function eraseInvitedName(
  { db, caller }: MemberContext,
  memberId: string,
): Promise<void> {
  await db
    .updateTable('invites')
    .set({ displayName: null })
    .where('workspaceId', '=', caller.workspaceId)
    .where('usedBy', '=', memberId)
    .execute();
}
