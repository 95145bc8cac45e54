/** Repeats background work until the process stops it. */
import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

export interface BackgroundLoop {
  /** Aborts the signal, and waits for the iteration in flight. */
  stop(): Promise<void>;
}

/** A failed iteration is logged, and the next one starts after the same `delayMs`. */
export function startBackgroundLoop(
  { name, delayMs, logger }: { name: string; delayMs: number; logger: Logger },
  runIteration: (signal: AbortSignal) => Promise<void>,
): BackgroundLoop {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      try {
        await runIteration(signal);
      } catch (error) {
        logger.error({ err: error }, `${name} failed`);
      }
      // An abort rejects the timer.
      await sleep(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = runUntilAborted();
  return {
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
