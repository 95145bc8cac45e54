/** The Prometheus metrics of one process. */
import type pg from 'pg';
import { Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  /** Records the duration and the outcome of `runJob`, and rethrows its error. */
  measureJob(name: string, runJob: () => Promise<void>): Promise<void>;
}

export function createMetrics(pools: Record<string, pg.Pool>): Metrics {
  const registry = new Registry();
  const registers = [registry];

  const requestDuration = new Histogram({
    name: 'stepwell_http_request_duration_seconds',
    help: 'Time from the request headers to the end of the response.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30],
    registers,
  });
  const jobDuration = new Histogram({
    name: 'stepwell_job_duration_seconds',
    help: 'Duration of the job runs in this process.',
    labelNames: ['name', 'outcome'],
    buckets: [0.01, 0.1, 1, 10, 60, 600],
    registers,
  });
  new Gauge({
    name: 'stepwell_database_connections',
    help: 'Active and idle connections of a pool, and the callers that wait for one.',
    labelNames: ['pool', 'state'],
    registers,
    collect() {
      for (const [pool, { totalCount, idleCount, waitingCount }] of Object.entries(pools)) {
        this.set({ pool, state: 'active' }, totalCount - idleCount);
        this.set({ pool, state: 'idle' }, idleCount);
        this.set({ pool, state: 'waiting' }, waitingCount);
      }
    },
  });

  return {
    registry,
    requestDuration,
    async measureJob(name, runJob) {
      const stopTimer = jobDuration.startTimer({ name });
      try {
        await runJob();
        stopTimer({ outcome: 'success' });
      } catch (error) {
        stopTimer({ outcome: 'failure' });
        throw error;
      }
    },
  };
}
