/** Series of recurring tasks. Editing, pausing and stopping need a connection. */

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { SeriesPauseInput, TaskSeries, TaskSeriesSummary, UpdateSeriesInput } from '../api';
import {
  getSeries,
  listIdleSeries,
  pauseSeries,
  resumeSeries,
  stopSeries,
  updateSeries,
} from '../services/seriesService';
import { TASK_DERIVED_KEY } from '../sync/cache/queryKeys';
import { useApi } from './useApi';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useSynchronize } from './useSynchronize';

export type SeriesChange = { type: 'pause'; pause: SeriesPauseInput } | { type: 'resume' | 'stop' };

const SERIES_KEY = [...TASK_DERIVED_KEY, 'series'] as const;

export function useSeries(seriesId: string): UseQueryResult<TaskSeries> {
  const api = useApi();
  return useQuery({ queryKey: [...SERIES_KEY, seriesId], queryFn: () => getSeries(api, seriesId) });
}

/** Never cached, because the editor keeps the values that it opens with. */
export function useEditedSeries(seriesId: string): UseQueryResult<TaskSeries> {
  const api = useApi();
  return useQuery({
    queryKey: ['editedSeries', seriesId],
    queryFn: () => getSeries(api, seriesId),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** The series that are paused or have no current task. */
export function useIdleSeries(): UseQueryResult<TaskSeriesSummary[]> {
  const api = useApi();
  return useQuery({ queryKey: [...SERIES_KEY, 'idle'], queryFn: () => listIdleSeries(api) });
}

export function useUpdateSeries(seriesId: string): Mutation<UpdateSeriesInput> {
  return useApiMutation(SERIES_KEY, (api, input) => updateSeries(api, seriesId, input));
}

/** `onChanged` also runs if the change has removed the task whose screen made it. */
export function useChangeSeries(
  seriesId: string,
  onChanged: (change: SeriesChange) => void,
): Mutation<SeriesChange, TaskSeries> {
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
