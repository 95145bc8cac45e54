/** A stand-in for the push sender. It records each push and prints one line. */
import type { PushSender } from '../src/integrations/types.js';
import type { PushToken } from '../src/schemas/notifications.js';

export interface FakePush {
  pushSender: PushSender;
  pushes: {
    memberId: string;
    title: string;
    body: string;
    taskId: string | null;
    devices: PushToken[];
  }[];
}

export function createFakePush(printLine: (line: string) => void): FakePush {
  const pushes: FakePush['pushes'] = [];
  return {
    pushes,
    pushSender: {
      send(memberId, title, body, taskId, devices) {
        pushes.push({ memberId, title, body, taskId, devices });
        printLine(`Push to ${memberId}: ${JSON.stringify({ title, body, taskId, devices })}`);
        return Promise.resolve();
      },
    },
  };
}
