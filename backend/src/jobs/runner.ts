/** Runs the jobs on graphile-worker, which executes each one once across all processes. */
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';

import type { Dependencies } from '../services/context.js';
import { JOBS } from './schedule.js';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const { config, pool, logger } = dependencies;
  // A failed scheduled run is not retried, because the next run does the same work.
  const cronItems = JOBS.flatMap(({ name, cron }) =>
    cron
      ? [{ task: name, match: cron, options: { maxAttempts: 1, jobKey: name, priority: -1 } }]
      : [],
  );
  return run({
    pgPool: pool,
    concurrency: config.JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      logger[LOG_LEVELS[level]](message);
    }),
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]),
    ),
    parsedCronItems: parseCronItems(cronItems),
  });
}
