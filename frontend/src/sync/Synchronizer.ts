/** Sends the outbox and then refetches: at start, on reconnect and on return to the foreground. */
import type { AppStateAdapter } from '../device/lifecycle';
import type { ConnectionMonitor } from '../services/ConnectionMonitor';
import type { RealtimeClient } from '../services/RealtimeClient';
import type { OutboxSender } from './outbox/OutboxSender';

interface SynchronizerDependencies {
  appState: AppStateAdapter;
  connection: ConnectionMonitor;
  realtime: RealtimeClient;
  sender: OutboxSender;
  refetchAll: () => Promise<void>;
  reportError: (error: unknown) => void;
}

const RETRY_DELAY_MS = 15_000;

export class Synchronizer {
  private isStopped = false;
  private isRequested = false;
  private isRunning = false;
  private currentRun = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: SynchronizerDependencies) {}

  /** Returns the function that stops it. */
  start(): () => void {
    const { appState, connection, realtime } = this.dependencies;
    let hadNetwork = connection.hasNetwork();
    const unsubscribeFromConnection = connection.subscribe(() => {
      const hasNetwork = connection.hasNetwork();
      if (!hasNetwork) realtime.disconnect();
      else if (!hadNetwork) void this.synchronize();
      else if (!connection.isOnline()) this.scheduleRetry();
      hadNetwork = hasNetwork;
    });
    const unsubscribeFromAppState = appState.subscribe((isActive) => {
      if (isActive) void this.synchronize();
    });
    realtime.socket.on('connect', () => void this.synchronize());
    realtime.socket.on('connect_error', () => {
      // Socket.IO does not retry a handshake that the server refused.
      if (!realtime.socket.active) this.scheduleRetry();
    });
    realtime.socket.on('disconnect', (reason) => {
      // The server closes the socket of a removed member; the next request reports the removal.
      if (reason === 'io server disconnect') void this.synchronize();
    });
    void this.synchronize();

    return () => {
      this.isStopped = true;
      clearTimeout(this.retryTimer);
      unsubscribeFromConnection();
      unsubscribeFromAppState();
      realtime.disconnect();
    };
  }

  /** Never rejects. Calls made before the refetch of the current run begins share that run. */
  readonly synchronize = (): Promise<void> => {
    const { realtime, sender } = this.dependencies;
    this.isRequested = true;
    // The current run may be past its own connection attempt.
    if (this.canRun()) void realtime.connect();
    sender.sendAll();
    if (!this.isRunning) this.currentRun = this.runWhileRequested();
    return this.currentRun;
  };

  private canRun(): boolean {
    return !this.isStopped && this.dependencies.connection.hasNetwork();
  }

  private async runWhileRequested(): Promise<void> {
    const { realtime, sender, refetchAll, reportError } = this.dependencies;
    this.isRunning = true;
    while (this.isRequested && this.canRun()) {
      clearTimeout(this.retryTimer);
      // Connect first, so that no change falls between the refetch and the first event.
      await realtime.connect();
      await sender.waitUntilIdle();
      this.isRequested = false;
      try {
        if (this.canRun()) await refetchAll();
      } catch (error) {
        reportError(error);
        this.scheduleRetry();
      }
    }
    this.isRunning = false;
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (!this.isStopped)
      this.retryTimer = setTimeout(() => void this.synchronize(), RETRY_DELAY_MS);
  }
}
