/** The workspace's open faults, cached in full so that a scan without a connection shows them. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Fault } from '../api';
import type { ApiClient } from '../services/apiClient';
import { listOpenFaults } from '../services/faultService';
import { fetchAllPages } from '../services/pagination';
import type { QueryDefinition } from '../sync/cache/queryClient';
import { TASK_DERIVED_KEY } from '../sync/cache/queryKeys';
import type { PrefetchContext } from '../sync/cache/ReferencePrefetcher';
import { useApi } from './useApi';

function createFaultsQuery(api: ApiClient): QueryDefinition<Fault[]> {
  return {
    queryKey: [...TASK_DERIVED_KEY, 'faults'],
    queryFn: () => fetchAllPages((page) => listOpenFaults(api, page)),
  };
}

export function prefetchFaults({ api, queryClient }: PrefetchContext): Promise<Fault[]> {
  return queryClient.query(createFaultsQuery(api));
}

export function useOpenFaults(): UseQueryResult<Fault[]> {
  return useQuery(createFaultsQuery(useApi()));
}
