/** Endpoints of the workspace's members. */
import type { Member } from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listMembers(api: ApiClient, params: PageQuery): Promise<Page<Member>> {
  return (await api.get<Page<Member>>('/members', { params })).data;
}
