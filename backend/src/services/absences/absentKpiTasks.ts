/** Deletes or postpones the KPI tasks of an absent member, because they cannot be delegated. */
import { sql, type RawBuilder } from 'kysely';

import type { Dependencies } from '../context.js';
import {
  CHANGED_TASK_COLUMNS,
  publishTaskDeletion,
  publishTaskUpdate,
  type ChangedTask,
} from '../tasks/changedTasks.js';
import { HAS_NO_ACTIVITY } from '../tasks/taskExpressions.js';
import type { TransactionHooks } from '../transaction.js';
import { IS_DUE_DURING_ABSENCE, IS_UNSUBMITTED_TASK_OF_ABSENTEE } from './absenceExpressions.js';

const PERIOD_LENGTH = sql`case kpis.period
  when 'daily' then interval '1 day' when 'weekly' then interval '1 week' else interval '1 month'
end`;

const POSTPONED_DUE_AT = sql`(
  select (min(end_date + day_count) + time '23:59') at time zone time_zone
  from generate_series(1, 7) as day_count
  where extract(isodow from end_date + day_count) = any(working_days)
)`;

/** Deletes the untouched KPI tasks whose whole period lies within an absence. */
export async function deleteAbsentKpiTasks(
  context: Dependencies & TransactionHooks,
  absences: RawBuilder<unknown>,
): Promise<void> {
  const { rows: tasks } = await sql<ChangedTask>`
    delete from tasks using ${absences}, kpis
    where ${IS_UNSUBMITTED_TASK_OF_ABSENTEE} and ${HAS_NO_ACTIVITY}
      and kpis.workspace_id = tasks.workspace_id and kpis.id = tasks.kpi_id
      and period_start >= start_date and period_start + ${PERIOD_LENGTH} <= end_date + 1
    returning ${CHANGED_TASK_COLUMNS}`.execute(context.db);
  for (const task of tasks) publishTaskDeletion(context, task);
}

/** Moves the KPI tasks that are due during an absence to the first working day after it. */
export async function postponeAbsentKpiTasks(
  context: Dependencies & TransactionHooks,
  absences: RawBuilder<unknown>,
): Promise<void> {
  const now = context.clock.now();
  const { rows: tasks } = await sql<ChangedTask>`
    with selected as (
      select tasks.workspace_id, tasks.id, reason, due_at as old_due_at,
        ${POSTPONED_DUE_AT} as new_due_at
      from ${absences}
      join tasks on ${IS_UNSUBMITTED_TASK_OF_ABSENTEE} and ${IS_DUE_DURING_ABSENCE}
      where kpi_id is not null
      order by tasks.id for no key update of tasks
    ), postponed as (
      update tasks
      set due_at = new_due_at, version = version + 1, updated_at = ${now}, status = case
        when status <> 'overdue' or new_due_at <= ${now} then status
        when started_at is null then 'open'
        else 'in_progress'
      end
      from selected
      where tasks.workspace_id = selected.workspace_id and tasks.id = selected.id
      returning ${CHANGED_TASK_COLUMNS}, reason, old_due_at, new_due_at
    ), inserted_events as (
      insert into task_events
        (workspace_id, task_id, version, type, note, changes, performed_at, received_at)
      select workspace_id, id, version, 'edited', reason, jsonb_build_array(
        jsonb_build_object('field', 'dueAt', 'oldValue', old_due_at, 'newValue', new_due_at)
      ), ${now}, ${now}
      from postponed
    )
    select * from postponed`.execute(context.db);
  for (const task of tasks) publishTaskUpdate(context, task);
}
