/** Two processes of the production build on one database. The last test stops the first. */
import { readdir } from 'node:fs/promises';

import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import supertest from 'supertest';
import { expect, it } from 'vitest';

import { createClient, createDeployment } from '../support/deployment.js';
import { createTestImage } from '../support/media.js';
import { startPartialPost } from '../support/partialRequests.js';
import type { ServerProcess } from '../support/serverProcess.js';
import { connectTestSocket } from '../support/sockets.js';

const SIGN_IN_LIMIT = 20;
const POLL_OPTIONS = { timeout: 30_000 };
const ENVIRONMENT = {
  HOURLY_SIGN_IN_REQUESTS_PER_IP: String(SIGN_IN_LIMIT),
  TRUST_PROXY: '1',
  SHUTDOWN_DELAY_SECONDS: '2',
};

const deployment = await createDeployment();
const { db } = deployment;
const [first, second] = await Promise.all([
  deployment.startProcess(ENVIRONMENT),
  deployment.startProcess(ENVIRONMENT),
]);
const { admin, employee } = await deployment.createWorkspace(first);
const taskInput = {
  title: 'Forklift check',
  assigneeId: employee.id,
  dueAt: addDays(new Date(), 1),
};

async function createTask(fields: object = {}) {
  const request = createClient(first, admin).post('/tasks');
  return (await request.send({ ...taskInput, ...fields }).expect(201)).body;
}

async function countJobRuns(server: ServerProcess, name: string) {
  const { text } = await supertest(server.metricsUrl).get('/metrics').expect(200);
  return Number(new RegExp(`_count{name="${name}",outcome="success"} (\\d+)`).exec(text)?.[1] ?? 0);
}

it('applies each migration once when both start on an empty database', async () => {
  const fileNames = await readdir(new URL('../../migrations', import.meta.url));

  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);

  expect(rows.map(({ name }) => name).sort()).toEqual(fileNames.sort());
});

it('serves metrics on METRICS_PORT only', async () => {
  await supertest(first.metricsUrl)
    .get('/metrics')
    .expect(200, /process_cpu_seconds_total/);
  await supertest(first.url).get('/metrics').expect(404);
});

it('takes a task from creation to approval with requests that alternate', async () => {
  const task = await createTask({ checklistItems: [{ label: 'Forks', kind: 'photo' }] });
  const upload = await createClient(second, employee)
    .post('/media')
    .attach('file', await createTestImage().jpeg().toBuffer(), 'photo.jpg')
    .expect(201);
  await createClient(first, employee)
    .patch(`/tasks/${task.id}/checklist-items/${task.checklistItems[0].id}`)
    .send({ photoKey: upload.body.mediaKey })
    .expect(200);
  await createClient(second, employee).post(`/tasks/${task.id}/submit`).expect(200);
  await createClient(first, admin).get(`/media/${upload.body.mediaKey}`).expect(200);

  const approval = await createClient(second, admin).post(`/tasks/${task.id}/approve`).expect(200);

  expect(approval.body.status).toBe('approved');
});

it('delivers a write on one to a socket on the other', async () => {
  const { events } = await connectTestSocket(second.url, employee.token);

  const task = await createTask();

  await expect.poll(() => events.map(({ taskId }) => taskId), POLL_OPTIONS).toContain(task.id);
});

it('runs each queued job once', async () => {
  const name = 'delete_unreferenced_media';
  const jobCount = 40;
  await sql`
    select graphile_worker.add_job(${name}) from generate_series(1, ${jobCount})`.execute(db);

  async function countRunsAndPendingJobs() {
    const pendingJobs = await sql`
      select from graphile_worker.jobs where task_identifier = ${name}`.execute(db);
    const runCount = (await countJobRuns(first, name)) + (await countJobRuns(second, name));
    // The daily run may fall into this test.
    const scheduledRuns = await sql`
      select from graphile_worker._private_known_crontabs
      where identifier = ${name} and last_execution is not null`.execute(db);
    return {
      runCount: runCount - scheduledRuns.rows.length,
      pendingCount: pendingJobs.rows.length,
    };
  }
  await expect
    .poll(countRunsAndPendingJobs, POLL_OPTIONS)
    .toEqual({ runCount: jobCount, pendingCount: 0 });
});

it('sends each push once', async () => {
  const pushToken = { token: 'device-token', platform: 'android' };
  await createClient(second, employee).put('/me/push-token').send(pushToken).expect(204);
  const tasks = await Promise.all(Array.from({ length: 20 }, () => createTask()));

  const pendingPushes = db
    .selectFrom('notifications')
    .select('id')
    .where('pushDueAt', 'is not', null);
  await expect.poll(() => pendingPushes.execute(), POLL_OPTIONS).toEqual([]);

  for (const { id } of tasks) {
    expect(deployment.webhooks.pushes.filter(({ taskId }) => taskId === id)).toHaveLength(1);
  }
});

it('counts the sign-in requests of one client address across both', async () => {
  const sendRequest = ({ url }: ServerProcess, address: string) =>
    supertest(url).post('/auth/phone/start').set('X-Forwarded-For', address).send({});
  for (let index = 0; index < SIGN_IN_LIMIT; index++) {
    await sendRequest(index % 2 ? first : second, '203.0.113.1').expect(422);
  }

  await sendRequest(first, '203.0.113.1').expect(429);
  await sendRequest(second, '203.0.113.1').expect(429);
  await sendRequest(second, '203.0.113.2').expect(422);
});

it('ends the requests and the socket of a member whom the other process removed', async () => {
  const workspace = await deployment.createWorkspace(second);
  const { socket } = await connectTestSocket(second.url, workspace.employee.token);

  await createClient(first, workspace.admin)
    .delete(`/members/${workspace.employee.id}`)
    .expect(204);

  const response = await createClient(second, workspace.employee).get('/tasks').expect(403);
  expect(response.body.error.code).toBe('MEMBER_REMOVED');
  await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
});

it('on SIGTERM fails readiness, finishes a write in flight, relays it and exits with 0', async () => {
  const { events } = await connectTestSocket(second.url, employee.token);
  const write = await startPartialPost(
    `${first.url}/tasks`,
    admin.token,
    JSON.stringify(taskInput),
  );
  const getReadinessErrorCode = () =>
    supertest(first.url)
      .get('/ready')
      .then((response) => response.body.error?.code, String);

  const exitCode = first.stop('SIGTERM');
  await expect.poll(getReadinessErrorCode, POLL_OPTIONS).toBe('SHUTTING_DOWN');
  await expect.poll(getReadinessErrorCode, POLL_OPTIONS).toContain('ECONNREFUSED');
  write.completeBody();

  const response = await write.response;
  expect(response).toMatchObject({ status: 201, headers: { connection: 'close' } });
  expect(await exitCode).toBe(0);
  await expect
    .poll(() => events.map(({ taskId }) => taskId), POLL_OPTIONS)
    .toContain((response.body as { id: string }).id);
});
