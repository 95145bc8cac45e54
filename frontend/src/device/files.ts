/**
 * Files in the documents directory, addressed by relative name (`outbox/<memberId>/1.json`).
 * Persist names, never URIs: iOS moves the documents directory when the app is updated.
 */

/** A file on this device that can be uploaded. */
export interface LocalFile {
  uri: string;
  mimeType: string;
}

/** Every write creates missing parent directories and replaces an existing file. */
export interface FilesAdapter {
  /** A crash during the call leaves the previous content or the new content, never a part. */
  writeText: (name: string, text: string) => Promise<void>;
  /** Resolves to null when the file does not exist. */
  readText: (name: string) => Promise<string | null>;
  /** Sorted names of the files directly in `directoryName`, each prefixed with `directoryName/`. */
  listFiles: (directoryName: string) => Promise<string[]>;
  hasFile: (name: string) => boolean;
  /** Does nothing when the file does not exist. */
  deleteFile: (name: string) => Promise<void>;
  /** Recursive. Does nothing when the directory does not exist. */
  deleteDirectory: (directoryName: string) => Promise<void>;
  /** Copies a photo or recording out of the cache directory, which the system may empty. */
  copyFile: (sourceUri: string, name: string) => Promise<void>;
  /** The URI for display, playback or upload. It is valid until the app restarts. */
  resolveUri: (name: string) => string;
  /** Rejects on a network error or a non-2xx status, and leaves no partial file. */
  downloadFile: (url: string, name: string, headers: Record<string, string>) => Promise<void>;
  /** Adds `file` to a multipart body that axios sends. */
  appendUploadPart: (formData: FormData, partName: string, file: LocalFile) => Promise<void>;
}
