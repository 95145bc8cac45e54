/** The Socket.IO server, and the `EventPublisher` that emits through it. */
import type { Server as HttpServer } from 'node:http';

import { Server } from 'socket.io';

import type { Dependencies } from '../services/context.js';
import type { EventPublisher } from '../services/eventPublisher.js';
import { applyCommand } from './commands.js';
import { acceptConnections } from './connections.js';
import { startProcessRelay } from './processRelay.js';
import { getSessionRoom } from './rooms.js';
import type { SocketCommand, SocketServer } from './socketTypes.js';

export interface RealtimeServer {
  eventPublisher: EventPublisher;
  attach(httpServer: HttpServer): Promise<void>;
  /** Also closes the attached HTTP server, and waits for its requests in flight. */
  stop(): Promise<void>;
}

// A client sends only its token and task ids.
const MAX_MESSAGE_BYTES = 10_000;

export function createRealtimeServer(
  baseDependencies: Omit<Dependencies, 'eventPublisher'>,
): RealtimeServer {
  const { config, logger } = baseDependencies;
  const io: SocketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    cors: config.CORS_ORIGINS && { origin: config.CORS_ORIGINS },
  });
  const relay = startProcessRelay(io, config.DATABASE_URL, logger);

  const eventPublisher: EventPublisher = {
    publish(audience, name, payload) {
      broadcastCommand({ kind: 'emit', audience, name, payload });
    },
    disconnectSessions(sessionIds) {
      broadcastCommand({ kind: 'disconnect', rooms: sessionIds.map(getSessionRoom) });
    },
  };
  const dependencies = { ...baseDependencies, eventPublisher };

  function broadcastCommand(command: SocketCommand): void {
    applyCommand(io, dependencies, command);
    relay.send(command);
  }

  acceptConnections(io, dependencies);
  io.on('commands', (commands) => {
    for (const command of commands) applyCommand(io, dependencies, command);
  });

  return {
    eventPublisher,
    async attach(httpServer) {
      await relay.listening;
      io.attach(httpServer);
    },
    async stop() {
      await io.close();
      await relay.stop();
    },
  };
}
