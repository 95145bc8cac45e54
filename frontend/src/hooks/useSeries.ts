/** Series of recurring tasks. Pausing and stopping need a connection. */

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { SeriesPauseInput, TaskSeries } from '../api';
import {
  getSeries,
  listPausedSeries,
  pauseSeries,
  resumeSeries,
  stopSeries,
} from '../services/seriesService';
import { TASK_DERIVED_KEY } from '../sync/cache/queryKeys';
import { useApi } from './useApi';
import { useSynchronize } from './useSynchronize';

export type SeriesChange = { type: 'pause'; pause: SeriesPauseInput } | { type: 'resume' | 'stop' };

const SERIES_KEY = [...TASK_DERIVED_KEY, 'series'] as const;

export function useSeries(seriesId: string): UseQueryResult<TaskSeries> {
  const api = useApi();
  return useQuery({ queryKey: [...SERIES_KEY, seriesId], queryFn: () => getSeries(api, seriesId) });
}

export function usePausedSeries(): UseQueryResult<TaskSeries[]> {
  const api = useApi();
  return useQuery({ queryKey: [...SERIES_KEY, 'paused'], queryFn: () => listPausedSeries(api) });
}

/** `onChanged` also runs if the change has removed the task whose screen made it. */
export function useChangeSeries(
  seriesId: string,
  onChanged: (change: SeriesChange) => void,
): UseMutationResult<TaskSeries, Error, SeriesChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  const synchronize = useSynchronize();
  return useMutation({
    mutationFn: (change) => {
      if (change.type === 'pause') return pauseSeries(api, seriesId, change.pause);
      return change.type === 'resume' ? resumeSeries(api, seriesId) : stopSeries(api, seriesId);
    },
    onSuccess: (series, change) => {
      queryClient.setQueryData([...SERIES_KEY, seriesId], series);
      onChanged(change);
      void synchronize();
    },
  });
}
