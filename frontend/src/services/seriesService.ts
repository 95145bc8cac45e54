/** Endpoints of a series of recurring tasks. */

import type { SeriesPauseInput, TaskSeries, TaskSeriesSummary, UpdateSeriesInput } from '../api';
import type { ApiClient } from './apiClient';

export async function listIdleSeries(api: ApiClient): Promise<TaskSeriesSummary[]> {
  return (await api.get<{ items: TaskSeriesSummary[] }>('/task-series/idle')).data.items;
}

export async function getSeries(api: ApiClient, seriesId: string): Promise<TaskSeries> {
  return (await api.get<TaskSeries>(`/task-series/${seriesId}`)).data;
}

export async function updateSeries(
  api: ApiClient,
  seriesId: string,
  input: UpdateSeriesInput,
): Promise<void> {
  await api.patch(`/task-series/${seriesId}`, input);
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
