/** The connection pools of one process. Timeouts are startup parameters, so they cost no round trip. */
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import type pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config.js';
import { createPool } from './database.js';

// Releases the locks of a process that is frozen or unreachable.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// The job queue's listener and scheduler, and the two polled jobs.
const JOB_OVERHEAD_CONNECTION_COUNT = 4;

export function createPools(
  config: Config,
  logger: Logger,
): Record<'requestPool' | 'jobPool' | 'migrationPool', pg.Pool> {
  const createConfiguredPool = (options: pg.PoolConfig): pg.Pool =>
    createPool(
      {
        connectionString: config.DATABASE_URL,
        // JIT compilation takes longer than any of the statements that would trigger it.
        options: '-c jit=off',
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        ...options,
      },
      (error) => {
        logger.warn(`database connection failed: ${error.message}`);
      },
    );

  return {
    requestPool: createConfiguredPool({
      max: config.DATABASE_POOL_SIZE,
      // A closed connection loses its prepared statements.
      idleTimeoutMillis: 0,
      statement_timeout: secondsToMilliseconds(config.STATEMENT_TIMEOUT_SECONDS),
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    }),
    jobPool: createConfiguredPool({
      max: config.JOB_CONCURRENCY + JOB_OVERHEAD_CONNECTION_COUNT,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    }),
    // The transaction that holds the migration lock is idle for as long as the migrations take.
    migrationPool: createConfiguredPool({}),
  };
}
