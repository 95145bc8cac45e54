/** Endpoints of the review queue. */
import type { OpenTaskQuery, ReviewScope, ReviewTask } from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listReviewTasks(
  api: ApiClient,
  params: PageQuery & { scope: ReviewScope },
): Promise<Page<ReviewTask>> {
  return (await api.get<Page<ReviewTask>>('/review/tasks', { params })).data;
}

export async function listOpenTaskQueries(
  api: ApiClient,
  params: PageQuery,
): Promise<Page<OpenTaskQuery>> {
  return (await api.get<Page<OpenTaskQuery>>('/review/queries', { params })).data;
}
