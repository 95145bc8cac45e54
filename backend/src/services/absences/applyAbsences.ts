/** Delegates, postpones or deletes the tasks that are due during an absence. It is idempotent. */
import { sql } from 'kysely';

import type { Dependencies } from '../context.js';
import type { ChangedTask } from '../tasks/changedTasks.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';
import { selectRecentAbsences } from './absenceExpressions.js';
import { deleteAbsentKpiTasks, postponeAbsentKpiTasks } from './absentKpiTasks.js';
import { delegateToCovers } from './coverDelegations.js';

async function findAbsenteeIdsByWorkspace(
  { db, clock }: Dependencies,
  memberIds?: string[],
): Promise<string[][]> {
  const { rows } = await sql<{ memberIds: string[] }>`
    select array_agg(distinct member_id) as member_ids
    from ${selectRecentAbsences(clock.now(), memberIds)} group by workspace_id`.execute(db);
  return rows.map((row) => row.memberIds);
}

/** Returns each delegated task as it is after each of its delegations, in order. */
export async function applyAbsences(
  context: Dependencies & TransactionHooks,
  memberIds: string[],
): Promise<ChangedTask[]> {
  if (memberIds.length === 0) return [];
  const absenteeIds = (await findAbsenteeIdsByWorkspace(context, [...new Set(memberIds)])).flat();
  if (absenteeIds.length === 0) return [];

  const absences = selectRecentAbsences(context.clock.now(), absenteeIds);
  await deleteAbsentKpiTasks(context, absences);
  await postponeAbsentKpiTasks(context, absences);
  const tasks = await delegateToCovers(context, absences);
  // A cover may be away too. The chain has no cycle, because an absent member cannot be chosen.
  const coverIds = tasks.map((task) => task.assigneeId);
  return [...tasks, ...(await applyAbsences(context, coverIds))];
}

/** The job for tasks that reach an absent member by an edit, a handover or a concurrent write. */
export async function applyAllAbsences(dependencies: Dependencies): Promise<void> {
  for (const memberIds of await findAbsenteeIdsByWorkspace(dependencies)) {
    try {
      await runTransaction(dependencies, (transaction) => applyAbsences(transaction, memberIds));
    } catch (error) {
      dependencies.logger.error({ err: error, memberIds }, 'applying absences failed');
    }
  }
}
