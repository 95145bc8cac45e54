/** The Socket.IO connection of a member, with a room for each task that is open on screen. */
import { io, type Socket } from 'socket.io-client';

interface TaskVersionEvent {
  taskId: string;
  version: number;
}

export interface ServerEvents {
  'task:updated': (event: TaskVersionEvent & { isDeleted?: true }) => void;
  'comment:created': (event: TaskVersionEvent) => void;
  'query:changed': (event: TaskVersionEvent) => void;
  'notification:new': () => void;
}

interface ClientEvents {
  'task:join': (taskId: string) => void;
  'task:leave': (taskId: string) => void;
}

/** How long a refetch waits for the socket on a network that drops WebSocket requests. */
const CONNECT_TIMEOUT_MS = 2000;

export class RealtimeClient {
  readonly socket: Socket<ServerEvents, ClientEvents>;
  private readonly subscriberCounts = new Map<string, number>();
  private readonly connectWaiters = new Set<() => void>();

  constructor(apiUrl: string, token: string) {
    // Socket.IO would read a path in `apiUrl` as a namespace.
    const { origin, pathname } = new URL(apiUrl);
    this.socket = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      auth: { token },
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: 30_000,
    });
    this.socket.on('connect', () => {
      for (const taskId of this.subscriberCounts.keys()) this.socket.emit('task:join', taskId);
      this.releaseConnectWaiters();
    });
    this.socket.on('connect_error', () => this.releaseConnectWaiters());
  }

  /** Skips the reconnection delay. Resolves on success, on failure or after `CONNECT_TIMEOUT_MS`. */
  connect(): Promise<void> {
    if (this.socket.connected) return Promise.resolve();
    return new Promise((resolve) => {
      const releaseWaiter = (): void => {
        clearTimeout(timer);
        this.connectWaiters.delete(releaseWaiter);
        resolve();
      };
      const timer = setTimeout(releaseWaiter, CONNECT_TIMEOUT_MS);
      this.connectWaiters.add(releaseWaiter);
      // Concurrent calls share one attempt.
      if (this.connectWaiters.size === 1) this.socket.disconnect().connect();
    });
  }

  disconnect(): void {
    this.socket.disconnect();
    this.releaseConnectWaiters();
  }

  /** Returns the function that leaves the room. */
  joinTaskRoom(taskId: string): () => void {
    this.changeSubscriberCount(taskId, 1);
    return () => this.changeSubscriberCount(taskId, -1);
  }

  private changeSubscriberCount(taskId: string, difference: 1 | -1): void {
    const previousCount = this.subscriberCounts.get(taskId) ?? 0;
    const count = previousCount + difference;
    if (count === 0) this.subscriberCounts.delete(taskId);
    else this.subscriberCounts.set(taskId, count);

    if (!this.socket.connected) return;
    if (previousCount === 0) this.socket.emit('task:join', taskId);
    if (count === 0) this.socket.emit('task:leave', taskId);
  }

  private releaseConnectWaiters(): void {
    for (const releaseWaiter of this.connectWaiters) releaseWaiter();
  }
}
