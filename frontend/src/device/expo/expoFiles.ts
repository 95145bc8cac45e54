/**
 * `FilesAdapter` on expo-file-system.
 *
 * Its writes are not atomic, and an overwriting move deletes the destination first. So content is
 * written to a temporary file, moved to `<name>.staged` when complete, and then moved over `<name>`.
 * A staged file that a crash left behind is moved into position by the next access.
 */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilesAdapter } from '../files';

const STAGED_SUFFIX = '.staged';

/** Runs a synchronous native call, so that no other write interleaves, and turns a throw into a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function commitStagedFile(name: string): File {
  const file = new File(Paths.document, name);
  const stagedFile = new File(Paths.document, name + STAGED_SUFFIX);
  if (stagedFile.exists) stagedFile.moveSync(file, { overwrite: true });
  return file;
}

/** In the cache directory, so that the system removes the file of an interrupted write. */
function createTemporaryFile(): File {
  return new File(Paths.cache, `${randomUUID()}.partial`);
}

function moveToDocuments(temporaryFile: File, name: string): void {
  commitStagedFile(name).parentDirectory.create({ intermediates: true, idempotent: true });
  temporaryFile.moveSync(new File(Paths.document, name + STAGED_SUFFIX));
  commitStagedFile(name);
}

function writeText(name: string, text: string): void {
  const temporaryFile = createTemporaryFile();
  temporaryFile.write(text);
  moveToDocuments(temporaryFile, name);
}

function readText(name: string): string | null {
  const file = commitStagedFile(name);
  return file.exists ? file.textSync() : null;
}

function listFiles(directoryName: string): string[] {
  const directory = new Directory(Paths.document, directoryName);
  if (!directory.exists) return [];
  const fileNames = directory
    .list()
    .filter((entry) => entry instanceof File)
    .map(({ name }) =>
      name.endsWith(STAGED_SUFFIX) ? name.slice(0, -STAGED_SUFFIX.length) : name,
    );
  return [...new Set(fileNames)].sort().map((fileName) => `${directoryName}/${fileName}`);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFiles: FilesAdapter = {
  writeText: (name, text) => runAsPromise(() => writeText(name, text)),
  readText: (name) => runAsPromise(() => readText(name)),
  listFiles: (directoryName) => runAsPromise(() => listFiles(directoryName)),
  hasFile: (name) => commitStagedFile(name).exists,
  deleteFile: (name) => runAsPromise(() => deleteIfExists(commitStagedFile(name))),
  deleteDirectory: (directoryName) =>
    runAsPromise(() => deleteIfExists(new Directory(Paths.document, directoryName))),
  copyFile: async (sourceUri, name) => {
    const temporaryFile = createTemporaryFile();
    await new File(sourceUri).copy(temporaryFile);
    moveToDocuments(temporaryFile, name);
  },
  resolveUri: (name) => new File(Paths.document, name).uri,
  downloadFile: async (url, name, headers) => {
    moveToDocuments(await File.downloadFileAsync(url, createTemporaryFile(), { headers }), name);
  },
  appendUploadPart: (formData, partName, { uri, mimeType }) =>
    runAsPromise(() => {
      const file = new File(uri);
      // XMLHttpRequest would report a missing file as a network error, which is retried without end.
      if (!file.exists) throw new Error(`No file to upload at ${uri}`);
      formData.append(partName, { uri, name: file.name, type: mimeType });
    }),
};
