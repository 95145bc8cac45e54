/** The messages that the Socket.IO server exchanges with apps and with other server processes. */
import type { Server, Socket } from 'socket.io';

import type { Audience, RealtimeEvents } from '../services/eventPublisher.js';

export interface EmitCommand {
  kind: 'emit';
  audience: Audience;
  name: keyof RealtimeEvents;
  payload: RealtimeEvents[keyof RealtimeEvents];
}

/** An instruction that each process applies to its own sockets. */
export type SocketCommand = EmitCommand | { kind: 'disconnect'; rooms: string[] };

type ClientEvents = Record<
  'task:join' | 'task:leave',
  (taskId: unknown, acknowledge?: (result: { isJoined: boolean }) => void) => void
>;
type ServerEvents = Record<EmitCommand['name'], (payload: EmitCommand['payload']) => void>;

interface ProcessEvents {
  commands: (commands: SocketCommand[]) => void;
}

interface SocketData {
  token: string;
  sessionId: string;
  workspaceId: string;
  memberId: string;
}

export type SocketServer = Server<ClientEvents, ServerEvents, ProcessEvents, SocketData>;
export type MemberSocket = Socket<ClientEvents, ServerEvents, ProcessEvents, SocketData>;
