/** Authenticates each socket and handles its requests to join and leave task rooms. */
import { ApiError } from '../errors.js';
import { idSchema } from '../schemas/common.js';
import { authenticateMember } from '../services/auth/sessions.js';
import type { Dependencies } from '../services/context.js';
import { canSeeTask } from '../services/tasks/taskVisibility.js';
import { getMemberRoom, getSessionRoom, getTaskRoom } from './rooms.js';
import type { MemberSocket, SocketServer } from './socketTypes.js';

/** A client whose transport closes reconnects by itself, joins its rooms again and refetches. */
function handleFailedCheck({ logger }: Dependencies, socket: MemberSocket, error: unknown): void {
  logger.warn({ err: error }, 'socket access check failed');
  socket.conn.close();
}

/** Reads the membership again, because the app role may have changed since the handshake. */
export async function canSocketSeeTask(
  dependencies: Dependencies,
  socket: MemberSocket,
  taskId: string,
): Promise<boolean> {
  try {
    const { db, caller } = await authenticateMember(dependencies, socket.data.token);
    return await canSeeTask(db, caller, taskId);
  } catch (error) {
    if (!(error instanceof ApiError)) handleFailedCheck(dependencies, socket, error);
    return false;
  }
}

async function authenticateSocket(dependencies: Dependencies, socket: MemberSocket): Promise<void> {
  const { auth } = socket.handshake;
  const token = typeof auth.token === 'string' ? auth.token : '';
  const { session, caller } = await authenticateMember(dependencies, token);
  socket.data = {
    token,
    sessionId: session.id,
    workspaceId: caller.workspaceId,
    memberId: caller.id,
  };
}

/** Returns whether the socket is in the task's room afterwards. */
async function setTaskRoom(
  dependencies: Dependencies,
  socket: MemberSocket,
  request: { taskId: unknown; isJoin: boolean },
): Promise<boolean> {
  const taskId = idSchema.safeParse(request.taskId).data;
  if (!taskId) return false;
  const room = getTaskRoom(socket.data.workspaceId, taskId);
  const isJoined = request.isJoin && (await canSocketSeeTask(dependencies, socket, taskId));
  await (isJoined ? socket.join(room) : socket.leave(room));
  return isJoined;
}

function handleConnection(dependencies: Dependencies, socket: MemberSocket): void {
  void socket.join([getMemberRoom(socket.data.memberId), getSessionRoom(socket.data.sessionId)]);
  // A removal or sign-out that committed during the handshake found this socket in no room.
  authenticateSocket(dependencies, socket).catch((error: unknown) => {
    if (error instanceof ApiError) socket.disconnect(true);
    else handleFailedCheck(dependencies, socket, error);
  });

  // Requests run in order, so that a leave cannot overtake the access check of a join.
  let lastRequest = Promise.resolve();
  for (const name of ['task:join', 'task:leave'] as const) {
    socket.on(name, (taskId, acknowledge) => {
      lastRequest = lastRequest.then(async () => {
        const request = { taskId, isJoin: name === 'task:join' };
        const isJoined = await setTaskRoom(dependencies, socket, request);
        if (typeof acknowledge === 'function') acknowledge({ isJoined });
      });
    });
  }
}

/** A refused handshake gives the client a `connect_error` whose message is the API error code. */
export function acceptConnections(io: SocketServer, dependencies: Dependencies): void {
  io.use((socket, next) => {
    authenticateSocket(dependencies, socket).then(
      () => {
        next();
      },
      (error: unknown) => {
        if (error instanceof ApiError) next(new Error(error.code));
        else handleFailedCheck(dependencies, socket, error);
      },
    );
  });
  io.on('connection', (socket) => {
    handleConnection(dependencies, socket);
  });
}
