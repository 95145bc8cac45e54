/** Chooses between create and update for a versioned document whose id the app generates. */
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
    // An earlier attempt was committed, and its reply was lost.
    if (hasErrorCode(error, 'ALREADY_EXISTS')) return update(FIRST_VERSION);
    throw error;
  }
}
