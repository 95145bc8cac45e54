/** Writes a KPI value when its task is approved, and corrects one. */
import { sql } from 'kysely';

import { createNotFoundError } from '../../errors.js';
import { findAnswerError } from '../../policies/checklist.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import type { CorrectionInput, KpiPoint } from '../../schemas/kpiResults.js';
import { listChecklistItems } from '../checklists/checklistItems.js';
import type { MemberContext } from '../context.js';
import { isVisibleTo } from '../tasks/taskExpressions.js';
import { applyTaskChange, writeTask, type LockedTaskWrite } from '../tasks/writeTask.js';
import { getKpiMember } from './kpiMembers.js';
import { loadKpiPoints } from './kpiPoints.js';

/** Does nothing for a task without a KPI, or one that was submitted as not done. */
export async function insertKpiValue({ db, task }: LockedTaskWrite): Promise<void> {
  if (task.kpiId === null || task.notDoneReason !== null) return;
  await sql`
    insert into kpi_values (
      workspace_id, member_id, kpi_id, period_start, task_id, value, target, direction
    )
    select kpis.workspace_id, ${task.assigneeId}, kpis.id, ${task.periodStart}, item.task_id,
      item.number_value, coalesce(applied.target, kpis.target),
      coalesce(applied.direction, kpis.direction)
    from kpis
    join checklist_items item
      on item.workspace_id = kpis.workspace_id and item.task_id = ${task.id} and item.is_kpi_source
    left join lateral (
      select target, direction from kpi_targets
      where workspace_id = kpis.workspace_id and kpi_id = kpis.id
        and effective_from <= ${task.periodStart}
      order by effective_from desc limit 1
    ) applied on true
    where kpis.workspace_id = ${task.workspaceId} and kpis.id = ${task.kpiId}`.execute(db);
}

export async function getTaskKpiPoint(context: MemberContext, taskId: string): Promise<KpiPoint> {
  const task = await context.db
    .selectFrom('tasks')
    .select(['kpiId', 'assigneeId', 'periodStart'])
    .where('id', '=', taskId)
    .where(isVisibleTo(context.caller))
    .executeTakeFirst();
  if (!task?.kpiId || !task.periodStart) throw createNotFoundError('KPI task', taskId);

  const member = await getKpiMember(context, task.assigneeId);
  const key = { kpiId: task.kpiId, memberId: member.id, periodStart: task.periodStart };
  const getPoint = await loadKpiPoints(context, [key]);
  return getPoint(key);
}

async function assertValueInRange(
  { db, task }: LockedTaskWrite,
  numberValue: number,
): Promise<void> {
  const sourceItem = (await listChecklistItems(db, task)).find((item) => item.isKpiSource);
  const error = sourceItem && findAnswerError({ ...sourceItem, numberValue });
  if (error) throw error;
}

/** The checklist keeps the submitted number, and the task's history the replaced value. */
export async function correctKpiValue(
  context: MemberContext,
  taskId: string,
  { value, reason }: CorrectionInput,
): Promise<KpiPoint> {
  await writeTask(context, taskId, {}, async (write) => {
    const { db, caller, task } = write;
    assertTaskPermission(caller, task, 'canReview');
    const isOfTask = sql<boolean>`workspace_id = ${task.workspaceId} and task_id = ${taskId}`;
    const { value: oldValue } = await db
      .selectFrom('kpiValues')
      .select('value')
      .where(isOfTask)
      .executeTakeFirstOrThrow(() => createNotFoundError('KPI value of task', taskId));
    if (oldValue === value) return;

    await assertValueInRange(write, value);
    await db.updateTable('kpiValues').set({ value, isCorrected: true }).where(isOfTask).execute();
    const changes = [{ field: 'value', oldValue, newValue: value }];
    await applyTaskChange(write, {}, { type: 'kpi_value_corrected', note: reason, changes });
  });
  return getTaskKpiPoint(context, taskId);
}
