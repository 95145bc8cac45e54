/** Media files on a volume that all server processes share, in one directory per workspace. */
import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '../errors.js';

export interface MediaFileId {
  workspaceId: string;
  key: string;
  variant: 'original' | 'thumbnail';
}

export interface MediaStore {
  getPath(file: MediaFileId): string;
  /** Resolves once the whole file is on disk. A failure leaves no partial file. */
  writeFile(file: MediaFileId, content: Buffer): Promise<void>;
  deleteWorkspaceFiles(workspaceId: string): Promise<void>;
}

async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot sync a directory.
  if (process.platform === 'win32') return;
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

export function createMediaStore(rootDirectory: string): MediaStore {
  function getPath({ workspaceId, key, variant }: MediaFileId): string {
    return path.resolve(rootDirectory, workspaceId, key.slice(0, 2), `${key}.${variant}`);
  }

  return {
    getPath,
    deleteWorkspaceFiles: (workspaceId) =>
      rm(path.resolve(rootDirectory, workspaceId), { recursive: true, force: true }),
    async writeFile(file, content) {
      const filePath = getPath(file);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      try {
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
        await syncDirectory(path.dirname(filePath));
      } catch (cause) {
        // The temporary file does not exist if the directory was unusable.
        await rm(temporaryPath).catch(() => undefined);
        throw new ApiError(
          'MEDIA_STORE_UNAVAILABLE',
          `media ${file.key} was not stored: MEDIA_DIRECTORY is full or not writable`,
          { cause, retryAfterSeconds: 60 },
        );
      }
    },
  };
}
