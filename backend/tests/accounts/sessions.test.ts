/** Bearer tokens: signature, expiry, sign-out and cleanup. */
import { millisecondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';

import { deleteExpiredCredentials } from '../../src/services/auth/deleteExpiredCredentials.js';
import { getOutcome } from '../support/requests.js';
import { signInByPhone } from '../support/signIn.js';
import { connectTestSocket } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

it('returns 401 for a missing, unsigned or wrongly signed token', async () => {
  const [sessionId] = (await signInByPhone(server)).token.split('.');
  const [, otherSignature] = (await signInByPhone(server)).token.split('.');

  for (const token of [undefined, sessionId, `${sessionId}.${otherSignature}`]) {
    expect(await getOutcome(server.createClient(token).get('/me'))).toBe('401 UNAUTHENTICATED');
  }
});

it('refuses workspace routes and sockets without a membership', async () => {
  const { api, token } = await signInByPhone(server);

  expect(await getOutcome(api.get('/tasks'))).toBe('403 MEMBERSHIP_REQUIRED');
  await expect(connectTestSocket(server.url, token)).rejects.toThrow('MEMBERSHIP_REQUIRED');
});

it('expires a session 90 days after its last use', async () => {
  const { api } = await signInByPhone(server);
  server.clock.advanceTime(90 * millisecondsInDay);
  await api.get('/me').expect(200);
  server.clock.advanceTime(90 * millisecondsInDay);
  await api.get('/me').expect(200);

  server.clock.advanceTime(90 * millisecondsInDay + 1);

  expect(await getOutcome(api.get('/me'))).toBe('401 UNAUTHENTICATED');
});

it('revokes only the session that signs out', async () => {
  const first = await signInByPhone(server);
  const second = await signInByPhone(server, first.account.phone);

  await first.api.post('/auth/logout').expect(204);

  expect(await getOutcome(first.api.get('/me'))).toBe('401 UNAUTHENTICATED');
  expect(await getOutcome(second.api.get('/me'))).toBe('200');
});

it("closes the session's socket at sign-out", async () => {
  const { employee } = await createTestWorkspace(server);
  const { socket } = await connectTestSocket(server.url, employee.token);

  await employee.api.post('/auth/logout').expect(204);

  await expect.poll(() => socket.connected).toBe(false);
});

it('deletes only expired sessions in the cleanup job', async () => {
  const { account } = await signInByPhone(server);
  server.clock.advanceTime(91 * millisecondsInDay);
  const { token } = await signInByPhone(server, account.phone);

  await deleteExpiredCredentials(server.dependencies);

  const sessions = server.db.selectFrom('sessions').select('id');
  expect(await sessions.where('accountId', '=', account.id).execute()).toEqual([
    { id: token.split('.')[0] },
  ]);
});
