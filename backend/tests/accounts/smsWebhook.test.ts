/** The production SMS sender, against a webhook receiver on loopback. */
import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';

import { beforeEach, expect, it } from 'vitest';

import { startLoopbackServer } from '../support/loopbackServer.js';
import { getOutcome } from '../support/requests.js';
import { generatePhone } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

const WEBHOOK_SECRET = 'test-only-webhook-secret-test-only';

let lastRequest: { headers: IncomingHttpHeaders; body: string };
let receiverResponse: number | 'reset';
const receiverUrl = await startLoopbackServer((request, response) => {
  void text(request).then((body) => {
    lastRequest = { headers: request.headers, body };
    if (request.url === '/moved') response.end();
    else if (receiverResponse === 'reset') response.destroy();
    else response.writeHead(receiverResponse, { Location: '/moved' }).end();
  });
});
const server = await startTestServer({
  hasProductionIntegrations: true,
  environment: { SMS_WEBHOOK_URL: receiverUrl, WEBHOOK_SECRET, LOG_LEVEL: 'silent' },
});
const client = server.createClient();

beforeEach(() => {
  receiverResponse = 204;
});

function sendCode(phone: string) {
  return getOutcome(client.post('/auth/phone/start').send({ phone }));
}

function verifyReceivedCode({ body }: typeof lastRequest) {
  const message = JSON.parse(body);
  const input = { phone: message.phone, code: message.text.slice(-6) };
  return getOutcome(client.post('/auth/phone/verify').send(input));
}

it('lists only the phone method, and refuses email links', async () => {
  await client.get('/auth/methods').expect(200, { phone: true, email: false, google: false });
  const request = client.post('/auth/email/start').send({ email: 'sam@example.com' });

  expect(await getOutcome(request)).toBe('404 SIGN_IN_METHOD_DISABLED');
});

it('posts the number and a code that signs in', async () => {
  const phone = generatePhone();
  await sendCode(phone);

  expect(JSON.parse(lastRequest.body)).toEqual({
    phone,
    text: expect.stringMatching(/^Your Stepwell code is \d{6}$/),
  });
  expect(await verifyReceivedCode(lastRequest)).toBe('200');
});

it('signs the timestamp and body with WEBHOOK_SECRET', async () => {
  await sendCode(generatePhone());
  const { headers, body } = lastRequest;
  const signedText = `${String(headers['stepwell-timestamp'])}.${body}`;
  const expectedSignature = createHmac('sha256', WEBHOOK_SECRET).update(signedText).digest('hex');

  expect(headers['stepwell-signature']).toBe(`sha256=${expectedSignature}`);
});

it.each([307, 401, 500, 'reset'] as const)(
  'returns 503 when the receiver answers %s',
  async (failure) => {
    receiverResponse = failure;

    expect(await sendCode(generatePhone())).toBe('503 SENDER_UNAVAILABLE');
  },
);

it('keeps the previous code valid after a failed send', async () => {
  const phone = generatePhone();
  await sendCode(phone);
  const deliveredRequest = lastRequest;
  receiverResponse = 500;
  await sendCode(phone);

  expect(await verifyReceivedCode(deliveredRequest)).toBe('200');
});

it('does not count failed sends towards the hourly limit', async () => {
  const phone = generatePhone();
  receiverResponse = 500;
  for (let index = 0; index < 5; index += 1) await sendCode(phone);
  receiverResponse = 204;

  expect(await sendCode(phone)).toBe('200');
});
