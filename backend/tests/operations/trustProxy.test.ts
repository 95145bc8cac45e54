/** The client address that the sign-in rate limit counts. */
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { environmentSchema } from '../../src/config.js';
import { startServer } from '../../src/startServer.js';
import { startTestServer } from '../support/testServer.js';

const { dependencies, db } = await startTestServer();

it.each([
  [undefined, '127.0.0.1'],
  ['10.0.0.0/8', '127.0.0.1'],
  ['1', '203.0.113.7'],
  ['loopback, 10.0.0.0/8', '203.0.113.7'],
  ['2', '198.51.100.1'],
])('with TRUST_PROXY=%s counts the address %s', async (setting, expectedAddress) => {
  const TRUST_PROXY = environmentSchema.shape.TRUST_PROXY.parse(setting);
  const server = await startServer({ ...dependencies.config, TRUST_PROXY }, {});
  onTestFinished(() => server.stop());

  await supertest(`http://127.0.0.1:${server.port}`)
    .post('/auth/phone/start')
    .set('X-Forwarded-For', '198.51.100.1, 203.0.113.7');

  expect(await db.deleteFrom('rateLimits').returning('key').execute()).toEqual([
    { key: expect.stringContaining(expectedAddress) },
  ]);
});
