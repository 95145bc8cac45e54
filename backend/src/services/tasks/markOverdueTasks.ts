/** Sets open and in-progress tasks whose dueAt has passed to overdue, and notifies once per dueAt. */
import { sql } from 'kysely';

import { runBatches } from '../batches.js';
import type { Dependencies } from '../context.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { buildTaskNotifications } from '../notifications/taskNotifications.js';
import type { TransactionHooks } from '../transaction.js';
import { CHANGED_TASK_COLUMNS, publishTaskUpdate, type ChangedTask } from './changedTasks.js';

const BATCH_SIZE = 1000;

/** Returns the number of tasks marked. A task that a request has locked waits for the next run. */
async function markOverdueBatch(context: Dependencies & TransactionHooks): Promise<number> {
  const now = context.clock.now();
  const { rows: tasks } = await sql<ChangedTask & { isNotified: boolean | null }>`
    with due as (
      select workspace_id, id, overdue_notified_due_at = due_at as is_notified from tasks
      where status in ('open', 'in_progress') and due_at < ${now}
      order by due_at limit ${sql.lit(BATCH_SIZE)}
      for no key update skip locked
    ), marked as (
      update tasks
      set status = 'overdue', overdue_notified_due_at = due_at, version = version + 1,
        updated_at = ${now}
      from due
      where tasks.workspace_id = due.workspace_id and tasks.id = due.id
      returning ${CHANGED_TASK_COLUMNS}, is_notified
    ), events as (
      insert into task_events (workspace_id, task_id, version, type, performed_at, received_at)
      select workspace_id, id, version, 'overdue', ${now}, ${now} from marked
    )
    select * from marked`.execute(context.db);

  const notifications = tasks
    .filter((task) => !task.isNotified)
    .flatMap((task) => buildTaskNotifications(task, { type: 'overdue' }));
  await createNotifications(context, notifications);
  for (const task of tasks) publishTaskUpdate(context, task);
  return tasks.length;
}

export function markOverdueTasks(dependencies: Dependencies): Promise<void> {
  return runBatches(dependencies, BATCH_SIZE, markOverdueBatch);
}
