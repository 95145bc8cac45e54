/**
 * Runs the jobs whose queue is a column of the rows that they process. A write therefore inserts no
 * job. Every process polls; `skip locked` gives each row to one of them.
 */
import { setTimeout as sleep } from 'node:timers/promises';

import type { Dependencies } from '../services/context.js';
import { notifyChecklistChanges } from '../services/notifications/checklistNotifications.js';
import { deliverPushes } from '../services/notifications/deliverPushes.js';

type PolledJob = (dependencies: Dependencies, signal: AbortSignal) => Promise<void>;

export const POLLED_JOBS: Record<string, PolledJob> = {
  deliver_pushes: deliverPushes,
  notify_checklist_changes: notifyChecklistChanges,
};
const POLL_INTERVAL_MS = 1000;

async function pollJob(
  dependencies: Dependencies,
  [name, runJob]: [string, PolledJob],
  signal: AbortSignal,
): Promise<void> {
  const { logger, metrics } = dependencies;
  while (!signal.aborted) {
    await metrics
      .measureJob(name, () => runJob(dependencies, signal))
      .catch((error: unknown) => {
        logger.error({ err: error }, `job ${name} failed`);
      });
    // An abort rejects the timer.
    await sleep(POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}

export function startQueuePoller(dependencies: Dependencies): { stop(): Promise<void> } {
  const controller = new AbortController();
  const loops = Object.entries(POLLED_JOBS).map((job) =>
    pollJob(dependencies, job, controller.signal),
  );
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
