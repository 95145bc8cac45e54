/** Deletes task rows and announces it. Checklist items, comments, attachments and history cascade. */
import type { Expression, Selectable, SqlBool } from 'kysely';

import type { Tasks } from '../../db/tables.generated.js';
import type { Dependencies } from '../context.js';
import type { TransactionHooks } from '../transaction.js';
import { publishTaskDeletion } from './changedTasks.js';
import { FOLLOWER_IDS } from './taskExpressions.js';

export async function deleteMatchingTasks(
  context: Dependencies & TransactionHooks,
  workspaceId: string,
  predicate: Expression<SqlBool>,
): Promise<Selectable<Tasks>[]> {
  const tasks = await context.db
    .deleteFrom('tasks')
    .where('workspaceId', '=', workspaceId)
    .where(predicate)
    .returningAll()
    .returning(FOLLOWER_IDS.as('followerIds'))
    .execute();
  for (const task of tasks) publishTaskDeletion(context, task);
  return tasks;
}
