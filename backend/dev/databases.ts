/** Creates and drops databases on the development PostgreSQL server. */
import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { createPool } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/stepwell_dev';

const INVALID_CATALOG_NAME = '3D000';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

export async function executeStatement<Row extends pg.QueryResultRow>(
  connectionString: string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  const { rows } = await client.query<Row>(statement).finally(() => client.end());
  return rows;
}

async function createFromTemplate(databaseUrl: string, template = 'template1'): Promise<void> {
  const statement = `create database ${quoteDatabaseName(databaseUrl)} template ${template}`;
  await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    await createFromTemplate(databaseUrl);
  }
}

export async function ensureDatabaseOrExit(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/stepwell_dev`,
    );
    process.exit(1);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`;
  await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/** Ends the connections to the database at `databaseUrl`, and to no other database. */
export async function terminateConnections(databaseUrl: string): Promise<void> {
  const name = pg.escapeLiteral(getDatabaseName(databaseUrl));
  const statement = `select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name}`;
  await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function setConnectionsAllowed(
  databaseUrl: string,
  isAllowed: boolean,
): Promise<void> {
  const statement = `alter database ${quoteDatabaseName(databaseUrl)} allow_connections ${String(isAllowed)}`;
  await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

function generateTemporaryUrl(): string {
  return replaceDatabaseName(
    DEV_DATABASE_URL,
    `stepwell_temporary_${randomBytes(6).toString('hex')}`,
  );
}

/** Returns the URL of a new copy of the database at `templateUrl`. */
export async function cloneDatabase(templateUrl: string): Promise<string> {
  const databaseUrl = generateTemporaryUrl();
  await createFromTemplate(databaseUrl, quoteDatabaseName(templateUrl));
  return databaseUrl;
}

export async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = generateTemporaryUrl();
  await createFromTemplate(databaseUrl);
  return databaseUrl;
}

/** Returns the URL of a new database with every migration applied. */
export async function createMigratedDatabase(): Promise<string> {
  const databaseUrl = await createEmptyDatabase();
  const pool = createPool({ connectionString: databaseUrl }, console.error);
  await migrateDatabase(pool).finally(() => pool.end());
  return databaseUrl;
}
