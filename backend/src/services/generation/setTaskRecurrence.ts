/** Copies the rule of a series or a KPI to its existing tasks, or marks them as no longer repeating. */
import { sql, type Expression, type SqlBool } from 'kysely';

import { toJsonb } from '../../db/expressions.js';
import type { Task } from '../../schemas/tasks.js';
import type { Dependencies, MemberContext } from '../context.js';
import {
  CHANGED_TASK_COLUMNS,
  publishTaskUpdate,
  type ChangedTask,
} from '../tasks/changedTasks.js';
import { isInWorkingSetRange } from '../tasks/getWorkingSet.js';
import type { TransactionHooks } from '../transaction.js';

type TaskRecurrence = Pick<Task, 'recurrence' | 'recurrenceRule'>;

export const NO_RECURRENCE: TaskRecurrence = { recurrence: 'none', recurrenceRule: null };

/**
 * Updates the matching tasks that phones still list; seriesId and kpiId stay. An approved task gets
 * a new version but no event, because its history is final.
 */
export async function setTaskRecurrence(
  context: Dependencies & TransactionHooks & Partial<Pick<MemberContext, 'caller' | 'session'>>,
  workspaceId: string,
  predicate: Expression<SqlBool>,
  { recurrence, recurrenceRule }: TaskRecurrence,
): Promise<void> {
  const { db, clock, caller, session } = context;
  const now = clock.now();
  const rule = sql`nullif(${toJsonb(recurrenceRule)}, 'null')`;
  const { rows: tasks } = await sql<ChangedTask>`
    with selected as (
      select id, recurrence as old_recurrence, recurrence_rule as old_rule from tasks
      where workspace_id = ${workspaceId} and ${predicate} and ${isInWorkingSetRange(clock)}
        and (recurrence <> ${recurrence} or recurrence_rule is distinct from ${rule})
      order by id for no key update
    ), updated as (
      update tasks
      set recurrence = ${recurrence}, recurrence_rule = ${rule}, version = version + 1,
        updated_at = ${now}
      from selected
      where tasks.workspace_id = ${workspaceId} and tasks.id = selected.id
      returning ${CHANGED_TASK_COLUMNS}, status, (
        select jsonb_agg(change) from (values
          ('recurrence', to_jsonb(old_recurrence), to_jsonb(recurrence)),
          ('recurrenceRule', old_rule, recurrence_rule)
        ) as change (field, "oldValue", "newValue")
        where "oldValue" is distinct from "newValue"
      ) as changes
    ), inserted_events as (
      insert into task_events (
        workspace_id, task_id, version, type, actor_id, session_id, changes, performed_at, received_at
      )
      select workspace_id, id, version, 'edited', ${caller?.id ?? null}, ${session?.id ?? null},
        changes, ${now}, ${now}
      from updated where status <> 'approved'
    )
    select * from updated`.execute(db);
  for (const task of tasks) publishTaskUpdate(context, task);
}
