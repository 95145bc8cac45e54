/** Endpoints of CSV imports. */
import type { ImportKind, ImportReport } from '../api';
import type { FilesAdapter, LocalFile } from '../device/files';
import type { ApiClient } from './apiClient';
import { UPLOAD_REQUEST_OPTIONS } from './mediaService';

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
