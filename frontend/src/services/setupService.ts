/** Endpoints of Getting started, starter packs and CSV imports. */
import type { ImportKind, ImportReport, SetupProgress, StarterPack, StarterPackId } from '../api';
import type { FilesAdapter, LocalFile } from '../device/files';
import type { ApiClient } from './apiClient';
import { UPLOAD_REQUEST_OPTIONS } from './mediaService';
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

async function uploadCsv(
  api: ApiClient,
  files: FilesAdapter,
  path: string,
  file: LocalFile,
): Promise<ImportReport> {
  const form = new FormData();
  await files.appendUploadPart(form, 'file', file);
  return (await api.post<ImportReport>(path, form, UPLOAD_REQUEST_OPTIONS)).data;
}

export function previewImport(
  api: ApiClient,
  files: FilesAdapter,
  kind: ImportKind,
  file: LocalFile,
): Promise<ImportReport> {
  return uploadCsv(api, files, `/imports/${kind}/preview`, file);
}

export function commitImport(
  api: ApiClient,
  files: FilesAdapter,
  kind: ImportKind,
  file: LocalFile,
): Promise<ImportReport> {
  return uploadCsv(api, files, `/imports/${kind}`, file);
}
