/** Removes KPI tasks that are no longer required. */
import { sql } from 'kysely';

import { isAnyOf } from '../../db/expressions.js';
import type { MemberContext } from '../context.js';
import { NO_RECURRENCE, setTaskRecurrence } from '../generation/setTaskRecurrence.js';
import { deleteMatchingTasks } from '../tasks/deleteMatchingTasks.js';
import { HAS_NO_ACTIVITY } from '../tasks/taskExpressions.js';
import type { LockedTaskWrite } from '../tasks/writeTask.js';
import type { TransactionHooks } from '../transaction.js';

/** Deletes the KPIs' untouched tasks that are not yet due. The others stay, and no longer repeat. */
export async function retireKpiTasks(
  context: MemberContext & TransactionHooks,
  kpiIds: string[],
): Promise<void> {
  const { workspaceId } = context.caller;
  const isOfKpis = isAnyOf('kpiId', kpiIds);
  await deleteMatchingTasks(
    context,
    workspaceId,
    sql`${isOfKpis} and due_at >= ${context.clock.now()} and ${HAS_NO_ACTIVITY}`,
  );
  await setTaskRecurrence(context, workspaceId, isOfKpis, NO_RECURRENCE);
}

/** Does nothing unless the task is a KPI task. */
export async function recordKpiTaskDeletion({ db, task }: LockedTaskWrite): Promise<void> {
  const { workspaceId, kpiId, periodStart, assigneeId: memberId } = task;
  if (kpiId === null || periodStart === null) return;
  await db
    .insertInto('deletedKpiTasks')
    .values({ workspaceId, kpiId, periodStart, memberId })
    .execute();
}
