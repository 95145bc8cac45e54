/** Ends a membership and hands over its work and reports. Callers hold the workspace lock. */
import { sql } from 'kysely';

import type { Caller } from '../../policies/members.js';
import { handOverAbsences } from '../absences/handOverAbsences.js';
import { disconnectAccountAfterCommit } from '../auth/sessions.js';
import type { MemberContext } from '../context.js';
import { eraseInvitedName, revokeMemberInvites } from '../invites/memberInvites.js';
import { reconcileMemberKpiTasks } from '../kpis/reconcileMemberKpiTasks.js';
import { handOverSeries } from '../series/handOverSeries.js';
import type { TransactionHooks } from '../transaction.js';
import { handOverTasks, updateKpiTaskCreators } from './handOverTasks.js';
import { moveDirectReports, rewriteManagerChains } from './managerChains.js';

/** Returns the account's id. `for update` waits for the writes that are assigning to the member. */
async function clearActiveFlag({ db }: MemberContext, member: Caller): Promise<string | null> {
  const key = { workspaceId: member.workspaceId, id: member.id };
  const { authUid } = await db
    .selectFrom('members')
    .select('authUid')
    .where((eb) => eb.and(key))
    .forUpdate()
    .executeTakeFirstOrThrow();
  await db
    .updateTable('members')
    .set({ active: false })
    .where((eb) => eb.and(key))
    .execute();
  return authUid;
}

async function handOverDirectReports(
  transaction: MemberContext,
  member: Caller,
  successor: Caller,
): Promise<void> {
  const { db, caller } = transaction;
  const managerId = successor.appRole === 'employee' ? caller.id : successor.id;
  // A new manager from the member's own team first takes the member's position, to avoid a cycle.
  await db
    .updateTable('members')
    .set({ managerId: member.managerId })
    .where('workspaceId', '=', member.workspaceId)
    .where('id', '=', managerId)
    .where(sql<boolean>`${member.id} = any(manager_chain_ids)`)
    .execute();
  await moveDirectReports(transaction, member.id, managerId);
  await rewriteManagerChains(transaction);
}

/** Returns the ids of the member's sessions, whose sockets close after the commit. */
export async function deactivateMember(
  transaction: MemberContext & TransactionHooks,
  member: Caller,
  successor: Caller,
): Promise<string[]> {
  const accountId = await clearActiveFlag(transaction, member);
  // Commit callbacks run in order, so the sockets close before the handover's events are published.
  const sessionIds = await disconnectAccountAfterCommit(transaction, accountId);

  await handOverDirectReports(transaction, member, successor);
  await handOverSeries(transaction, {
    workspaceId: member.workspaceId,
    fromId: member.id,
    toId: successor.id,
  });
  await reconcileMemberKpiTasks(transaction, member);
  await updateKpiTaskCreators(transaction, member);
  await handOverTasks(transaction, member, successor.id);
  await handOverAbsences(transaction, member.id, successor.id);
  await revokeMemberInvites(transaction, member.id);
  await eraseInvitedName(transaction, member.id);
  return sessionIds;
}
