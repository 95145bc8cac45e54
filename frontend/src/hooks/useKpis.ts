/** The workspace's KPI definitions. */

import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { CreateKpiInput, Kpi, KpiSummary, UpdateKpiInput } from '../api';
import { createKpi, getKpi, listKpis, updateKpi } from '../services/kpiService';
import { fetchAllPages } from '../services/pagination';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useSynchronize } from './useSynchronize';

const KPIS_KEY = ['kpis'] as const;

/** By name, archived ones included. */
export function useKpis({ isEnabled = true } = {}): UseQueryResult<KpiSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: KPIS_KEY,
    queryFn: () => fetchAllPages((page) => listKpis(api, page)),
    enabled: isEnabled,
  });
}

/** Never cached, because the editor saves every field and would restore stale ones. */
export function useKpi(kpiId: string): UseQueryResult<Kpi> {
  const api = useApi();
  return useQuery({
    queryKey: [...KPIS_KEY, kpiId],
    queryFn: () => getKpi(api, kpiId),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Creates a KPI when `kpiId` is undefined. */
export function useSaveKpi(
  kpiId: string | undefined,
): Mutation<CreateKpiInput & UpdateKpiInput, Kpi> {
  const api = useApi();
  const synchronize = useSynchronize();
  return useMutation({
    mutationFn: (input) => (kpiId ? updateKpi(api, kpiId, input) : createKpi(api, input)),
    // Tasks and dashboards change with the KPI.
    onSuccess: () => void synchronize(),
  });
}
