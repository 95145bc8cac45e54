/** Media files on a volume that all server processes share, in one directory per workspace. */
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '../errors.js';

export interface MediaFileId {
  workspaceId: string;
  key: string;
  variant: 'original' | 'thumbnail';
}

/** A variant of the media `key`, or a temporary file that a crash left. */
export interface StoredFile {
  key: string;
  path: string;
}

export interface MediaStore {
  getPath(file: MediaFileId): string;
  /** Resolves once the whole file is on disk. A failure leaves no partial file. */
  writeFile(file: MediaFileId, content: Buffer): Promise<void>;
  /** Yields one batch per subdirectory, and omits files that this store did not name. */
  listFiles(workspaceId: string): AsyncIterable<StoredFile[]>;
  deleteFileOlderThan(file: StoredFile, cutoffTime: Date): Promise<void>;
  deleteWorkspaceFiles(workspaceId: string): Promise<void>;
}

const FILE_NAME_PATTERN = /^([0-9a-f-]{36})\.(original|thumbnail)/;

async function* listStoredFiles(workspaceDirectory: string): AsyncIterable<StoredFile[]> {
  if (!existsSync(workspaceDirectory)) return;
  for (const entry of await readdir(workspaceDirectory, { withFileTypes: true })) {
    if (!entry.isDirectory()) continue;
    const directory = path.join(workspaceDirectory, entry.name);
    yield (await readdir(directory)).flatMap((fileName) => {
      const key = FILE_NAME_PATTERN.exec(fileName)?.[1];
      return key ? { key, path: path.join(directory, fileName) } : [];
    });
  }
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
    listFiles: (workspaceId) => listStoredFiles(path.resolve(rootDirectory, workspaceId)),
    async deleteFileOlderThan(file, cutoffTime) {
      if ((await stat(file.path)).mtime < cutoffTime) await rm(file.path);
    },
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
