/** Applies a command to the sockets of this process. */
import type { Dependencies } from '../services/context.js';
import { canSocketSeeTask } from './connections.js';
import { getMemberRoom, getTaskRoom } from './rooms.js';
import type { EmitCommand, MemberSocket, SocketCommand, SocketServer } from './socketTypes.js';

function getLocalSockets(io: SocketServer, room: string): MemberSocket[] {
  const socketIds = io.sockets.adapter.rooms.get(room) ?? [];
  return [...socketIds].flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
}

function emitEvent(io: SocketServer, dependencies: Dependencies, command: EmitCommand): void {
  const { audience, name, payload } = command;
  const { memberIds, task } = audience;
  const memberRooms = memberIds
    .map(getMemberRoom)
    .filter((room) => io.sockets.adapter.rooms.has(room));
  // Socket.IO treats an empty room list as a broadcast to every socket.
  if (memberRooms.length > 0) io.local.to(memberRooms).emit(name, payload);
  if (!task) return;

  const room = getTaskRoom(task.workspaceId, task.id);
  // Access to a private task can end at any time, so it is checked for each event.
  const emitToViewer = async (socket: MemberSocket): Promise<void> => {
    const isAllowed = !task.isPrivate || (await canSocketSeeTask(dependencies, socket, task.id));
    if (isAllowed) socket.emit(name, payload);
    else await socket.leave(room);
  };
  for (const socket of getLocalSockets(io, room)) {
    if (!memberIds.includes(socket.data.memberId)) void emitToViewer(socket);
  }
}

export function applyCommand(
  io: SocketServer,
  dependencies: Dependencies,
  command: SocketCommand,
): void {
  if (command.kind === 'emit') emitEvent(io, dependencies, command);
  else if (command.rooms.length > 0) io.local.in(command.rooms).disconnectSockets(true);
}
