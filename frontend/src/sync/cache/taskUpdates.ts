/**
 * The summaries of tasks that arrived one at a time, from a write's reply or a refetch. Every list
 * is shown merged with them, so one change rewrites no list and a slow list response undoes nothing.
 */
import { millisecondsInDay } from 'date-fns/constants';

import type { Task, WorkingSetTask } from '../../api';

interface TaskUpdate {
  revision: number;
  /** Null when the task was deleted or is no longer visible. */
  task: WorkingSetTask | null;
}

export interface TaskUpdates {
  /** A timestamp that increases with each update, even if the clock is set back. */
  revision: number;
  entries: Record<string, TaskUpdate>;
}

export const NO_TASK_UPDATES: TaskUpdates = { revision: 0, entries: {} };

function convertToSummary(task: Task): WorkingSetTask {
  const { description, checklistItems, attachments, queries, comments, followerIds, ...summary } =
    task;
  return summary;
}

export function addTaskUpdate(
  updates: TaskUpdates,
  taskId: string,
  task: Task | null,
): TaskUpdates {
  const revision = Math.max(Date.now(), updates.revision + 1);
  const update = { revision, task: task && convertToSummary(task) };
  return { revision, entries: { ...updates.entries, [taskId]: update } };
}

/** Updates are kept for a day past `listRevision`, for lists that are refetched less often. */
export function pruneTaskUpdates(updates: TaskUpdates, listRevision: number): TaskUpdates {
  const entries = Object.entries(updates.entries).filter(
    ([, update]) => update.revision > listRevision - millisecondsInDay,
  );
  return { ...updates, entries: Object.fromEntries(entries) };
}
