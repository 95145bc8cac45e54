/** The member's notifications and their unread counts. Marking them as read works offline. */
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { addMinutes } from 'date-fns/addMinutes';
import { useSyncExternalStore } from 'react';

import type { Notification, NotificationType, UnreadCounts } from '../api';
import { useSessionManager } from '../context/SessionContext';
import {
  countUnreadNotifications,
  listNotifications,
  type ReadMark,
} from '../services/notificationService';
import { CURSOR_PAGINATION, flattenPages } from '../services/pagination';
import { NOTIFICATIONS_KEY, UNREAD_COUNTS_KEY } from '../sync/cache/queryKeys';
import { applyReadMarks } from '../sync/ReadMarkQueue';
import { useApi } from './useApi';
import { useMemberRuntime } from './useMemberRuntime';

interface ReadActions {
  markRead: (notification: Notification) => void;
  markAllRead: (newestNotification: Notification) => void;
  markTaskRead: (taskId: string) => void;
}

/** A push carries no server time, so its mark allows for a phone clock that is slow. */
const CLOCK_TOLERANCE_MINUTES = 5;

export function useNotifications(
  type: NotificationType | undefined,
): UseInfiniteQueryResult<Notification[]> {
  const api = useApi();
  const { readMarks } = useMemberRuntime();
  const marks = useSyncExternalStore(readMarks.subscribe, readMarks.getMarks);
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...NOTIFICATIONS_KEY, 'list', type ?? 'all'],
    queryFn: ({ pageParam }) => listNotifications(api, { type, cursor: pageParam }),
    select: (data) => flattenPages(data).map((notification) => applyReadMarks(notification, marks)),
  });
}

export function useUnreadCounts(): Partial<UnreadCounts> & { total: number; isLoaded: boolean } {
  const api = useApi();
  const { data: counts } = useQuery<Partial<UnreadCounts>>({
    queryKey: UNREAD_COUNTS_KEY,
    queryFn: () => countUnreadNotifications(api),
    // Socket events and `refreshMe` keep it current.
    staleTime: Infinity,
  });
  const total = counts ? Object.values(counts).reduce((sum, count) => sum + count, 0) : 0;
  return { ...counts, total, isLoaded: counts !== undefined };
}

export function useReadActions(): ReadActions {
  const queryClient = useQueryClient();
  const { readMarks } = useMemberRuntime();
  const { reportError } = useSessionManager().dependencies;

  function addMark(mark: ReadMark): void {
    readMarks.addMark(mark).catch(reportError);
  }

  return {
    markRead: ({ id, type, createdAt }) => {
      queryClient.setQueryData<Partial<UnreadCounts>>(UNREAD_COUNTS_KEY, (counts) => ({
        ...counts,
        [type]: Math.max((counts?.[type] ?? 0) - 1, 0),
      }));
      addMark({ id, createdUntil: createdAt });
    },
    markAllRead: ({ createdAt }) => {
      queryClient.setQueryData(UNREAD_COUNTS_KEY, {});
      addMark({ createdUntil: createdAt });
    },
    markTaskRead: (taskId) => {
      const createdUntil = addMinutes(Date.now(), CLOCK_TOLERANCE_MINUTES).toISOString();
      addMark({ taskId, createdUntil });
    },
  };
}
