/** Socket.IO room names, and the `EventPublisher` that emits to them. */
import type { Server } from 'socket.io';

import type { EventPublisher } from '../services/eventPublisher.js';

export function getMemberRoom(memberId: string): string {
  return `member:${memberId}`;
}

export function getTaskRoom(taskId: string): string {
  return `task:${taskId}`;
}

export function createEventPublisher(io: Server): EventPublisher {
  return {
    publish({ memberIds, taskId }, name, payload) {
      const rooms = memberIds.map(getMemberRoom);
      if (taskId) rooms.push(getTaskRoom(taskId));
      // Socket.IO treats an empty room list as a broadcast to every socket.
      if (rooms.length > 0) io.to(rooms).emit<string>(name, payload);
    },
  };
}
