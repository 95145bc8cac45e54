/** Keeps a former Admin from regaining access with an invite code of their own. */
import type { AppRole } from '../../policies/members.js';
import type { MemberContext } from '../context.js';

/** Revokes the unused invites of `createdBy`: all of them, or those that grant `appRole`. */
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
