/** Checks that a member may see one task. */
import type { Database } from '../../db/database.js';
import { createTaskNotFoundError } from '../../errors.js';
import type { MemberContext } from '../context.js';
import type { Viewer } from '../members/team.js';
import { isVisibleTo } from './taskExpressions.js';

export async function canSeeTask(db: Database, viewer: Viewer, taskId: string): Promise<boolean> {
  const task = await db
    .selectFrom('tasks')
    .select('id')
    .where('id', '=', taskId)
    .where(isVisibleTo(viewer))
    .executeTakeFirst();
  return task !== undefined;
}

export async function assertTaskVisible(
  { db, caller }: MemberContext,
  taskId: string,
): Promise<void> {
  if (!(await canSeeTask(db, caller, taskId))) throw createTaskNotFoundError(taskId);
}
