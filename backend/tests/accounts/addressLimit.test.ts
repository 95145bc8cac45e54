/** The limit on sign-in requests per client address. */
import { beforeAll, expect, it } from 'vitest';

import { getOutcome } from '../support/requests.js';
import { generatePhone } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const defaultServer = await startTestServer();
const server = await startTestServer({ environment: { HOURLY_SIGN_IN_REQUESTS_PER_IP: '2' } });
const client = server.createClient();

beforeAll(async () => {
  await client.post('/auth/phone/start').send({ phone: generatePhone() }).expect(200);
  await client.post('/auth/phone/start').send({ phone: generatePhone() }).expect(200);
});

it.each([
  '/auth/phone/start',
  '/auth/phone/verify',
  '/auth/email/start',
  '/auth/email/verify',
  '/auth/email/login',
  '/auth/google',
  '/me/email/start',
  '/workspaces/join',
])('refuses POST %s past the limit', async (path) => {
  const request = client.post(path).send({}).expect('Retry-After', /^\d+$/);

  expect(await getOutcome(request)).toBe('429 RATE_LIMITED');
});

it('ignores X-Forwarded-For by default', async () => {
  const request = client.post('/auth/phone/start').set('X-Forwarded-For', '192.0.2.1');

  expect(await getOutcome(request.send({ phone: generatePhone() }))).toBe('429 RATE_LIMITED');
});

it('serves signed-in members past the limit', async () => {
  const { employee } = await createTestWorkspace(server);

  expect(await getOutcome(employee.api.get('/tasks'))).toBe('200');
});

it('lets 200 people sign in from one address by default', async () => {
  const defaultClient = defaultServer.createClient();
  await Promise.all(
    Array.from({ length: 200 }, () =>
      defaultClient.post('/auth/phone/start').send({ phone: generatePhone() }),
    ),
  );
  const responses = await Promise.all(
    defaultServer.fakes.smsMessages.map(({ phone, text }) =>
      defaultClient.post('/auth/phone/verify').send({ phone, code: text.slice(-6) }),
    ),
  );

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(200);
});
