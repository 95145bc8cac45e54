/** Chooses between create and update for a document whose id the app generates. */
import { hasErrorCode } from '../services/ApiError';

interface DocumentRequests<Result> {
  create: () => Promise<Result>;
  update: (baseVersion: number) => Promise<Result>;
}

const FIRST_VERSION = 1;

/** `baseVersion` is null for a new document. */
export async function saveDocument<Result>(
  baseVersion: number | null,
  { create, update }: DocumentRequests<Result>,
): Promise<Result> {
  if (baseVersion !== null) return update(baseVersion);
  try {
    return await create();
  } catch (error) {
    if (!hasErrorCode(error, 'ALREADY_EXISTS')) throw error;
    // Either the response to an earlier attempt was lost, or another record has the same name.
    return update(FIRST_VERSION).catch((updateError: unknown) => {
      throw hasErrorCode(updateError, 'NOT_FOUND') ? error : updateError;
    });
  }
}
