/** Deletes a task. Its checklist items, comments, attachments and history cascade. */
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import type { MemberContext } from '../context.js';
import { publishTaskDeletion } from './changedTasks.js';
import { writeTask } from './writeTask.js';

export async function deleteTask(context: MemberContext, taskId: string): Promise<void> {
  await writeTask(context, taskId, {}, async (write) => {
    const { db, caller, task } = write;
    assertTaskPermission(caller, task, 'canEdit');
    assertStatusAllows(task, 'delete');

    await db
      .deleteFrom('tasks')
      .where('workspaceId', '=', task.workspaceId)
      .where('id', '=', taskId)
      .execute();
    publishTaskDeletion(write, task);
  });
}
