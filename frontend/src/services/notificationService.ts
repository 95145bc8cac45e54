/** Endpoints of the member's notifications and push token. */
import type { Notification, NotificationType, PushTokenInput, UnreadCounts } from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

/** Selects one notification, those of one task, or with neither field all of them. */
export interface ReadMark {
  id?: string;
  taskId?: string;
  /** Later notifications stay unread, however late the mark is sent. */
  createdUntil: string;
}

export async function listNotifications(
  api: ApiClient,
  params: PageQuery & { type?: NotificationType },
): Promise<Page<Notification>> {
  return (await api.get<Page<Notification>>('/notifications', { params })).data;
}

export async function countUnreadNotifications(api: ApiClient): Promise<UnreadCounts> {
  return (await api.get<UnreadCounts>('/notifications/unread-counts')).data;
}

export async function markNotificationsRead(
  api: ApiClient,
  { id, ...params }: ReadMark,
): Promise<void> {
  const url = id ? `/notifications/${id}/read` : '/notifications/read-all';
  await api.post(url, undefined, { params });
}

export async function setPushToken(api: ApiClient, input: PushTokenInput): Promise<void> {
  await api.put('/me/push-token', input);
}
