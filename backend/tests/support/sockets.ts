/** Connects a real Socket.IO client that records the events it receives. */
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Rejects with the error code if the server refuses the handshake. */
export async function connectTestSocket(url: string, token: string) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => {
    socket.disconnect();
  });
  const events: { name: string; taskId: string | null }[] = [];
  socket.onAny((name: string, payload: { taskId: string | null }) =>
    events.push({ name, ...payload }),
  );
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return { socket, events };
}
