/** Endpoints of a series of recurring tasks. */

import type { SeriesPauseInput, TaskSeries } from '../api';
import type { ApiClient } from './apiClient';

export async function listPausedSeries(api: ApiClient): Promise<TaskSeries[]> {
  return (await api.get<{ items: TaskSeries[] }>('/task-series/paused')).data.items;
}

export async function getSeries(api: ApiClient, seriesId: string): Promise<TaskSeries> {
  return (await api.get<TaskSeries>(`/task-series/${seriesId}`)).data;
}

export async function pauseSeries(
  api: ApiClient,
  seriesId: string,
  input: SeriesPauseInput,
): Promise<TaskSeries> {
  return (await api.put<TaskSeries>(`/task-series/${seriesId}/pause`, input)).data;
}

export async function resumeSeries(api: ApiClient, seriesId: string): Promise<TaskSeries> {
  return (await api.delete<TaskSeries>(`/task-series/${seriesId}/pause`)).data;
}

export async function stopSeries(api: ApiClient, seriesId: string): Promise<TaskSeries> {
  return (await api.post<TaskSeries>(`/task-series/${seriesId}/stop`)).data;
}
