/** Applies the SQL files of `migrations/` in name order, then the job queue's own migrations. */
import { readdir, readFile } from 'node:fs/promises';

import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';

import { createDatabase } from './database.js';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);
const MIGRATION_LOCK_ID = 7_837_935;

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Holds an advisory lock, so that processes that start together migrate once. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const db = createDatabase(pool);
  await db.transaction().execute(async (lockTransaction) => {
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`.execute(lockTransaction);
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw new Error('database migration failed', { cause: error });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  });
}
