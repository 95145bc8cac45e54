/** Endpoints of the current session. */
import type { Me } from '../api';
import type { ApiClient } from './apiClient';

export async function getMe(api: ApiClient): Promise<Me> {
  return (await api.get<Me>('/me')).data;
}

export async function revokeCurrentSession(api: ApiClient): Promise<void> {
  await api.post('/auth/logout');
}
