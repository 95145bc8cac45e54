/** Fakes of the external senders. Each records what it was given and prints one line. */
import type { Integrations } from '../src/integrations/types.js';
import type { PushToken } from '../src/schemas/notifications.js';

export interface FakeIntegrations extends Integrations {
  pushes: {
    memberId: string;
    title: string;
    body: string;
    taskId: string | null;
    devices: PushToken[];
  }[];
  smsMessages: { phone: string; text: string }[];
  emailLinks: { to: string; link: string }[];
}

export function createFakeIntegrations(printLine: (line: string) => void): FakeIntegrations {
  const smsMessages: FakeIntegrations['smsMessages'] = [];
  const emailLinks: FakeIntegrations['emailLinks'] = [];
  const pushes: FakeIntegrations['pushes'] = [];
  return {
    pushes,
    pushSender: {
      send(memberId, title, body, taskId, devices) {
        pushes.push({ memberId, title, body, taskId, devices });
        printLine(`Push to ${memberId}: ${JSON.stringify({ title, body, taskId, devices })}`);
        return Promise.resolve();
      },
    },
    emailLinks,
    emailSender: {
      send({ to, text }) {
        const link = /https?:\S+/.exec(text)?.[0] ?? text;
        emailLinks.push({ to, link });
        printLine(`Email to ${to}: ${link}`);
        return Promise.resolve();
      },
    },
    smsMessages,
    smsSender: {
      send(phone, text) {
        smsMessages.push({ phone, text });
        printLine(`SMS to ${phone}: ${text}`);
        return Promise.resolve();
      },
    },
  };
}
