/** Endpoints of the member's notifications and push token. */
import type { Notification, NotificationType, PushTokenInput, UnreadCounts } from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listNotifications(
  api: ApiClient,
  params: PageQuery & { type?: NotificationType },
): Promise<Page<Notification>> {
  return (await api.get<Page<Notification>>('/notifications', { params })).data;
}

export async function countUnreadNotifications(api: ApiClient): Promise<UnreadCounts> {
  return (await api.get<UnreadCounts>('/notifications/unread-counts')).data;
}

export async function markNotificationRead(api: ApiClient, id: string): Promise<void> {
  await api.post(`/notifications/${id}/read`);
}

export async function markAllNotificationsRead(
  api: ApiClient,
  params: { taskId?: string },
): Promise<void> {
  await api.post('/notifications/read-all', undefined, { params });
}

export async function setPushToken(api: ApiClient, input: PushTokenInput): Promise<void> {
  await api.put('/me/push-token', input);
}
