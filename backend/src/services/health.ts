/** The readiness check. */
import { sql } from 'kysely';

import { ApiError } from '../errors.js';
import type { Dependencies } from './context.js';

export async function checkReadiness({
  db,
  shutdownSignal,
}: Dependencies): Promise<{ status: 'ok' }> {
  if (shutdownSignal.aborted) throw new ApiError('SHUTTING_DOWN', 'process is draining');
  try {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  } catch (cause) {
    throw new ApiError('DATABASE_UNAVAILABLE', 'database is unreachable', { cause });
  }
}
