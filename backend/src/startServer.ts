/** Migrates the database, then starts HTTP, Socket.IO, the jobs and the metrics server. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { destination, pino } from 'pino';

import { createApp } from './app.js';
import type { Config } from './config.js';
import { createDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createPools } from './db/pools.js';
import { createHttpServer } from './http/httpServer.js';
import { createMediaStore } from './integrations/mediaStore.js';
import type { Integrations } from './integrations/types.js';
import { startQueuePoller } from './jobs/queuePoller.js';
import { startJobRunner } from './jobs/runner.js';
import { createMetrics } from './metrics/metrics.js';
import { startMetricsServer } from './metrics/metricsServer.js';
import { createRealtimeServer } from './realtime/realtimeServer.js';
import type { Clock, Dependencies } from './services/context.js';

export interface RunningServer {
  port: number;
  metricsPort: number | undefined;
  dependencies: Dependencies;
  /** Fails the readiness check, then waits for the requests and jobs in flight. */
  stop(): Promise<void>;
}

// Log lines are written in blocks of 4 kB, at least every 200 ms, and at exit.
const LOG_BUFFERING = { sync: false, minLength: 4096, periodicFlush: 200 };
const SYSTEM_CLOCK: Clock = { now: () => new Date() };

export async function startServer(
  config: Config,
  integrations: Integrations,
  clock = SYSTEM_CLOCK,
): Promise<RunningServer> {
  const logger = pino({ level: config.LOG_LEVEL }, destination(LOG_BUFFERING));
  const { requestPool, jobPool, migrationPool } = createPools(config, logger);
  await migrateDatabase(migrationPool).finally(() => migrationPool.end());

  const shutdownController = new AbortController();
  const metrics = createMetrics({ request: requestPool, job: jobPool });
  const baseDependencies = {
    config,
    pool: requestPool,
    db: createDatabase(requestPool),
    clock,
    logger,
    metrics,
    shutdownSignal: shutdownController.signal,
    mediaStore: createMediaStore(config.MEDIA_DIRECTORY),
    integrations,
  };
  const realtime = createRealtimeServer(baseDependencies);
  const dependencies = { ...baseDependencies, eventPublisher: realtime.eventPublisher };

  const httpServer = createHttpServer(dependencies, createApp(dependencies));
  await realtime.attach(httpServer);
  await once(httpServer.listen(config.PORT), 'listening');
  const metricsServer =
    config.METRICS_PORT === undefined
      ? undefined
      : await startMetricsServer(metrics.registry, config.METRICS_PORT, config.METRICS_HOST);

  const jobDependencies = { ...dependencies, pool: jobPool, db: createDatabase(jobPool) };
  const jobRunner = config.JOB_CONCURRENCY > 0 ? startJobRunner(jobDependencies) : undefined;
  const queuePoller = jobRunner && startQueuePoller(jobDependencies);

  return {
    port: (httpServer.address() as AddressInfo).port,
    metricsPort: metricsServer?.port,
    dependencies,
    async stop() {
      shutdownController.abort();
      await sleep(secondsToMilliseconds(config.SHUTDOWN_DELAY_SECONDS));
      await Promise.all([realtime.stop(), jobRunner?.stop(), queuePoller?.stop()]);
      await Promise.all([metricsServer?.stop(), requestPool.end(), jobPool.end()]);
    },
  };
}
