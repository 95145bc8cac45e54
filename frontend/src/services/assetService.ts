/** Endpoints of assets. */
import type { Asset, CreateAssetInput, ListAssetsData, UpdateAssetInput } from '../api';
import type { ApiClient } from './apiClient';
import type { Page } from './pagination';

export async function listAssets(
  api: ApiClient,
  params: ListAssetsData['query'],
): Promise<Page<Asset>> {
  return (await api.get<Page<Asset>>('/assets', { params })).data;
}

export async function createAsset(
  api: ApiClient,
  input: CreateAssetInput,
  idempotencyKey: string,
): Promise<Asset> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await api.post<Asset>('/assets', input, { headers })).data;
}

export async function updateAsset(
  api: ApiClient,
  assetId: string,
  input: UpdateAssetInput,
): Promise<Asset> {
  return (await api.patch<Asset>(`/assets/${assetId}`, input)).data;
}
