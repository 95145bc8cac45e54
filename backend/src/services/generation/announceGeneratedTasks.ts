/** Completes the creation of tasks that were generated from a series or a KPI. */
import { applyAbsences } from '../absences/applyAbsences.js';
import type { Dependencies } from '../context.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { buildTaskNotifications } from '../notifications/taskNotifications.js';
import { publishTaskUpdate, type ChangedTask } from '../tasks/changedTasks.js';
import type { TransactionHooks } from '../transaction.js';

/** Call once the tasks, their followers and their `created` events are inserted. */
export async function announceGeneratedTasks(
  context: Dependencies & TransactionHooks,
  tasks: ChangedTask[],
): Promise<void> {
  for (const task of tasks) publishTaskUpdate(context, task);
  const delegatedTasks = await applyAbsences(
    context,
    tasks.map((task) => task.assigneeId),
  );
  const delegatedTaskIds = new Set(delegatedTasks.map(({ id }) => id));
  const notifications = tasks
    .filter(({ id }) => !delegatedTaskIds.has(id))
    .flatMap((task) => buildTaskNotifications(task, { type: 'created' }))
    .filter(({ type }) => type === 'new_task');
  await createNotifications(context, notifications);
}
