/** Optimistic concurrency for documents that are saved whole. */
import { ApiError } from '../errors.js';

/** Throws a 409 unless `expectedVersion` is the document's current version. */
export function assertCurrentVersion(
  document: { id: string; version: number },
  expectedVersion: number,
): void {
  if (document.version !== expectedVersion) {
    throw new ApiError(
      'VERSION_CONFLICT',
      `${document.id} has version ${document.version}; the request names version ${expectedVersion}`,
    );
  }
}
