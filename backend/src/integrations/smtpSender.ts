/** Sends email through the operator's SMTP server. */
import { createTransport } from 'nodemailer';

import type { EmailSender } from './types.js';

const TIMEOUT_MS = 10_000;

export function createSmtpSender(smtpUrl: string, from: string): EmailSender {
  // Nodemailer takes a URL's options from its query. Its default timeouts are several minutes.
  const url = new URL(smtpUrl);
  for (const option of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async send(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
