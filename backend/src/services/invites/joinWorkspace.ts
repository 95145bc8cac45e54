/** Redeems an invite code. */
import { createFieldError } from '../../errors.js';
import type { Invite } from '../../schemas/members.js';
import type { JoinWorkspaceInput, Workspace } from '../../schemas/workspaces.js';
import type { AccountContext, Dependencies } from '../context.js';
import { addMember } from '../members/addMember.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspace } from '../workspaces/workspaces.js';
import { assignInvitedReports } from './invitedManagers.js';

function getUsableInvite(
  { db, clock }: Dependencies,
  code: string,
): Promise<Invite & { workspaceId: string }> {
  return db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(() =>
      createFieldError('INVALID_INVITE', 'code', 'code is unknown, used, revoked or expired'),
    );
}

export async function joinWorkspace(
  context: AccountContext,
  { code, displayName }: JoinWorkspaceInput,
): Promise<Workspace> {
  const { workspaceId } = await getUsableInvite(context, code);
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    const workspace = await lockWorkspace(db, workspaceId);
    // Read again under the lock: another request may have used, changed or revoked the invite.
    const invite = await getUsableInvite(transaction, code);
    const member = await addMember(transaction, {
      ...invite,
      displayName: displayName ?? invite.displayName,
    });
    await db.updateTable('invites').set({ usedBy: member.id }).where('code', '=', code).execute();
    await assignInvitedReports({ ...transaction, caller: member }, code);
    return workspace;
  });
}
