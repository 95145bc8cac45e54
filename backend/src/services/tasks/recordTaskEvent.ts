/** Records a change in a task's history, notifies its participants and emits the socket event. */
import { sql, type RawBuilder } from 'kysely';

import { toJsonb } from '../../db/expressions.js';
import type { Statement } from '../../db/statements.js';
import { isKpiCreatorEvent, type NewTaskEvent } from '../../policies/notificationRecipients.js';
import type { MemberContext } from '../context.js';
import { isAnswerEvent } from '../notifications/checklistNotifications.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { buildTaskNotifications } from '../notifications/taskNotifications.js';
import type { TransactionHooks } from '../transaction.js';
import { publishTaskUpdate, type ChangedTask } from './changedTasks.js';

type EventContext = MemberContext & TransactionHooks & { performedAt: Date };

/** The events that add a task to its reviewers' lists or remove it. */
const REVIEW_EVENT_TYPES: NewTaskEvent['type'][] = [
  'submitted',
  'not_done',
  'approved',
  'returned',
];

async function findAssigneeManagerIds({ db }: EventContext, task: ChangedTask): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from members where workspace_id = ${task.workspaceId} and app_role = 'admin'
    union all
    select manager.id from members assignee
    join members manager
      on manager.workspace_id = assignee.workspace_id and manager.id = any(assignee.manager_chain_ids)
    where assignee.workspace_id = ${task.workspaceId} and assignee.id = ${task.assigneeId}
      and manager.app_role = 'manager'`.execute(db);
  return rows.map(({ id }) => id);
}

export function buildEventInsert(
  { caller, session, clock, performedAt }: EventContext,
  task: Pick<ChangedTask, 'id' | 'version'>,
  { type, subjectId = null, subjectLabel = null, note = null, changes = [] }: NewTaskEvent,
): RawBuilder<unknown> {
  return sql`
    insert into task_events (
      workspace_id, task_id, version, type, actor_id, session_id, subject_id, subject_label, note,
      changes, performed_at, received_at
    ) values (
      ${caller.workspaceId}, ${task.id}, ${task.version}, ${type}, ${caller.id}, ${session.id},
      ${subjectId}, ${subjectLabel}, ${note}, ${toJsonb(changes)}, ${performedAt}, ${clock.now()}
    )`;
}

/** `statements` are the writes of the change itself. They run in the same SQL statement. */
export async function recordTaskEvent(
  context: EventContext,
  task: ChangedTask,
  event: NewTaskEvent,
  statements: Statement[] = [],
): Promise<void> {
  const isReviewEvent = REVIEW_EVENT_TYPES.includes(event.type);
  const managerIds =
    isReviewEvent || isKpiCreatorEvent(task, event)
      ? await findAssigneeManagerIds(context, task)
      : [];
  const notifications = isAnswerEvent(event)
    ? []
    : buildTaskNotifications(task, event, { actorId: context.caller.id, managerIds });

  await createNotifications(context, notifications, [
    ...statements,
    buildEventInsert(context, task, event),
  ]);
  publishTaskUpdate(context, task, isReviewEvent ? managerIds : []);
}
