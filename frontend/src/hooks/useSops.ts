/** The SOP library, and one SOP with its versions. */
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Sop, SopSummary, SopVersionSummary } from '../api';
import { CURSOR_PAGINATION, fetchAllPages, flattenPages } from '../services/pagination';
import { deleteSop, getSopUsage, listSops, listSopVersions } from '../services/sopService';
import { describeSopUsage } from '../utils/usageDescriptions';
import { invalidateRolesAndSops, SOP_LIST_KEY } from './contentQueryKeys';
import { createSopQuery, createSopVersionQuery, type SopContent } from './sopQueries';
import { useApi } from './useApi';
import { useConfirmedDelete, type ConfirmedDelete } from './useConfirmedDelete';
import { useCurrentMember } from './useSession';

export function useCanEditSops(): boolean {
  return useCurrentMember().appRole !== 'employee';
}

/** By title. */
export function useSops(): UseQueryResult<SopSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: SOP_LIST_KEY,
    queryFn: () => fetchAllPages((page) => listSops(api, page)),
  });
}

export function useSop(sopId: string): UseQueryResult<Sop> {
  return useQuery(createSopQuery(useApi(), useQueryClient(), sopId));
}

/** The title and steps of `version`, or of the current version when it is null. */
export function useSopContent(sopId: string, version: number | null): UseQueryResult<SopContent> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery<SopContent>(
    version === null
      ? createSopQuery(api, queryClient, sopId)
      : createSopVersionQuery(api, queryClient, sopId, version),
  );
}

/** Newest first. */
export function useSopVersions(sopId: string): UseInfiniteQueryResult<SopVersionSummary[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...SOP_LIST_KEY, 'versions', sopId],
    queryFn: ({ pageParam }) => listSopVersions(api, sopId, { cursor: pageParam }),
    select: flattenPages,
  });
}

export function useDeleteSop(onDeleted: () => void): ConfirmedDelete<Sop> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useConfirmedDelete({
    describeDeletion: async (sop) => ({
      title: `Delete “${sop.title}”?`,
      message: describeSopUsage(await getSopUsage(api, sop.id)),
    }),
    deleteRecord: (sop) => deleteSop(api, sop.id),
    onDeleted: () => {
      onDeleted();
      void invalidateRolesAndSops(queryClient);
    },
  });
}
