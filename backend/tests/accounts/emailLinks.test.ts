/** Email links, sent by the production sender to an SMTP server on loopback. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';

import { getOutcome } from '../support/requests.js';
import { generateEmail, openSession } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

const messagesByRecipient = new Map<string, string>();
const refusedRecipients = new Set<string>();
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    callback(password === 'p@ss' ? null : new Error('password is wrong'), { user: username });
  },
  onRcptTo({ address }, _session, callback) {
    callback(refusedRecipients.has(address) ? new Error('mailbox is unavailable') : null);
  },
  onData(stream, { envelope }, callback) {
    void text(stream).then((message) => {
      for (const { address } of envelope.rcptTo) messagesByRecipient.set(address, message);
      callback();
    });
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => {
  smtpServer.close();
});

const server = await startTestServer({
  hasProductionIntegrations: true,
  environment: {
    SMTP_URL: `smtp://stepwell:p%40ss@127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    EMAIL_FROM: 'Stepwell <sign-in@stepwell.example>',
    LOG_LEVEL: 'silent',
  },
});
const client = server.createClient();

function sendLink(email: string, action?: string) {
  return client.post('/auth/email/start').send({ email, action });
}

async function receiveLink(email = generateEmail(), action?: string) {
  await sendLink(email, action).expect(204);
  const encodedMessage = messagesByRecipient.get(email.trim().toLowerCase()) ?? '';
  // The message is ASCII, so quoted-printable changes only its long lines and equals signs.
  const message = encodedMessage.replaceAll('=\r\n', '').replaceAll('=3D', '=');
  const link = new URL(/https:\S+/.exec(message)?.[0] ?? '');
  const token = link.searchParams.get('token');
  const verifyLink = () => client.post('/auth/email/verify').send({ token });
  return { message, link, token, verifyLink };
}

it('lists only the email method, and refuses the others', async () => {
  await client.get('/auth/methods').expect(200, { phone: false, email: true, google: false });

  for (const path of ['/auth/phone/start', '/auth/google']) {
    const request = client.post(path).send({ phone: '+12025550100', idToken: 'token' });
    expect(await getOutcome(request)).toBe('404 SIGN_IN_METHOD_DISABLED');
  }
});

it('sends a link to PUBLIC_URL from EMAIL_FROM, as text and HTML', async () => {
  const { message, link } = await receiveLink();

  expect(link.origin).toBe('https://stepwell.example');
  expect(message).toContain('From: Stepwell <sign-in@stepwell.example>');
  expect(message).toContain('Subject: Sign in to Stepwell');
  expect(message).toContain(`href="${link.href}"`);
});

it('signs every spelling of an address in to one account', async () => {
  const first = await receiveLink("o'neil+depot@example.com");
  const second = await receiveLink(" O'Neil+Depot@Example.COM ");
  const { account } = await openSession(server, first.verifyLink());

  expect(account.email).toBe("o'neil+depot@example.com");
  expect((await openSession(server, second.verifyLink())).account).toEqual(account);
});

it('keeps a link valid after a mail scanner has fetched it', async () => {
  const { link, token, verifyLink } = await receiveLink(generateEmail(), 'reset-password');
  await client.head(link.pathname + link.search).expect(200);
  const page = await client.get(link.pathname + link.search).expect('Cache-Control', 'no-store');

  expect(page.text).toContain(`stepwell://email-link?action=reset-password&token=${token}`);
  expect(await getOutcome(verifyLink())).toBe('200');
});

it('refuses to render a token that contains markup', async () => {
  const request = client.get('/auth/email/link').query({ token: '"><b>' });

  expect(await getOutcome(request)).toBe('422 VALIDATION_FAILED');
});

it('accepts one of two uses of a link', async () => {
  const { verifyLink } = await receiveLink();
  const outcomes = await Promise.all([verifyLink(), verifyLink()].map(getOutcome));

  expect(outcomes.sort()).toEqual(['200', '422 INVALID_LINK']);
});

it.each([
  [15 * 60_000 - 1, '200'],
  [15 * 60_000, '422 INVALID_LINK'],
])('answers a link that is %i ms old with %s', async (elapsedMs, expectedOutcome) => {
  const { verifyLink } = await receiveLink();
  server.clock.advanceTime(elapsedMs);

  expect(await getOutcome(verifyLink())).toBe(expectedOutcome);
});

it('sends at most 5 links an hour to one address', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: 5 }, () => sendLink(email).expect(204)));

  expect(await getOutcome(sendLink(email.toUpperCase()))).toBe('429 SEND_LIMIT_REACHED');
});

it('returns 503 when the SMTP server refuses the message', async () => {
  const email = generateEmail();
  refusedRecipients.add(email);

  expect(await getOutcome(sendLink(email))).toBe('503 SENDER_UNAVAILABLE');
});
