/** Lists of task summaries, with newer server data and pending operations applied. */
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { TaskSummary, WorkingSetTask } from '../api';
import { CURSOR_PAGINATION, flattenPages } from '../services/pagination';
import { listTasks, type TaskListQuery } from '../services/taskService';
import { TASK_DERIVED_KEY, TASK_UPDATES_KEY, WORKING_SET_KEY } from '../sync/cache/queryKeys';
import type { WorkingSet } from '../sync/cache/TaskCache';
import { NO_TASK_UPDATES, type TaskUpdates } from '../sync/cache/taskUpdates';
import {
  findAddedTasks,
  overlayRows,
  overlayWorkingSet,
  type ListOverlay,
} from '../sync/overlay/listOverlay';
import { compareDueTimes } from '../utils/taskLists';
import { useApi } from './useApi';
import { useMemberRuntime } from './useMemberRuntime';
import { useOutboxOperations } from './useOutbox';
import { useCurrentMember } from './useSession';

export type TaskListFilters = Omit<TaskListQuery, 'cursor' | 'limit'>;

function useListOverlay(): ListOverlay {
  const author = useCurrentMember();
  const operationsByTaskId = useOutboxOperations();
  const { data: updates = NO_TASK_UPDATES } = useQuery<TaskUpdates>({
    queryKey: TASK_UPDATES_KEY,
    queryFn: skipToken,
  });
  return useMemo(
    () => ({ updates, operationsByTaskId, author }),
    [author, operationsByTaskId, updates],
  );
}

/** Everything that the tabs of the Tasks screen show, in no particular order. */
export function useWorkingSet(): UseQueryResult<WorkingSetTask[]> {
  const { taskCache } = useMemberRuntime();
  const overlay = useListOverlay();
  return useQuery({
    queryKey: WORKING_SET_KEY,
    queryFn: taskCache.fetchWorkingSet,
    // Socket events and `Synchronizer` keep it current.
    staleTime: Infinity,
    select: useCallback(
      (workingSet: WorkingSet) => overlayWorkingSet(workingSet, overlay),
      [overlay],
    ),
  });
}

function matchesFilters(task: TaskSummary, filters: TaskListFilters, memberId: string): boolean {
  const {
    scope,
    status = task.status,
    assigneeId = task.assigneeId,
    assetId = task.assetId,
  } = filters;
  return (
    (status === 'unfinished' ? task.status !== 'approved' : task.status === status) &&
    (scope !== 'assigned' || task.assigneeId === memberId) &&
    task.assigneeId === assigneeId &&
    task.assetId === assetId
  );
}

/** Whether `matchesFilters` evaluates all of `filters`, so that the phone can add rows itself. */
function canFilterLocally({ scope, text, dueFrom, dueBefore }: TaskListFilters): boolean {
  return scope !== 'team' && scope !== 'following' && !text && !dueFrom && !dueBefore;
}

/** A paged list from `GET /tasks`, ordered by due time. */
export function useTaskList(filters: TaskListFilters): UseInfiniteQueryResult<TaskSummary[]> {
  const api = useApi();
  const { taskCache } = useMemberRuntime();
  const overlay = useListOverlay();
  const direction = filters.order === 'desc' ? -1 : 1;

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...TASK_DERIVED_KEY, 'taskList', filters],
    queryFn: async ({ pageParam }) => ({
      revision: taskCache.getUpdates().revision,
      ...(await listTasks(api, { ...filters, cursor: pageParam })),
    }),
    meta: { isPersisted: !filters.text },
    select: (data) => {
      const rows = flattenPages(data);
      const revision = data.pages[0]?.revision ?? 0;
      const addedTasks = canFilterLocally(filters) ? findAddedTasks(rows, revision, overlay) : [];
      return [...overlayRows(rows, revision, overlay), ...addedTasks]
        .filter((task) => matchesFilters(task, filters, overlay.author.id))
        .sort((a, b) => direction * compareDueTimes(a, b));
    },
  });
}

/** For summaries from any other endpoint. Updates and removes rows; the caller filters by status. */
export function useTaskOverlay<Row extends TaskSummary>(
  rows: readonly Row[] | undefined,
): Row[] | undefined {
  const overlay = useListOverlay();
  return useMemo(() => rows && overlayRows(rows, 0, overlay), [overlay, rows]);
}
