/** Delegates the tasks of an absent member to the cover, and back if the absence is cancelled. */
import { sql, type RawBuilder } from 'kysely';

import type { Absence } from '../../schemas/absences.js';
import type { Dependencies, MemberContext } from '../context.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { buildTaskNotifications } from '../notifications/taskNotifications.js';
import {
  CHANGED_TASK_COLUMNS,
  publishTaskUpdate,
  type ChangedTask,
} from '../tasks/changedTasks.js';
import type { TransactionHooks } from '../transaction.js';
import { IS_DUE_DURING_ABSENCE, IS_UNSUBMITTED_TASK_OF_ABSENTEE } from './absenceExpressions.js';

/** `selection` reads workspace_id, task_id, from_id, to_id, absence_id and reason from `tasks`. */
async function delegateSelectedTasks(
  context: Dependencies & TransactionHooks,
  selection: RawBuilder<unknown>,
): Promise<ChangedTask[]> {
  const now = context.clock.now();
  const { rows: tasks } = await sql<ChangedTask & { reason: string }>`
    with selected as (
      ${selection} order by tasks.id for no key update of tasks
    ), delegated as (
      update tasks set assignee_id = to_id, version = version + 1, updated_at = ${now}
      from selected
      where tasks.workspace_id = selected.workspace_id and tasks.id = selected.task_id
      returning ${CHANGED_TASK_COLUMNS}, tasks.due_at, from_id as previous_assignee_id, reason
    ), inserted_delegations as (
      insert into delegations
        (workspace_id, task_id, from_id, to_id, delegated_by, absence_id, reason, created_at)
      select workspace_id, task_id, from_id, to_id, from_id, absence_id, reason, ${now} from selected
    ), inserted_followers as (
      insert into task_followers (workspace_id, task_id, task_due_at, member_id)
      select workspace_id, id, due_at, previous_assignee_id from delegated
      on conflict do nothing
    ), inserted_events as (
      insert into task_events
        (workspace_id, task_id, version, type, note, changes, performed_at, received_at)
      select workspace_id, id, version, 'delegated', reason, jsonb_build_array(jsonb_build_object(
        'field', 'assigneeId', 'oldValue', previous_assignee_id, 'newValue', assignee_id
      )), ${now}, ${now}
      from delegated
    )
    select * from delegated`.execute(context.db);

  await createNotifications(
    context,
    tasks.flatMap((task) => buildTaskNotifications(task, { type: 'delegated', note: task.reason })),
  );
  for (const task of tasks) publishTaskUpdate(context, task);
  return tasks;
}

/** Leaves out a task that the absent member took, or was delegated, after the absence was set. */
export function delegateToCovers(
  context: Dependencies & TransactionHooks,
  absences: RawBuilder<unknown>,
): Promise<ChangedTask[]> {
  const selection = sql`
    select tasks.workspace_id, tasks.id as task_id, member_id as from_id, cover_id as to_id,
      absence.id as absence_id, reason
    from ${absences}
    join members cover on cover.workspace_id = absence.workspace_id and cover.id = cover_id
    join tasks on ${IS_UNSUBMITTED_TASK_OF_ABSENTEE} and ${IS_DUE_DURING_ABSENCE}
    where cover.active and tasks.kpi_id is null and not exists (
      select from delegations
      where workspace_id = tasks.workspace_id and task_id = tasks.id and to_id = absence.member_id
        and absence_id is null and created_at >= absence.created_at
    )`;
  return delegateSelectedTasks(context, selection);
}

/** Returns to the member the tasks that the cover has not started and that are not overdue. */
export async function returnCoveredTasks(
  context: MemberContext & TransactionHooks,
  absence: Absence,
): Promise<void> {
  const selection = sql`
    select workspace_id, id as task_id, assignee_id as from_id, ${absence.memberId}::uuid as to_id,
      ${absence.id}::uuid as absence_id, 'The time away was cancelled' as reason
    from tasks
    where workspace_id = ${context.caller.workspaceId} and assignee_id = ${absence.coverId}
      and status = 'open' and id = any(array(
        select task_id from delegations
        where workspace_id = ${context.caller.workspaceId} and absence_id = ${absence.id}
      ))`;
  await delegateSelectedTasks(context, selection);
}
