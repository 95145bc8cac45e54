/** The PostgreSQL connection pool and the typed query builder on top of it. */
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { getStatementName } from './preparedStatements.js';
import { createRowObjects } from './rowObjects.js';
import type { DB } from './tables.generated.js';
import { isStaleConnectionError } from './transientErrors.js';

/** The pool or an open transaction. */
export type Database = Kysely<DB>;

// A DATE has no time zone, so it stays a YYYY-MM-DD string.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(options: pg.PoolConfig, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: 10_000, ...options });
  // Without both listeners, a dropped connection is an unhandled 'error' event.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

async function connectClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  let isStale = false;
  async function executeQuery(text: string, values: unknown[] = []): Promise<unknown> {
    const name = getStatementName(text, values.length);
    try {
      const result = await client.query<unknown[]>({ name, text, rowMode: 'array' }, values);
      return { command: result.command, rowCount: result.rowCount, rows: createRowObjects(result) };
    } catch (error) {
      isStale ||= isStaleConnectionError(error);
      throw error;
    }
  }
  // The assertion drops the cursor overload of `query`, which only `stream()` calls.
  return {
    query: executeQuery as unknown,
    release() {
      client.release(isStale);
    },
  } as PostgresPoolClient;
}

export function createDatabase(pool: pg.Pool): Database {
  const camelCasePlugin = new CamelCasePlugin();
  return new Kysely<DB>({
    dialect: new PostgresDialect({
      pool: { connect: () => connectClient(pool), end: () => pool.end() },
    }),
    plugins: [
      {
        transformQuery: (query) => camelCasePlugin.transformQuery(query),
        // `createRowObjects` has converted the keys.
        transformResult: ({ result }) => Promise.resolve(result),
      },
    ],
  });
}
