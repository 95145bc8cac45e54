/** The cached SOP content that hooks and the prefetch share. */
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Sop } from '../api';
import type { ApiClient } from '../services/apiClient';
import { getSop, getSopVersion } from '../services/sopService';
import type { QueryDefinition } from '../sync/cache/queryClient';
import { SOP_KEY } from '../sync/cache/queryKeys';

export type SopContent = Pick<Sop, 'version' | 'title' | 'steps'>;

function getSopVersionKey(sopId: string, version: number): QueryKey {
  return ['sopVersion', sopId, version];
}

/** Also stores it by version number, where a task that is pinned to it finds it after an edit. */
export function storeSop(queryClient: QueryClient, sop: Sop): Sop {
  const { version, title, steps } = sop;
  queryClient.setQueryData<SopContent>(getSopVersionKey(sop.id, version), {
    version,
    title,
    steps,
  });
  queryClient.setQueryData([...SOP_KEY, sop.id], sop);
  return sop;
}

export function createSopQuery(
  api: ApiClient,
  queryClient: QueryClient,
  sopId: string,
): QueryDefinition<Sop> {
  return {
    queryKey: [...SOP_KEY, sopId],
    queryFn: async () => storeSop(queryClient, await getSop(api, sopId)),
  };
}

/** A version is immutable, so a stored one is never requested again. */
export function createSopVersionQuery(
  api: ApiClient,
  queryClient: QueryClient,
  sopId: string,
  version: number,
): QueryDefinition<SopContent> {
  const queryKey = getSopVersionKey(sopId, version);
  return {
    queryKey,
    queryFn: async () =>
      queryClient.getQueryData<SopContent>(queryKey) ?? (await getSopVersion(api, sopId, version)),
  };
}
