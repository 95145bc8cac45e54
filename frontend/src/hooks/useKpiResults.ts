/** KPI values: dashboards, team performance, and the value of one task. */

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { KpiCorrectionInput, KpiDashboard, KpiPoint, TeamPerformance } from '../api';
import type { ApiClient } from '../services/apiClient';
import {
  correctKpiValue,
  getKpiDashboard,
  getKpiValue,
  getTeamPerformance,
} from '../services/kpiService';
import type { DashboardParams, TeamPerformanceParams } from '../services/kpiService';
import type { QueryDefinition } from '../sync/cache/queryClient';
import { TASK_DERIVED_KEY } from '../sync/cache/queryKeys';
import type { PrefetchContext } from '../sync/cache/ReferencePrefetcher';
import { useApi } from './useApi';
import { useApiMutation, type Mutation } from './useApiMutation';

const KPI_RESULTS_KEY = [...TASK_DERIVED_KEY, 'kpiResults'] as const;

function createDashboardQuery(
  api: ApiClient,
  params: DashboardParams,
): QueryDefinition<KpiDashboard> {
  return {
    queryKey: [...KPI_RESULTS_KEY, 'dashboard', params],
    queryFn: () => getKpiDashboard(api, params),
  };
}

export function prefetchKpiDashboard({ api, queryClient }: PrefetchContext): Promise<KpiDashboard> {
  return queryClient.query(createDashboardQuery(api, {}));
}

export function useKpiDashboard(params: DashboardParams = {}): UseQueryResult<KpiDashboard> {
  return useQuery({ ...createDashboardQuery(useApi(), params), placeholderData: keepPreviousData });
}

export function useTeamPerformance(params: TeamPerformanceParams): UseQueryResult<TeamPerformance> {
  const api = useApi();
  return useQuery({
    queryKey: [...KPI_RESULTS_KEY, 'team', params],
    queryFn: () => getTeamPerformance(api, params),
    placeholderData: keepPreviousData,
  });
}

export function useKpiValue(taskId: string): UseQueryResult<KpiPoint> {
  const api = useApi();
  return useQuery({
    queryKey: [...KPI_RESULTS_KEY, 'value', taskId],
    queryFn: () => getKpiValue(api, taskId),
  });
}

export function useCorrectKpiValue(taskId: string): Mutation<KpiCorrectionInput, KpiPoint> {
  return useApiMutation(KPI_RESULTS_KEY, (api, input) => correctKpiValue(api, taskId, input));
}
