/**
 * Runs the jobs whose queue is a column of the rows that they process. A write therefore inserts no
 * job. Every process polls; `skip locked` gives each row to one of them.
 */
import type { Dependencies } from '../services/context.js';
import { notifyChecklistChanges } from '../services/notifications/checklistNotifications.js';
import { deliverPushes } from '../services/notifications/deliverPushes.js';
import { startBackgroundLoop, type BackgroundLoop } from './backgroundLoop.js';

type PolledJob = (dependencies: Dependencies, signal: AbortSignal) => Promise<void>;

export const POLLED_JOBS: Record<string, PolledJob> = {
  deliver_pushes: deliverPushes,
  notify_checklist_changes: notifyChecklistChanges,
};
const POLL_INTERVAL_MS = 1000;

export function startQueuePoller(dependencies: Dependencies): BackgroundLoop {
  const { logger, metrics } = dependencies;
  const loops = Object.entries(POLLED_JOBS).map(([name, runJob]) =>
    startBackgroundLoop({ name: `job ${name}`, delayMs: POLL_INTERVAL_MS, logger }, (signal) =>
      metrics.measureJob(name, () => runJob(dependencies, signal)),
    ),
  );
  return {
    async stop() {
      await Promise.all(loops.map((loop) => loop.stop()));
    },
  };
}
