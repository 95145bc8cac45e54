/** The member's notifications and their unread counts. */
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Notification, NotificationType, UnreadCounts } from '../api';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/notificationService';
import { CURSOR_PAGINATION, flattenPages } from '../services/pagination';
import { NOTIFICATIONS_KEY } from '../sync/cache/queryKeys';
import { useApi } from './useApi';

/** One notification, those of one task, or with neither field all of them. */
interface NotificationSelection {
  id?: string;
  taskId?: string;
}

export function useNotifications(
  type: NotificationType | undefined,
): UseInfiniteQueryResult<Notification[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...NOTIFICATIONS_KEY, 'list', type ?? 'all'],
    queryFn: ({ pageParam }) => listNotifications(api, { type, cursor: pageParam }),
    select: flattenPages,
  });
}

export function useUnreadCounts(): Partial<UnreadCounts> & { total: number } {
  const api = useApi();
  const { data: counts } = useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unreadCounts'],
    queryFn: () => countUnreadNotifications(api),
  });
  const total = counts ? Object.values(counts).reduce((sum, count) => sum + count, 0) : 0;
  return { ...counts, total };
}

export function useMarkNotificationsRead(): UseMutationResult<void, Error, NotificationSelection> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, taskId }) =>
      id ? markNotificationRead(api, id) : markAllNotificationsRead(api, { taskId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}
