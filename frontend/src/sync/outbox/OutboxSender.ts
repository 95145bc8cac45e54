/** Schedules delivery: in order within a task, several tasks at once, with backoff per task. */
import { ApiError } from '../../services/ApiError';
import type { ConnectionMonitor } from '../../services/ConnectionMonitor';
import { findNextOperation } from './holdRules';
import type { OutboxOperation } from './operation';
import type { Outbox } from './Outbox';

interface SenderDependencies {
  outbox: Outbox;
  connection: ConnectionMonitor;
  /** Removes the operation or marks it failed. Rejects when it must be retried. */
  deliverOperation: (operation: OutboxOperation) => Promise<void>;
  reportError: (error: unknown) => void;
}

const MAX_CONCURRENT_TASKS = 3;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

function calculateRetryDelayMs(failureCount: number, error: unknown): number {
  if (error instanceof ApiError && error.retryAfterSeconds) return error.retryAfterSeconds * 1000;
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  // Jitter spreads the retries of many phones after a server outage.
  return delayMs * (0.5 + Math.random() / 2);
}

export class OutboxSender {
  private isStopped = false;
  private readonly deliveries = new Map<string, Promise<void>>();
  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly dependencies: SenderDependencies) {
    dependencies.outbox.subscribe(() => {
      this.startDeliveries();
    });
  }

  /** Skips every backoff. */
  sendAll(): void {
    this.clearRetryTimers();
    this.startDeliveries();
  }

  /** Resolves when each task is sent, held or waiting for a retry. */
  async waitUntilIdle(): Promise<void> {
    while (this.deliveries.size > 0) await Promise.all(this.deliveries.values());
  }

  /** Resolves when the task has no request in progress. */
  async waitForTask(taskId: string): Promise<void> {
    await this.deliveries.get(taskId);
  }

  /** Resolves when the deliveries in progress have ended. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.clearRetryTimers();
    await Promise.all(this.deliveries.values());
  }

  private startDeliveries(): void {
    const { outbox, connection } = this.dependencies;
    if (this.isStopped || !connection.hasNetwork()) return;

    for (const taskId of outbox.getSnapshot().keys()) {
      if (this.deliveries.size >= MAX_CONCURRENT_TASKS) return;
      const isIdle = !this.deliveries.has(taskId) && !this.retryTimers.has(taskId);
      if (isIdle && findNextOperation(outbox.getTaskOperations(taskId))) this.startDelivery(taskId);
    }
  }

  private startDelivery(taskId: string): void {
    const delivery = this.deliverTaskOperations(taskId)
      .catch((error: unknown) => {
        this.dependencies.reportError(error);
        this.scheduleRetry(taskId, error);
      })
      .finally(() => {
        this.deliveries.delete(taskId);
        this.startDeliveries();
      });
    this.deliveries.set(taskId, delivery);
  }

  private async deliverTaskOperations(taskId: string): Promise<void> {
    const { outbox, deliverOperation } = this.dependencies;
    while (!this.isStopped) {
      const operation = findNextOperation(outbox.getTaskOperations(taskId));
      if (!operation) return;
      await deliverOperation(operation);
      this.failureCounts.delete(taskId);
    }
  }

  private scheduleRetry(taskId: string, error: unknown): void {
    if (this.isStopped) return;
    const failureCount = (this.failureCounts.get(taskId) ?? 0) + 1;
    this.failureCounts.set(taskId, failureCount);
    const retryDelivery = (): void => {
      this.retryTimers.delete(taskId);
      this.startDeliveries();
    };
    const retryDelayMs = calculateRetryDelayMs(failureCount, error);
    this.retryTimers.set(taskId, setTimeout(retryDelivery, retryDelayMs));
  }

  private clearRetryTimers(): void {
    for (const timer of this.retryTimers.values()) clearTimeout(timer);
    this.retryTimers.clear();
  }
}
