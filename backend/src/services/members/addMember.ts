/** Makes the signed-in account a member of a workspace. */
import { ApiError } from '../../errors.js';
import type { Caller } from '../../policies/members.js';
import type { CreateInviteInput } from '../../schemas/members.js';
import { getAccount } from '../account/accounts.js';
import type { AccountContext } from '../context.js';
import { reconcileMemberKpiTasks } from '../kpis/reconcileMemberKpiTasks.js';
import type { TransactionHooks } from '../transaction.js';
import { getChainThroughManager } from './managerChains.js';

interface NewMember extends CreateInviteInput {
  workspaceId: string;
}

async function getDefaultDisplayName(context: AccountContext): Promise<string> {
  const { googleName, email, phone } = await getAccount(context);
  return googleName ?? email?.split('@', 1)[0] ?? `Member ${phone?.slice(-4) ?? ''}`.trim();
}

export async function addMember(
  transaction: AccountContext & TransactionHooks,
  { workspaceId, displayName, appRole, jobRoleId, managerId }: NewMember,
): Promise<Caller> {
  const { db, session, clock } = transaction;
  const member = await db
    .insertInto('members')
    .values({
      workspaceId,
      authUid: session.accountId,
      displayName: displayName ?? (await getDefaultDisplayName(transaction)),
      appRole,
      jobRoleId,
      managerId,
      managerChainIds: await getChainThroughManager(db, workspaceId, managerId),
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'workspaceId', 'displayName', 'appRole', 'jobRoleId', 'managerId'])
    .executeTakeFirst();
  if (!member) {
    throw new ApiError('ALREADY_MEMBER', `account ${session.accountId} has an active membership`);
  }
  if (jobRoleId) await reconcileMemberKpiTasks(transaction, member);
  return member;
}
