/** Sends socket commands to the other server processes through the Socket.IO Postgres adapter. */
import type { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';

import { createPool } from '../db/database.js';
import type { SocketCommand, SocketServer } from './socketTypes.js';

export interface ProcessRelay {
  /** Until it resolves, commands are missed, and closing the adapter leaks its connection. */
  listening: Promise<void>;
  send(command: SocketCommand): void;
  /** Call after the Socket.IO server has closed. Sends the remaining commands first. */
  stop(): Promise<void>;
}

const BATCH_INTERVAL_MS = 20;
const MAX_NOTIFY_PAYLOAD_BYTES = 7900;

/** One connection listens and one publishes, so that requests never delay either. */
function createAdapterPool(connectionString: string, onError: (error: Error) => void): pg.Pool {
  const pool = createPool({ connectionString, max: 2 }, onError);
  // The adapter replaces a dropped listener without releasing it, which would exhaust the pool.
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
  return pool;
}

/**
 * If its connection drops during LISTEN, the adapter reconnects twice, and the second listener would
 * take the publisher's connection. The surplus `connect` call therefore stays pending.
 */
function limitToOneListener(pool: pg.Pool): pg.Pool {
  let hasListener = false;
  async function connectListener(): Promise<pg.PoolClient> {
    if (hasListener) return new Promise(() => undefined);
    hasListener = true;
    try {
      return (await pool.connect()).once('end', () => (hasListener = false));
    } catch (error) {
      hasListener = false;
      throw error;
    }
  }
  // The adapter calls only these two methods, so the new pool opens no connection of its own.
  return Object.assign(new pg.Pool(), { connect: connectListener, query: pool.query.bind(pool) });
}

/** Calls `onListening` after the adapter's first LISTEN, and after each reconnection. */
function observeListener(pool: pg.Pool, onListening: (isReconnection: boolean) => void): void {
  let hasListened = false;
  pool.on('connect', (client: EventEmitter) =>
    client.on('newListener', (eventName) => {
      if (eventName !== 'notification') return;
      client.once('drain', () => {
        onListening(hasListened);
        hasListened = true;
      });
    }),
  );
}

export function startProcessRelay(
  io: SocketServer,
  databaseUrl: string,
  logger: Logger,
): ProcessRelay {
  const errorHandler = (error: Error): void => {
    logger.warn(`Socket.IO adapter failed: ${error.message}`);
  };
  const pool = createAdapterPool(databaseUrl, errorHandler);
  const listening = new Promise<void>((resolve) => {
    observeListener(pool, (isReconnection) => {
      resolve();
      // Commands sent while the listener was disconnected are lost. A client whose transport
      // closes reconnects, is authenticated again and refetches.
      if (isReconnection) for (const socket of io.sockets.sockets.values()) socket.conn.close();
    });
  });
  io.adapter(
    createAdapter(limitToOneListener(pool), {
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
      errorHandler,
    }),
  );

  const queuedCommands: SocketCommand[] = [];
  let isSending = false;

  // The first command goes out at once. Under load, one NOTIFY carries the commands of many writes.
  async function sendQueuedCommands(): Promise<void> {
    isSending = true;
    while (queuedCommands.length > 0) {
      io.serverSideEmit('commands', queuedCommands.splice(0));
      await sleep(BATCH_INTERVAL_MS);
    }
    isSending = false;
  }

  return {
    listening,
    send(command) {
      queuedCommands.push(command);
      if (!isSending) void sendQueuedCommands();
    },
    async stop() {
      while (isSending || pool.waitingCount > 0) await sleep(BATCH_INTERVAL_MS);
      await pool.end();
    },
  };
}
