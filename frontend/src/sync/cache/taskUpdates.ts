/**
 * The summaries of tasks that arrived one at a time, from a write's response or a refetch. Every list
 * is shown merged with them, so one change rewrites no list and a slow list response undoes nothing.
 */
import { millisecondsInDay } from 'date-fns/constants';

import type { Task, WorkingSetTask } from '../../api';
import { isWithinLast } from '../../utils/isWithinLast';

interface TaskUpdate {
  revision: number;
  savedAt: number;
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
  const update = { revision, savedAt: Date.now(), task: task && convertToSummary(task) };
  return { revision, entries: { ...updates.entries, [taskId]: update } };
}

export function isDeletedAfter(updates: TaskUpdates, taskId: string, revision: number): boolean {
  const update = updates.entries[taskId];
  return update?.task === null && update.revision > revision;
}

/** An update that the list includes is kept for a day, for lists that are refetched less often. */
export function pruneTaskUpdates(updates: TaskUpdates, listRevision: number): TaskUpdates {
  const entries = Object.entries(updates.entries).filter(
    ([, update]) =>
      update.revision > listRevision || isWithinLast(update.savedAt, millisecondsInDay),
  );
  return { ...updates, entries: Object.fromEntries(entries) };
}
