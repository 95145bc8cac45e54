/** Ends the caller's own membership. A sole member deletes the workspace instead. */
import { createFieldError } from '../../errors.js';
import type { LeaveQuery } from '../../schemas/account.js';
import type { Workspace } from '../../schemas/workspaces.js';
import { disconnectAccountAfterCommit } from '../auth/sessions.js';
import type { MemberContext } from '../context.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';
import { lockWorkspace } from '../workspaces/workspaces.js';
import { getActiveMember, requireOtherAdmin } from './activeMembers.js';
import { deactivateMember } from './deactivateMember.js';

// Keyboards change capitals and apostrophes while the name is typed.
const NAME_COLLATOR = new Intl.Collator('en', { sensitivity: 'accent', ignorePunctuation: true });

async function isSoleMember({ db, caller }: MemberContext): Promise<boolean> {
  const otherMember = await db
    .selectFrom('members')
    .select('id')
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '<>', caller.id)
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirst();
  return !otherMember;
}

async function deleteWorkspace(
  transaction: MemberContext & TransactionHooks,
  workspace: Workspace,
  { workspaceName }: LeaveQuery,
): Promise<void> {
  const { db, session, mediaStore, logger } = transaction;
  if (!workspaceName || NAME_COLLATOR.compare(workspaceName, workspace.name) !== 0) {
    throw createFieldError(
      'CONFIRMATION_REQUIRED',
      'workspaceName',
      "workspaceName must match the workspace's name, because its sole member deletes it by leaving",
    );
  }
  await db.deleteFrom('workspaces').where('id', '=', workspace.id).execute();
  await db.insertInto('deletedWorkspaces').values({ id: workspace.id }).execute();
  await disconnectAccountAfterCommit(transaction, session.accountId);
  transaction.afterCommit(() => {
    mediaStore.deleteWorkspaceFiles(workspace.id).catch((error: unknown) => {
      logger.error({ err: error }, `media of deleted workspace ${workspace.id} was not removed`);
    });
  });
}

/** The caller's work goes to their direct manager, or else to an Admin. */
export function leaveWorkspace(context: MemberContext, query: LeaveQuery): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    const workspace = await lockWorkspace(db, caller.workspaceId);
    const member = await getActiveMember(transaction, caller.id);
    if (await isSoleMember(transaction)) {
      await deleteWorkspace(transaction, workspace, query);
      return;
    }
    const adminId = await requireOtherAdmin(transaction, member.id);
    const successor = await getActiveMember(transaction, member.managerId ?? adminId);
    await deactivateMember(transaction, member, successor);
  });
}
