/** The review queue, without the entries whose decision is already in the outbox. */

import { useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { OpenTaskQuery, ReviewScope, ReviewTask } from '../api';
import { CURSOR_PAGINATION, flattenPages } from '../services/pagination';
import { listOpenTaskQueries, listReviewTasks } from '../services/reviewService';
import { REVIEW_TASKS_KEY, TASK_DERIVED_KEY } from '../sync/cache/queryKeys';
import { useApi } from './useApi';
import { useOutboxOperations } from './useOutbox';
import { useTaskOverlay } from './useTaskLists';

export function useReviewTasks(scope: ReviewScope): UseInfiniteQueryResult<ReviewTask[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...REVIEW_TASKS_KEY, scope],
    queryFn: ({ pageParam }) => listReviewTasks(api, { scope, cursor: pageParam }),
    select: flattenPages,
  });
}

/**
 * Returns the rows as they were fetched, not as overlaid: an approval must carry the `submittedAt`
 * that belongs to the values on the screen.
 */
export function useUndecidedTasks(tasks: ReviewTask[]): ReviewTask[] {
  const currentTasks = useTaskOverlay(tasks) ?? [];
  const submittedIds = new Set(
    currentTasks.filter((task) => task.status === 'submitted').map((task) => task.id),
  );
  return tasks.filter((task) => submittedIds.has(task.id));
}

export function useOpenTaskQueries(): UseInfiniteQueryResult<OpenTaskQuery[]> {
  const api = useApi();
  const operationsByTaskId = useOutboxOperations();

  function isAnswerQueued({ id, taskId }: OpenTaskQuery): boolean {
    const operations = operationsByTaskId.get(taskId) ?? [];
    return operations.some(
      ({ change, failure }) => change.type === 'resolveQuery' && change.queryId === id && !failure,
    );
  }

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...TASK_DERIVED_KEY, 'openTaskQueries'],
    queryFn: ({ pageParam }) => listOpenTaskQueries(api, { cursor: pageParam }),
    select: (data) => flattenPages(data).filter((taskQuery) => !isAnswerQueued(taskQuery)),
  });
}
