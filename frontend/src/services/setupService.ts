/** Endpoints of Getting started and starter packs. */
import type { SetupProgress, StarterPack, StarterPackId } from '../api';
import type { ApiClient } from './apiClient';
import type { Page } from './pagination';

export async function getSetupProgress(api: ApiClient): Promise<SetupProgress> {
  return (await api.get<SetupProgress>('/setup-progress')).data;
}

export async function listStarterPacks(api: ApiClient): Promise<StarterPack[]> {
  return (await api.get<Page<StarterPack>>('/starter-packs')).data.items;
}

export async function addStarterPack(api: ApiClient, packId: StarterPackId): Promise<void> {
  await api.post(`/starter-packs/${packId}/add`);
}
