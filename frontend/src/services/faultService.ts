/** The endpoint of the workspace's open faults. */
import type { Fault } from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listOpenFaults(api: ApiClient, params: PageQuery): Promise<Page<Fault>> {
  return (await api.get<Page<Fault>>('/faults', { params })).data;
}
