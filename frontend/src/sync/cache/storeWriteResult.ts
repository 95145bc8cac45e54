/** Brings the cached task up to the version that a write produced, with a request only if needed. */
import type { ChecklistAnswerResult, Task } from '../../api';
import type { TaskWriteResult } from '../../services/taskWriteService';
import { patchById } from '../../utils/arrays';
import { countChecklistItems } from '../../utils/checklistRules';
import type { OutboxOperation } from '../outbox/operation';
import type { TaskCache } from './TaskCache';

/** Returns null unless the answer is the only difference between `task` and the server's task. */
function mergeAnswer(task: Task | null | undefined, result: ChecklistAnswerResult): Task | null {
  const { version, previousVersion, overwrittenFields, ...item } = result;
  if (task?.version !== previousVersion) return null;
  const isImplicitStart = task.startedAt === null || task.status === 'returned';
  if (isImplicitStart) return null;

  const checklistItems = patchById(task.checklistItems, item.id, item);
  return { ...task, ...countChecklistItems(checklistItems), checklistItems, version };
}

export async function storeWriteResult(
  taskCache: TaskCache,
  { taskId, change }: OutboxOperation,
  result: TaskWriteResult,
): Promise<void> {
  if (change.type === 'delete') return taskCache.storeDeletion(taskId);

  if (result && 'checklistItems' in result) {
    const { overwrittenFields, ...task } = { overwrittenFields: [], ...result };
    return taskCache.storeTask(task);
  }
  if (result && 'kind' in result) {
    const task = mergeAnswer(await taskCache.readTask(taskId), result);
    if (task) return taskCache.storeTask(task);
  }

  const task = await taskCache.fetchTask(taskId);
  if (result && 'body' in result && task?.commentsNextCursor) {
    await taskCache.storeSentComment(taskId, result);
  }
}
