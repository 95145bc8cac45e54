/** Stand-ins for the external senders. Each records what it was given and prints one line. */
import type { Integrations } from '../src/integrations/types.js';
import { createFakePush, type FakePush } from './fakePushSender.js';

export interface FakeIntegrations extends Integrations, Pick<FakePush, 'pushes'> {
  smsMessages: { phone: string; text: string }[];
  emailLinks: { to: string; link: string }[];
}

export function createFakeIntegrations(printLine: (line: string) => void): FakeIntegrations {
  const smsMessages: FakeIntegrations['smsMessages'] = [];
  const emailLinks: FakeIntegrations['emailLinks'] = [];
  return {
    ...createFakePush(printLine),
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
