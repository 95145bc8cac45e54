/** Endpoints of photos and voice notes. */
import type { Media } from '../api';
import type { FilesAdapter, LocalFile } from '../device/files';
import type { ApiClient } from './apiClient';

export type MediaVariant = 'original' | 'thumbnail';

interface MediaUpload extends Partial<Pick<Media, 'mediaKey' | 'source'>> {
  file: LocalFile;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export const UPLOAD_REQUEST_OPTIONS = {
  // A compressed photo takes about two minutes on a 2G connection.
  timeout: 300_000,
  // React Native's networking adds the boundary.
  headers: { 'Content-Type': 'multipart/form-data' },
};

export function getMediaUrl(apiUrl: string, mediaKey: string, variant: MediaVariant): string {
  return `${apiUrl}/media/${mediaKey}?variant=${variant}`;
}

export async function uploadMedia(
  api: ApiClient,
  files: FilesAdapter,
  { file, mediaKey, source, onProgress }: MediaUpload,
): Promise<Media> {
  const form = new FormData();
  if (mediaKey) form.append('mediaKey', mediaKey);
  if (source) form.append('source', source);
  await files.appendUploadPart(form, 'file', file);

  const response = await api.post<Media>('/media', form, {
    ...UPLOAD_REQUEST_OPTIONS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
  return response.data;
}
