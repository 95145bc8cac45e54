/** Orders concurrent database work in tests. */
import { sql } from 'kysely';
import { expect } from 'vitest';

import type { Database } from '../../src/db/database.js';

export async function waitForBlockedStatement(db: Database, statementCount = 1) {
  const blockedStatements = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await blockedStatements.execute(db)).rows.length, { timeout: 30_000 })
    .toBeGreaterThanOrEqual(statementCount);
}
