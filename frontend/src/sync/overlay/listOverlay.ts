/** Brings a cached list of task summaries up to date with newer server data and the outbox. */
import type { TaskSummary, WorkingSetTask } from '../../api';
import type { WorkingSet } from '../cache/TaskCache';
import { isDeletedAfter, type TaskUpdates } from '../cache/taskUpdates';
import type { OperationsByTaskId } from '../outbox/Outbox';
import type { Author } from './summaryOverlay';
import { overlaySummary } from './taskOverlay';

export interface ListOverlay {
  updates: TaskUpdates;
  operationsByTaskId: OperationsByTaskId;
  author: Author;
}

/** Updates and removes rows. A row that nothing affects keeps its identity. */
export function overlayRows<Row extends TaskSummary>(
  rows: readonly Row[],
  listRevision: number,
  { updates, operationsByTaskId, author }: ListOverlay,
): Row[] {
  return rows.flatMap((row) => {
    if (isDeletedAfter(updates, row.id, listRevision)) return [];

    const update = updates.entries[row.id];
    const newest = update?.task && update.task.version > row.version ? update.task : row;
    const summary = overlaySummary(newest, operationsByTaskId.get(row.id) ?? [], author);
    if (summary === null) return [];
    return summary === row ? row : { ...row, ...summary };
  });
}

/** Tasks that are not in `rows` and were created or changed after the list was requested. */
export function findAddedTasks(
  rows: readonly TaskSummary[],
  listRevision: number,
  { updates, operationsByTaskId, author }: ListOverlay,
): WorkingSetTask[] {
  const taskIds = new Set(operationsByTaskId.keys());
  for (const [taskId, update] of Object.entries(updates.entries)) {
    if (update.revision > listRevision) taskIds.add(taskId);
  }
  for (const row of rows) taskIds.delete(row.id);

  return [...taskIds].flatMap((taskId) => {
    const task = updates.entries[taskId]?.task ?? null;
    const summary = overlaySummary(task, operationsByTaskId.get(taskId) ?? [], author);
    return summary === null ? [] : { isDelegatedByMe: false, ...summary };
  });
}

export function overlayWorkingSet(
  { items, revision }: WorkingSet,
  overlay: ListOverlay,
): WorkingSetTask[] {
  const memberId = overlay.author.id;
  const addedTasks = findAddedTasks(items, revision, overlay).filter(
    (task) =>
      task.assigneeId === memberId ||
      task.isDelegatedByMe ||
      (task.creatorId === memberId && task.kpiId === null),
  );
  return [...overlayRows(items, revision, overlay), ...addedTasks];
}
