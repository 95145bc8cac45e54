/** Updates the cache from socket events, with at most one request per version of a task. */
import type { QueryClient } from '@tanstack/react-query';

import type { RealtimeClient, ServerEvents } from '../services/RealtimeClient';
import { NOTIFICATIONS_KEY, REVIEW_TASKS_KEY } from './cache/queryKeys';
import type { TaskCache } from './cache/TaskCache';
import type { OutboxSender } from './outbox/OutboxSender';

interface RealtimeContext {
  realtime: RealtimeClient;
  queryClient: QueryClient;
  taskCache: TaskCache;
  sender: OutboxSender;
  refetchDerivedQueries: () => void;
  reportError: (error: unknown) => void;
}

type TaskUpdatedEvent = Parameters<ServerEvents['task:updated']>[0];

export function handleRealtimeEvents(context: RealtimeContext): void {
  const { realtime, queryClient, taskCache, sender, refetchDerivedQueries, reportError } = context;
  const refreshesByTaskId = new Map<string, Promise<void>>();

  async function refreshTask({ taskId, version, isDeleted }: TaskUpdatedEvent): Promise<void> {
    // The event of this phone's own write can arrive before the response that carries its result.
    await sender.waitForTask(taskId);
    if (isDeleted) return taskCache.storeDeletion(taskId);
    const cachedTask = await taskCache.readTask(taskId);
    if (cachedTask && cachedTask.version >= version) return;

    const task = await taskCache.fetchTask(taskId);
    const isNewSubmission =
      task?.status === 'submitted' && task.submittedAt !== cachedTask?.submittedAt;
    if (isNewSubmission && task.permissions.canReview) {
      void queryClient.invalidateQueries({ queryKey: REVIEW_TASKS_KEY });
    }
  }

  // Events of one task run serially, so one response covers every event that arrived meanwhile.
  function handleTaskEvent(event: TaskUpdatedEvent): void {
    const { taskId } = event;
    const refresh = (refreshesByTaskId.get(taskId) ?? Promise.resolve())
      .then(() => refreshTask(event))
      .catch(reportError)
      .finally(() => {
        if (refreshesByTaskId.get(taskId) === refresh) refreshesByTaskId.delete(taskId);
      });
    refreshesByTaskId.set(taskId, refresh);
  }

  realtime.socket
    .on('task:updated', handleTaskEvent)
    .on('query:changed', handleTaskEvent)
    .on('comment:created', (event) => {
      handleTaskEvent(event);
      taskCache.refetchCommentPages(event.taskId);
    })
    .on('notification:new', () => {
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
      refetchDerivedQueries();
    });
}
