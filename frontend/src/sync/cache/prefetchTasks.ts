/** Downloads the details of the member's tasks, in batches and only where they changed. */
import type { TaskSummary } from '../../api';
import type { ApiClient } from '../../services/apiClient';
import { getTaskBatch } from '../../services/taskService';
import { isWithinLast } from '../../utils/isWithinLast';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import type { FileStorage } from './fileStorage';
import { CACHE_MAX_AGE_MS, type QueryPersistence } from './QueryPersistence';
import type { TaskCache } from './TaskCache';

interface TaskPrefetchContext {
  api: ApiClient;
  memberId: string;
  taskCache: TaskCache;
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

function getPriority(task: TaskSummary, memberId: string): number {
  if (task.status === 'approved') return 2;
  return task.assigneeId === memberId ? 0 : 1;
}

/** The member's own unfinished tasks first; within a priority, those nearest to `now`. */
function selectTasks(tasks: TaskSummary[], memberId: string, now: number): TaskSummary[] {
  return tasks
    .map((task) => ({
      task,
      priority: getPriority(task, memberId),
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
  { api, memberId, taskCache, persistence, storage }: TaskPrefetchContext,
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
    const isCurrent =
      entry?.version === task.version && isWithinLast(entry.savedAt, CACHE_MAX_AGE_MS / 4);
    if (isCurrent) index[task.id] = entry;
    else staleTasks.push(task);
  }

  for (const ids of splitIntoBatches(staleTasks)) {
    for (const task of await getTaskBatch(api, ids)) {
      taskCache.storeDetail(task);
      const isStored = await persistence.waitForWrites();
      if (!isStored) return;
      index[task.id] = { version: task.version, savedAt: now };
      await yieldToEventLoop();
    }
    await storage.setItem(PREFETCH_INDEX_KEY, JSON.stringify(index));
  }
}
