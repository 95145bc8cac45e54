/** Downloads the details of the member's unfinished tasks, in batches and only where they changed. */
import type { QueryClient } from '@tanstack/react-query';

import type { TaskSummary } from '../../api';
import type { ApiClient } from '../../services/apiClient';
import { getTaskBatch } from '../../services/taskService';
import type { FileStorage } from './fileStorage';
import { CACHE_MAX_AGE_MS, type QueryPersistence } from './QueryPersistence';
import { getTaskDetailKey } from './TaskCache';

interface TaskPrefetchContext {
  api: ApiClient;
  memberId: string;
  queryClient: QueryClient;
  persistence: QueryPersistence;
  storage: FileStorage;
}

/** What is on disk, by task id, so that a run reads one file and not one per task. */
type PrefetchIndex = Record<string, { version: number; savedAt: number }>;

const PREFETCH_INDEX_KEY = 'taskPrefetchIndex';
const MAX_TASK_COUNT = 1000;
const BATCH_SIZE = 100;
/** Bounds the size of one response when checklists are long. */
const MAX_BATCH_ITEM_COUNT = 5000;

/** The member's own tasks first, then those nearest to now. */
function selectTasks(tasks: TaskSummary[], memberId: string, now: number): TaskSummary[] {
  return tasks
    .filter((task) => task.status !== 'approved')
    .map((task) => ({
      task,
      priority: task.assigneeId === memberId ? 0 : 1,
      distanceMs: Math.abs(Date.parse(task.dueAt) - now),
    }))
    .sort((a, b) => a.priority - b.priority || a.distanceMs - b.distanceMs)
    .slice(0, MAX_TASK_COUNT)
    .map(({ task }) => task);
}

function splitIntoBatches(tasks: TaskSummary[]): string[][] {
  const batches: { ids: string[]; itemCount: number }[] = [];
  for (const { id, checklistItemCount } of tasks) {
    const batch = batches.at(-1);
    if (batch && batch.ids.length < BATCH_SIZE && batch.itemCount < MAX_BATCH_ITEM_COUNT) {
      batch.ids.push(id);
      batch.itemCount += checklistItemCount;
    } else {
      batches.push({ ids: [id], itemCount: checklistItemCount });
    }
  }
  return batches.map((batch) => batch.ids);
}

export async function prefetchTasks(
  { api, memberId, queryClient, persistence, storage }: TaskPrefetchContext,
  summaries: TaskSummary[],
): Promise<void> {
  const now = Date.now();
  const storedIndex = JSON.parse(
    (await storage.getItem(PREFETCH_INDEX_KEY)) ?? '{}',
  ) as PrefetchIndex;
  const index: PrefetchIndex = {};
  const staleTasks: TaskSummary[] = [];
  for (const task of selectTasks(summaries, memberId, now)) {
    const entry = storedIndex[task.id];
    // An unchanged task is downloaded again well before its file expires.
    const isCurrent = entry?.version === task.version && now - entry.savedAt < CACHE_MAX_AGE_MS / 4;
    if (isCurrent) index[task.id] = entry;
    else staleTasks.push(task);
  }

  for (const ids of splitIntoBatches(staleTasks)) {
    for (const task of await getTaskBatch(api, ids)) {
      queryClient.setQueryData(getTaskDetailKey(task.id), task);
      index[task.id] = { version: task.version, savedAt: now };
    }
    await persistence.waitForWrites();
    await storage.setItem(PREFETCH_INDEX_KEY, JSON.stringify(index));
  }
}
