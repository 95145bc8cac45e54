/** Socket.IO authentication, rooms and events, on two server instances that share a database. */
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { startServer } from '../../src/startServer.js';
import { waitForBlockedStatement } from '../support/locks.js';
import { connectTestSocket } from '../support/sockets.js';
import { createTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();
const secondServer = await startServer(server.dependencies.config, {}, server.clock);
const secondUrl = `http://127.0.0.1:${secondServer.port}`;
afterAll(() => secondServer.stop());

type TestSocket = Awaited<ReturnType<typeof connectTestSocket>>;

/** Waits for a later event to the same socket, then returns the names of the task's events. */
async function getDeliveredEventNames(member: TestMember, { events }: TestSocket, taskId: string) {
  const sentinelTask = await createTestTask(member);
  await expect.poll(() => events.map((event) => event.taskId)).toContain(sentinelTask.id);
  return events.filter((event) => event.taskId === taskId).map(({ name }) => name);
}

it('refuses a handshake with an invalid token', async () => {
  await expect(connectTestSocket(server.url, 'invalid')).rejects.toThrow('UNAUTHENTICATED');
});

it('refuses the room of a private task, a foreign task and a malformed id', async () => {
  const { employee, colleague } = await createTestWorkspace(server);
  const privateTask = await createTestTask(employee, { isPrivate: true });
  const foreignTask = await createTestTask((await createTestWorkspace(server)).admin);
  const { socket } = await connectTestSocket(server.url, colleague.token);

  for (const taskId of [privateTask.id, foreignTask.id, 'not-an-id', null]) {
    expect(await socket.emitWithAck('task:join', taskId)).toEqual({ isJoined: false });
  }
});

it('closes the transport if the access check of a join fails, so that the client joins again', async () => {
  const { employee, colleague } = await createTestWorkspace(server);
  const task = await createTestTask(employee);
  const { socket } = await connectTestSocket(server.url, colleague.token);

  await server.db.transaction().execute(async (transaction) => {
    await sql`lock table tasks`.execute(transaction);
    socket.emit('task:join', task.id);
    await waitForBlockedStatement(server.db);
    await sql`
      select pg_cancel_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(server.db);
    await expect.poll(() => socket.connected).toBe(false);
  });

  expect(socket.active).toBe(true);
});

describe.each([
  ['the same instance', server.url],
  ['another instance', secondUrl],
])('a socket on %s', (_name, url) => {
  it("receives the four events of the member's own task once each", async () => {
    const { manager, employee } = await createTestWorkspace(server);
    const task = await createTestTask(employee);
    const client = await connectTestSocket(url, employee.token);
    await client.socket.emitWithAck('task:join', task.id);
    await getDeliveredEventNames(employee, client, task.id);
    client.events.length = 0;

    await manager.api.post(`/tasks/${task.id}/comments`).send({ body: 'Hello' }).expect(201);
    await manager.api.post(`/tasks/${task.id}/queries`).send({ text: 'Why?' }).expect(201);

    expect(await getDeliveredEventNames(employee, client, task.id)).toEqual([
      'notification:new',
      'task:updated',
      'comment:created',
      'notification:new',
      'task:updated',
      'query:changed',
    ]);
  });

  it("receives another member's task only between join and leave", async () => {
    const { employee, colleague } = await createTestWorkspace(server);
    const task = await createTestTask(employee);
    const client = await connectTestSocket(url, colleague.token);
    expect(await getDeliveredEventNames(colleague, client, task.id)).toEqual([]);

    await client.socket.emitWithAck('task:join', task.id);
    await employee.api.post(`/tasks/${task.id}/start`).expect(200);
    expect(await getDeliveredEventNames(colleague, client, task.id)).toEqual(['task:updated']);

    await client.socket.emitWithAck('task:leave', task.id);
    await employee.api.post(`/tasks/${task.id}/submit`).expect(200);
    expect(await getDeliveredEventNames(colleague, client, task.id)).toEqual(['task:updated']);
  });

  it('receives no event of an open task once it is private', async () => {
    const { employee, colleague } = await createTestWorkspace(server);
    const task = await createTestTask(employee);
    const client = await connectTestSocket(url, colleague.token);
    await getDeliveredEventNames(colleague, client, task.id);
    await client.socket.emitWithAck('task:join', task.id);

    await employee.api.patch(`/tasks/${task.id}`).send({ isPrivate: true }).expect(200);
    await employee.api.post(`/tasks/${task.id}/comments`).send({ body: 'Hello' }).expect(201);

    expect(await getDeliveredEventNames(colleague, client, task.id)).toEqual([]);
  });

  it('tells a reviewer who does not follow the task of its submission', async () => {
    const { manager, employee } = await createTestWorkspace(server);
    const client = await connectTestSocket(url, manager.token);
    const task = await createTestTask(employee);

    await submitTestTask(employee, task.id);

    expect(await getDeliveredEventNames(manager, client, task.id)).toEqual(['task:updated']);
  });

  it('is closed when its session is disconnected', async () => {
    const { employee } = await createTestWorkspace(server);
    const { socket } = await connectTestSocket(url, employee.token);

    server.dependencies.eventPublisher.disconnectSessions(employee.token.split('.', 1));

    await expect.poll(() => socket.connected).toBe(false);
  });
});

it('relays a batch that exceeds the payload limit of NOTIFY', async () => {
  const { employee } = await createTestWorkspace(server);
  const { events } = await connectTestSocket(secondUrl, employee.token);

  for (let index = 0; index < 200; index++) {
    server.dependencies.eventPublisher.publish({ memberIds: [employee.id] }, 'notification:new', {
      taskId: null,
    });
  }

  await expect.poll(() => events.length).toBe(200);
});

it('relays again after the listening connections are dropped', async () => {
  const { employee } = await createTestWorkspace(server);
  const { socket, events } = await connectTestSocket(secondUrl, employee.token);
  socket.once('disconnect', () => setImmediate(() => socket.connect()));

  await sql`
    select pg_terminate_backend(pid, 1000) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%'`.execute(server.db);

  const createTaskAndCountEvents = () => createTestTask(employee).then(() => events.length);
  await expect
    .poll(createTaskAndCountEvents, { interval: 250, timeout: 10_000 })
    .toBeGreaterThan(0);
});

it('stops an instance immediately after its start', async () => {
  const instance = await startServer(server.dependencies.config, {}, server.clock);

  await expect(instance.stop()).resolves.toBeUndefined();
});

it('relays from an instance whose connection dropped during LISTEN', async () => {
  const { employee } = await createTestWorkspace(server);
  const { events } = await connectTestSocket(secondUrl, employee.token);
  const originalQuery: (...parameters: never[]) => unknown = Reflect.get(
    pg.Client.prototype,
    'query',
  );
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  querySpy.mockImplementation(function (this: pg.Client, ...parameters: unknown[]) {
    if (!String(parameters[0]).startsWith('LISTEN'))
      return Reflect.apply(originalQuery, this, parameters);
    querySpy.mockRestore();
    return this.query('select pg_terminate_backend(pg_backend_pid())');
  });
  const instance = await startServer(server.dependencies.config, {}, server.clock);
  // The adapter's two reconnections are up to 2 seconds apart.
  await sleep(2100);

  instance.dependencies.eventPublisher.publish({ memberIds: [employee.id] }, 'notification:new', {
    taskId: null,
  });

  await expect.poll(() => events).toHaveLength(1);
  await instance.stop();
}, 20_000);
