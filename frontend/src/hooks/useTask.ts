/** One task with its pending operations applied, and its comments and history. */
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import type { Comment, Task, TaskEvent } from '../api';
import { CURSOR_PAGINATION, flattenPages } from '../services/pagination';
import { listComments, listTaskEvents } from '../services/taskService';
import { SENT_COMMENTS_KEY, TASK_COMMENTS_KEY, TASK_EVENTS_KEY } from '../sync/cache/queryKeys';
import { getTaskDetailKey } from '../sync/cache/TaskCache';
import type { OutboxOperation } from '../sync/outbox/operation';
import { overlayComments, overlayTask } from '../sync/overlay/taskOverlay';
import { useApi } from './useApi';
import { useMemberRuntime } from './useMemberRuntime';
import { useTaskOperations } from './useOutbox';
import { useCurrentMember } from './useSession';

interface TaskComments {
  /** Oldest first. */
  comments: Comment[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadError: Error | null;
  loadMore: () => void;
}

function hasQueuedCreate(operations: readonly OutboxOperation[]): boolean {
  return operations[0]?.change.type === 'create';
}

/**
 * `data` is null when the task is deleted or not visible. Parts that did not change keep their
 * identity. The task receives live updates while the caller is mounted.
 */
export function useTask(taskId: string): UseQueryResult<Task | null> {
  const { outbox, realtime, taskCache } = useMemberRuntime();
  const member = useCurrentMember();
  const operations = useTaskOperations(taskId);
  useEffect(() => realtime.joinTaskRoom(taskId), [realtime, taskId]);

  return useQuery({
    queryKey: getTaskDetailKey(taskId),
    queryFn: async () => {
      const isCreateQueued = hasQueuedCreate(outbox.getTaskOperations(taskId));
      return isCreateQueued
        ? ((await taskCache.readTask(taskId)) ?? null)
        : taskCache.fetchTask(taskId);
    },
    select: useCallback(
      (task: Task | null) => overlayTask(task, operations, member),
      [member, operations],
    ),
  });
}

/** The first page is part of `task`; later pages load on request. */
export function useTaskComments(task: Task): TaskComments {
  const api = useApi();
  const { taskCache } = useMemberRuntime();
  const member = useCurrentMember();
  const operations = useTaskOperations(task.id);
  const laterPages = useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...TASK_COMMENTS_KEY, task.id, task.commentsNextCursor],
    queryFn: ({ pageParam }) => listComments(api, task.id, { cursor: pageParam }),
    initialPageParam: task.commentsNextCursor ?? undefined,
    enabled: (query) => query.state.data !== undefined,
    select: flattenPages,
  });
  const { data: sentComments } = useQuery({
    queryKey: [...SENT_COMMENTS_KEY, task.id],
    queryFn: () => taskCache.readSentComments(task.id),
    enabled: task.commentsNextCursor !== null,
  });

  const comments = useMemo(() => {
    const stored = [...task.comments, ...(laterPages.data ?? []), ...(sentComments ?? [])];
    return overlayComments(stored, operations, member);
  }, [laterPages.data, member, operations, sentComments, task.comments]);

  return {
    comments,
    hasMore: laterPages.data ? laterPages.hasNextPage : task.commentsNextCursor !== null,
    isLoadingMore: laterPages.isFetchingNextPage,
    loadError: laterPages.error,
    loadMore: () => void laterPages.fetchNextPage(),
  };
}

export function useTaskEvents(taskId: string): UseInfiniteQueryResult<TaskEvent[]> {
  const api = useApi();
  const isCreateQueued = hasQueuedCreate(useTaskOperations(taskId));
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...TASK_EVENTS_KEY, taskId, isCreateQueued],
    queryFn: ({ pageParam }) =>
      isCreateQueued
        ? { items: [], nextCursor: null }
        : listTaskEvents(api, taskId, { cursor: pageParam }),
    select: flattenPages,
  });
}
