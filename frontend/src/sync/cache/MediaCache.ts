/** Downloaded photos and audio, for use offline. */
import type { FilesAdapter } from '../../device/files';
import { createConnectionError } from '../../services/ApiError';
import { createAuthorizationHeaders } from '../../services/apiClient';
import { getMediaUrl, type MediaVariant } from '../../services/mediaService';
import { getMediaFileName, MEDIA_TYPES, type MediaReference } from '../mediaFiles';

/** Accepted as `source` by expo-image and by the audio adapter. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export class MediaCache {
  constructor(
    private readonly files: FilesAdapter,
    private readonly directoryName: string,
    private readonly server: { apiUrl: string; token: string },
  ) {}

  getSource(mediaKey: string, variant: MediaVariant): MediaSource {
    const fileName = MEDIA_TYPES.map((type) =>
      getMediaFileName(this.directoryName, { mediaKey, type }),
    ).find((name) => this.files.hasFile(name));
    return fileName === undefined
      ? this.getRemoteSource(mediaKey, variant)
      : { uri: this.files.resolveUri(fileName) };
  }

  /** Makes `media` the content of the cache: downloads what is missing and deletes the rest. */
  async replaceDownloads(media: MediaReference[]): Promise<void> {
    const keysByFileName = new Map(
      media.map((entry) => [getMediaFileName(this.directoryName, entry), entry.mediaKey]),
    );
    for (const fileName of await this.files.listFiles(this.directoryName)) {
      const isRequired = keysByFileName.delete(fileName);
      if (!isRequired) await this.files.deleteFile(fileName);
    }

    const failedKeys: string[] = [];
    for (const [fileName, mediaKey] of keysByFileName) {
      const { uri, headers } = this.getRemoteSource(mediaKey, 'original');
      await this.files.downloadFile(uri, fileName, headers).catch(() => failedKeys.push(mediaKey));
    }
    if (failedKeys.length > 0) {
      throw createConnectionError(`Download failed for mediaKey ${failedKeys.join(', ')}`);
    }
  }

  private getRemoteSource(mediaKey: string, variant: MediaVariant): Required<MediaSource> {
    const { apiUrl, token } = this.server;
    return {
      uri: getMediaUrl(apiUrl, mediaKey, variant),
      headers: createAuthorizationHeaders(token),
    };
  }
}
