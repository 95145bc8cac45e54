/** The workspace's assets, cached in full so that scanning and searching work offline. */
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Asset, CreateAssetInput, UpdateAssetInput } from '../api';
import { useDevice } from '../context/DeviceContext';
import type { ApiClient } from '../services/apiClient';
import { createAsset, listAssets, updateAsset } from '../services/assetService';
import { fetchAllPages } from '../services/pagination';
import type { QueryDefinition } from '../sync/cache/queryClient';
import type { PrefetchContext } from '../sync/cache/ReferencePrefetcher';
import { indexById } from '../utils/indexById';
import { useApi } from './useApi';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useRecordLookup } from './useRecordLookup';

export const ASSETS_KEY = ['assets'] as const;

function mergeAssets(cachedAssets: Asset[], changedAssets: Asset[]): Asset[] {
  if (changedAssets.length === 0) return cachedAssets;
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return [...indexById([...cachedAssets, ...changedAssets]).values()].sort((a, b) =>
    compare(a.name, b.name),
  );
}

/** A refetch requests only the assets that changed after the newest cached one. */
function createAssetsQuery(api: ApiClient, queryClient: QueryClient): QueryDefinition<Asset[]> {
  return {
    queryKey: ASSETS_KEY,
    queryFn: async () => {
      const cachedAssets = queryClient.getQueryData<Asset[]>(ASSETS_KEY) ?? [];
      const updatedAfter = cachedAssets
        .map((asset) => asset.updatedAt)
        .sort()
        .at(-1);
      const changedAssets = await fetchAllPages((page) =>
        listAssets(api, { ...page, updatedAfter }),
      );
      return mergeAssets(cachedAssets, changedAssets);
    },
  };
}

function useAssetsDefinition(): QueryDefinition<Asset[]> {
  return createAssetsQuery(useApi(), useQueryClient());
}

function selectUnarchivedAssets(assets: Asset[]): Asset[] {
  return assets.filter((asset) => !asset.isArchived);
}

export function prefetchAssets({ api, queryClient }: PrefetchContext): Promise<Asset[]> {
  return queryClient.query(createAssetsQuery(api, queryClient));
}

/** Every asset by name, archived ones included. */
export function useAllAssets(): UseQueryResult<Asset[]> {
  return useQuery(useAssetsDefinition());
}

/** The assets that are not archived, by name. */
export function useAssets(): UseQueryResult<Asset[]> {
  return useQuery({ ...useAssetsDefinition(), select: selectUnarchivedAssets });
}

/** Covers archived assets too. */
export function useAssetLookup(): (assetId: string | null) => Asset | undefined {
  return useRecordLookup(useAssetsDefinition());
}

/** Creates an asset when `assetId` is undefined. */
export function useSaveAsset(
  assetId: string | undefined,
): Mutation<CreateAssetInput & UpdateAssetInput, Asset> {
  const { generateUuid } = useDevice();
  const idempotencyKeyRef = useRef<string>(null);

  /** A retry can return the asset of an earlier attempt, which lacks the edits made since. */
  async function createAssetOnce(api: ApiClient, input: CreateAssetInput): Promise<Asset> {
    const isRetry = idempotencyKeyRef.current !== null;
    const idempotencyKey = idempotencyKeyRef.current ?? generateUuid();
    idempotencyKeyRef.current = idempotencyKey;
    const asset = await createAsset(api, input, idempotencyKey);
    return isRetry ? updateAsset(api, asset.id, input) : asset;
  }

  return useApiMutation(ASSETS_KEY, (api, input) =>
    assetId ? updateAsset(api, assetId, input) : createAssetOnce(api, input),
  );
}
