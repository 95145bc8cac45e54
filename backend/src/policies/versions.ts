/** Optimistic concurrency for documents that are saved whole. */
import { ApiError } from '../errors.js';

/** Throws a 409 if the current version is neither `baseVersion` nor an earlier save of `editId`. */
export function assertCurrentVersion(
  document: { id: string; version: number; editId: string | null },
  { baseVersion = document.version, editId }: { baseVersion?: number; editId?: string },
): void {
  if (document.version !== baseVersion && document.editId !== editId) {
    throw new ApiError(
      'VERSION_CONFLICT',
      `${document.id} has version ${document.version}; the request names version ${baseVersion}`,
    );
  }
}
