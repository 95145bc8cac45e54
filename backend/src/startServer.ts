/** Migrates the database, then starts HTTP, Socket.IO and the job runner. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { pino } from 'pino';

import { createApp } from './app.js';
import type { Config } from './config.js';
import { createDatabase, createPool } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createMediaStore } from './integrations/mediaStore.js';
import type { Integrations } from './integrations/types.js';
import { startQueuePoller } from './jobs/queuePoller.js';
import { startJobRunner } from './jobs/runner.js';
import { createRealtimeServer } from './realtime/realtimeServer.js';
import type { Clock, Dependencies } from './services/context.js';

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  stop(): Promise<void>;
}

const SYSTEM_CLOCK: Clock = { now: () => new Date() };

export async function startServer(
  config: Config,
  integrations: Integrations,
  clock = SYSTEM_CLOCK,
): Promise<RunningServer> {
  const logger = pino({ level: config.LOG_LEVEL });
  const pool = createPool(
    { connectionString: config.DATABASE_URL, max: config.DATABASE_POOL_SIZE },
    (error) => {
      logger.warn(`database connection failed: ${error.message}`);
    },
  );
  await migrateDatabase(pool);

  const baseDependencies = {
    config,
    pool,
    db: createDatabase(pool),
    clock,
    logger,
    mediaStore: createMediaStore(config.MEDIA_DIRECTORY),
    integrations,
  };
  const realtime = createRealtimeServer(baseDependencies);
  const dependencies = { ...baseDependencies, eventPublisher: realtime.eventPublisher };

  const httpServer = createServer(createApp(dependencies));
  realtime.attach(httpServer);
  await once(httpServer.listen(config.PORT), 'listening');
  const jobRunner = config.JOB_CONCURRENCY > 0 ? await startJobRunner(dependencies) : undefined;
  const queuePoller = jobRunner && startQueuePoller(dependencies);

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      await Promise.all([realtime.stop(), jobRunner?.stop(), queuePoller?.stop()]);
      await pool.end();
    },
  };
}
