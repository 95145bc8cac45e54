/** Orders concurrent database work in tests. */
import { sql } from 'kysely';
import { expect } from 'vitest';

import type { Database } from '../../src/db/database.js';

export async function waitForBlockedStatement(db: Database) {
  const blockedStatements = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await blockedStatements.execute(db)).rows, { timeout: 30_000 })
    .not.toHaveLength(0);
}
