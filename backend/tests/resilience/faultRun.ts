/**
 * Under write load on two production processes, repeatedly kills one and drops the database
 * connections of both. The other process is never restarted, so it must recover by itself.
 */
import { setTimeout as sleep } from 'node:timers/promises';

import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import sharp from 'sharp';
import supertest from 'supertest';
import { beforeAll, expect, it, vi } from 'vitest';

import { setConnectionsAllowed, terminateConnections } from '../../dev/databases.js';
import { createClient, createDeployment } from '../support/deployment.js';
import { connectTestSocket } from '../support/sockets.js';
import { startWriteLoad } from './writeLoad.js';

const ROUND_COUNT = 10;
const DROPS_PER_ROUND = 3;
const CLIENT_COUNT = 16;
const OUTAGE_MS = 500;
const EXPECTED_EVENT_TYPES = [
  'created',
  'item_answered',
  'item_answered',
  'attachment_added',
  'commented',
  'submitted',
  'approved',
];

const deployment = await createDeployment();
const { db, databaseUrl } = deployment;
const stableProcess = await deployment.startProcess();
let restartedProcess = await deployment.startProcess();
const { admin, employee } = await deployment.createWorkspace(stableProcess);
const urls = [stableProcess.url, restartedProcess.url];
const load = startWriteLoad({ urls, admin, employee, clientCount: CLIENT_COUNT });
const recoveryTimesMs: Record<string, number[]> = {};

async function killAndRestartProcess() {
  expect(await restartedProcess.stop('SIGKILL'), 'exit code before SIGKILL').toBeNull();
  restartedProcess = await deployment.startProcess({ PORT: String(restartedProcess.port) });
}

async function dropConnections() {
  await terminateConnections(databaseUrl);
}

async function refuseConnections() {
  await setConnectionsAllowed(databaseUrl, false);
  await terminateConnections(databaseUrl);
  await sleep(OUTAGE_MS);
  await setConnectionsAllowed(databaseUrl, true);
}

/** Returns once both processes are ready and the clients have completed more tasks. */
async function injectFault(causeFault: () => Promise<void>) {
  const waitOptions = { timeout: 30_000, interval: 20 };
  const startTime = performance.now();
  await causeFault();
  for (const url of urls) {
    await vi.waitFor(async () => supertest(url).get('/ready').expect(200), waitOptions);
  }
  (recoveryTimesMs[causeFault.name] ??= []).push(Math.round(performance.now() - startTime));

  const expectedTaskCount = load.completedTasks.length + CLIENT_COUNT;
  await vi.waitUntil(() => load.completedTasks.length >= expectedTaskCount, waitOptions);
}

function printFigures() {
  console.log(`Completed tasks: ${load.completedTasks.length}`);
  console.log('Attempts by outcome:', load.outcomeCounts);
  for (const [fault, timesMs] of Object.entries(recoveryTimesMs)) {
    console.log(`${fault}: ${timesMs.length} times, ready within ${Math.max(...timesMs)} ms`);
  }
}

beforeAll(async () => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    for (let drop = 0; drop < DROPS_PER_ROUND; drop++) await injectFault(dropConnections);
    await injectFault(killAndRestartProcess);
    await injectFault(refuseConnections);
  }
  await load.stop();
  printFigures();
});

it('applied each acknowledged write exactly once', async () => {
  const isOfTask = sql`workspace_id = tasks.workspace_id and task_id = tasks.id`;
  const { rows } = await sql`
    select id, status,
      array(select type::text from task_events where ${isOfTask} order by version) as event_types,
      array(select number_value::integer from checklist_items where ${isOfTask}) as answers,
      array(select media_key from task_attachments where ${isOfTask}) as media_keys,
      array(select body from comments where ${isOfTask}) as comments
    from tasks order by id`.execute(db);

  expect(rows).toEqual(
    load.completedTasks
      .toSorted((left, right) => (left.id < right.id ? -1 : 1))
      .map(({ id, mediaKey }) => ({
        id,
        status: 'approved',
        eventTypes: EXPECTED_EVENT_TYPES,
        answers: [2],
        mediaKeys: [mediaKey],
        comments: ['Done'],
      })),
  );
});

it('stored each acknowledged photo once and completely', async () => {
  const mediaRows = await db.selectFrom('media').select('key').execute();
  expect(mediaRows).toHaveLength(load.completedTasks.length);

  for (const { mediaKey } of load.completedTasks) {
    const response = await createClient(stableProcess, admin).get(`/media/${mediaKey}`).expect(200);
    expect(await sharp(response.body).raw().toBuffer()).toHaveLength(64 * 48 * 3);
  }
});

it('answered each failure with 503', () => {
  const statuses = Object.keys(load.outcomeCounts).filter((outcome) => /^\d+$/.test(outcome));
  expect(statuses).toEqual(['200', '201', '503']);
});

it('runs scheduled jobs again', async () => {
  const api = createClient(stableProcess, admin);
  const input = { title: 'Due soon', dueAt: addSeconds(new Date(), 5) };
  const task = await api.post('/tasks').send(input).expect(201);
  expect(task.body.status).toBe('open');

  const getStatus = async () => (await api.get(`/tasks/${task.body.id}`)).body.status;
  await expect.poll(getStatus, { timeout: 200_000, interval: 500 }).toBe('overdue');
});

it('relays socket events to the process that was never restarted', async () => {
  const { events } = await connectTestSocket(stableProcess.url, employee.token);

  const input = { title: 'Relayed', assigneeId: employee.id, dueAt: addSeconds(new Date(), 600) };
  const task = await createClient(restartedProcess, admin).post('/tasks').send(input).expect(201);

  await expect
    .poll(() => events.map(({ taskId }) => taskId), { timeout: 30_000 })
    .toContain(task.body.id);
});

it('leaked no connection that would block a shutdown', async () => {
  expect(await stableProcess.stop('SIGTERM')).toBe(0);
});
