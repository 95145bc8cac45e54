/** Sets open and in-progress tasks whose dueAt has passed to overdue. */
import { sql } from 'kysely';

import type { Dependencies } from '../context.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';
import { getTaskAudience, type ChangedTask } from './recordTaskEvent.js';
import { FOLLOWER_IDS } from './taskExpressions.js';

const BATCH_SIZE = 1000;

/** Returns the number of tasks marked. A task that a request has locked waits for the next run. */
async function markOverdueBatch(context: Dependencies & TransactionHooks): Promise<number> {
  const { db, clock, eventPublisher } = context;
  const now = clock.now();
  const { rows: tasks } = await sql<ChangedTask>`
    with marked as (
      update tasks
      set status = 'overdue', version = version + 1, updated_at = ${now}
      where (workspace_id, id) in (
        select workspace_id, id from tasks
        where status in ('open', 'in_progress') and due_at < ${now}
        order by due_at limit ${sql.lit(BATCH_SIZE)}
        for no key update skip locked
      )
      returning workspace_id, id, version, creator_id, assignee_id
    ), events as (
      insert into task_events (workspace_id, task_id, version, type, performed_at, received_at)
      select workspace_id, id, version, 'overdue', ${now}, ${now} from marked
    )
    select id, version, creator_id, assignee_id, ${FOLLOWER_IDS} as follower_ids
    from marked tasks`.execute(db);

  context.afterCommit(() => {
    for (const task of tasks) {
      eventPublisher.publish(getTaskAudience(task), 'task:updated', {
        taskId: task.id,
        version: task.version,
      });
    }
  });
  return tasks.length;
}

export async function markOverdueTasks(dependencies: Dependencies): Promise<void> {
  let markedCount: number;
  do {
    markedCount = await runTransaction(dependencies, markOverdueBatch);
  } while (markedCount === BATCH_SIZE);
}
