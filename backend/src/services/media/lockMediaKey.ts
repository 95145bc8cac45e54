/** Keeps the cleanup job from deleting the files of an upload whose row has not committed yet. */
import { sql } from 'kysely';

import type { Database } from '../../db/database.js';

export async function lockMediaKey(transaction: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(uuid_hash_extended(${key}, 0))`.execute(transaction);
}
