/** Requests, sockets and jobs during and after a database outage. */
import { sql } from 'kysely';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';

import { setConnectionsAllowed, terminateConnections } from '../../dev/databases.js';
import { waitForBlockedStatement } from '../support/locks.js';
import { connectTestSocket } from '../support/sockets.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer({
  environment: { JOB_CONCURRENCY: '1', LOG_LEVEL: 'silent' },
});
const { employee } = await createTestWorkspace(server);
const { config, metrics } = server.dependencies;
const POLL_OPTIONS = { timeout: 30_000 };

async function runDuringOutage<Result>(execute: () => Promise<Result>): Promise<Result> {
  await setConnectionsAllowed(config.DATABASE_URL, false);
  await terminateConnections(config.DATABASE_URL);
  try {
    return await execute();
  } finally {
    await setConnectionsAllowed(config.DATABASE_URL, true);
  }
}

async function enqueueJob() {
  await sql`select graphile_worker.add_job('delete_expired_credentials')`.execute(server.db);
}

async function waitForJobOutcome(outcome: string) {
  await expect
    .poll(() => metrics.registry.metrics(), POLL_OPTIONS)
    .toContain(`{name="delete_expired_credentials",outcome="${outcome}"}`);
}

it('runs jobs again after an outage that interrupted one', async () => {
  const lockHolder = await server.dependencies.pool.connect();
  onTestFinished(() => {
    lockHolder.release(true);
  });
  await lockHolder.query('begin; lock table phone_codes');
  await enqueueJob();
  await waitForBlockedStatement(server.db);

  await runDuringOutage(() => waitForJobOutcome('failure'));

  await enqueueJob();
  await waitForJobOutcome('success');
});

it.each(['/tasks', '/ready'])('answers %s with 503 until the outage ends', async (path) => {
  const response = await runDuringOutage(() => employee.api.get(path).expect(503));

  expect(response.body.error.code).toBe('DATABASE_UNAVAILABLE');
  await expect.poll(async () => (await employee.api.get(path)).status, POLL_OPTIONS).toBe(200);
});

it('lets a socket whose handshake failed during the outage reconnect by itself', async () => {
  const socket = io(server.url, {
    auth: { token: employee.token },
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelay: 50,
  });
  onTestFinished(() => {
    socket.disconnect();
  });

  await runDuringOutage(() => new Promise((resolve) => socket.connect().io.once('close', resolve)));

  await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(true);
});

it('closes the transport of a socket that may have missed events, so that it refetches', async () => {
  const { socket } = await connectTestSocket(server.url, employee.token);
  const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));

  await terminateConnections(config.DATABASE_URL);

  expect(await disconnectReason).toBe('transport close');
});
