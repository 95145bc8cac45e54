/** Debounces checklist notifications: an answer marks its task, and a job notifies once it is idle. */
import { subSeconds } from 'date-fns/subSeconds';
import { sql } from 'kysely';

import type { NewTaskEvent } from '../../policies/notificationRecipients.js';
import type { Dependencies } from '../context.js';
import { CHANGED_TASK_COLUMNS, type ChangedTask } from '../tasks/changedTasks.js';
import { runBatches } from '../batches.js';
import type { TransactionHooks } from '../transaction.js';
import { createNotifications } from './createNotifications.js';
import { buildTaskNotifications } from './taskNotifications.js';

const DEBOUNCE_SECONDS = 10;
const BATCH_SIZE = 500;

const ANSWER_EVENT_TYPES: NewTaskEvent['type'][] = [
  'item_answered',
  'attachment_added',
  'attachment_removed',
];
const SUPERSEDING_EVENT_TYPES: NewTaskEvent['type'][] = ['submitted', 'not_done', 'delegated'];

export function isAnswerEvent(event: NewTaskEvent): boolean {
  return ANSWER_EVENT_TYPES.includes(event.type);
}

/** Returns the task column that schedules the notification, or cancels a superseded one. */
export function getDebounceValues(
  event: NewTaskEvent,
  actorId: string,
): { unnotifiedAnswererId?: string | null } {
  if (isAnswerEvent(event)) return { unnotifiedAnswererId: actorId };
  return SUPERSEDING_EVENT_TYPES.includes(event.type) ? { unnotifiedAnswererId: null } : {};
}

async function notifyBatch(context: Dependencies & TransactionHooks): Promise<number> {
  const { rows: tasks } = await sql<ChangedTask & { actorId: string }>`
    with idle as (
      select workspace_id, id, unnotified_answerer_id as actor_id from tasks
      where unnotified_answerer_id is not null
        and updated_at <= ${subSeconds(context.clock.now(), DEBOUNCE_SECONDS)}
      limit ${sql.lit(BATCH_SIZE)}
      for no key update skip locked
    )
    update tasks set unnotified_answerer_id = null
    from idle
    where tasks.workspace_id = idle.workspace_id and tasks.id = idle.id
    returning ${CHANGED_TASK_COLUMNS}, actor_id`.execute(context.db);

  const notifications = tasks.flatMap((task) =>
    buildTaskNotifications(task, { type: 'item_answered' }, { actorId: task.actorId }),
  );
  await createNotifications(context, notifications);
  return tasks.length;
}

export function notifyChecklistChanges(dependencies: Dependencies): Promise<void> {
  return runBatches(dependencies, BATCH_SIZE, notifyBatch);
}
