/** Runs the jobs on graphile-worker, which executes each one once across all processes. */
import { once } from 'node:events';

import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';

import type { Dependencies } from '../services/context.js';
import { startBackgroundLoop, type BackgroundLoop } from './backgroundLoop.js';
import { JOBS } from './schedule.js';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;
const RESTART_DELAY_MS = 5000;

function startWorkers(dependencies: Dependencies): Promise<Runner> {
  const { config, pool, logger, metrics } = dependencies;
  // A failed scheduled run is not retried, because the next run does the same work.
  const cronItems = JOBS.map(({ name, cron }) => ({
    task: name,
    match: cron,
    options: { maxAttempts: 1, jobKey: name },
  }));
  return run({
    pgPool: pool,
    concurrency: config.JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a connection error while a job's result is stored is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      logger[LOG_LEVELS[level]](message);
    }),
    taskList: Object.fromEntries(
      JOBS.map((job) => [
        job.name,
        () => metrics.measureJob(job.name, () => job.run(dependencies)),
      ]),
    ),
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** The workers stop by themselves after a long database outage, so they are started again. */
export function startJobRunner(dependencies: Dependencies): BackgroundLoop {
  const options = { name: 'job runner', delayMs: RESTART_DELAY_MS, logger: dependencies.logger };
  let abortEvent: Promise<unknown> | undefined;
  return startBackgroundLoop(options, async (signal) => {
    abortEvent ??= once(signal, 'abort');
    const runner = await startWorkers(dependencies);
    const isAborted = await Promise.race([runner.promise, abortEvent.then(() => true)]);
    if (isAborted) await runner.stop();
  });
}
