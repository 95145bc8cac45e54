/** The proof report of an asset or a series. */
import papaparse from 'papaparse';
import { expect, it } from 'vitest';

import { createTestAssetTask, listTestProofRows, MARCH_RANGE } from '../support/proof.js';
import { runSeriesJob } from '../support/series.js';
import { answerTestItem, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function listCsvRecords(member: TestMember, query: object) {
  const { text } = await member.api
    .get('/proof-report/csv')
    .query({ ...MARCH_RANGE, ...query })
    .expect(200);
  return papaparse.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

it('exports 31 rows for a daily check in March, with the missed day visible', async () => {
  const { manager, employee, assetId } = await createTestAssetTask(
    server,
    { recurrence: 'daily' },
    'Europe/Berlin',
  );
  for (let day = 1; day <= 31; day += 1) {
    await runSeriesJob(server, new Date(Date.UTC(2027, 2, day, 10)).toISOString());
    const todayRow = (await listTestProofRows(manager, { assetId })).at(-1);
    if (day !== 17) await submitTestTask(employee, String(todayRow?.taskId));
  }
  await runSeriesJob(server, '2027-04-02T09:00:00Z');

  const records = await listCsvRecords(manager, { assetId });

  expect(records).toHaveLength(31);
  expect(records.filter((record) => record.Result !== 'Done')).toMatchObject([
    { Due: '2027-03-17 18:00', Result: 'Missed', Asset: 'Van 3' },
  ]);
  expect(records.at(-1)).toMatchObject({ Due: '2027-03-31 18:00', Performed: '2027-03-31 12:00' });
});

it('shows late, not done, returned, deleted and paused occurrences of a series', async () => {
  const { manager, employee, task } = await createTestAssetTask(server, { recurrence: 'daily' });
  const { seriesId } = task;
  await manager.api
    .put(`/task-series/${seriesId}/pause`)
    .send({ from: '2027-03-05', until: '2027-03-05' })
    .expect(200);
  await runSeriesJob(server, '2027-03-06T09:00:00Z');
  const [lateId, notDoneId, returnedId, deletedId] = (
    await listTestProofRows(manager, { seriesId })
  ).map((row) => row.taskId);
  await submitTestTask(employee, String(lateId));
  await manager.api
    .post(`/tasks/${notDoneId}/not-done`)
    .send({ reason: 'In the garage' })
    .expect(200);
  await submitTestTask(employee, String(returnedId));
  await manager.api.post(`/tasks/${returnedId}/return`).send({ note: 'Redo' }).expect(200);
  await manager.api.delete(`/tasks/${deletedId}`).expect(204);

  expect(await listTestProofRows(manager, { seriesId })).toMatchObject([
    { outcome: 'late', actorName: 'Test Employee', isAwaitingReview: true },
    { outcome: 'not_done', actorName: 'Test Manager', note: 'In the garage' },
    { outcome: 'returned', approverName: null },
    { outcome: 'deleted', actorName: 'Test Manager', taskId: null },
    { outcome: 'paused' },
    { outcome: 'upcoming' },
  ]);
});

it('counts a check that was done in time and synced after its due time as done', async () => {
  const { manager, employee, task, assetId } = await createTestAssetTask(server);
  server.clock.setTime('2027-03-01T20:00:00Z');
  await submitTestTask(employee, task.id, { performedAt: '2027-03-01T09:05:00Z' });
  await manager.api.post(`/tasks/${task.id}/approve`).expect(200);

  expect(await listTestProofRows(manager, { assetId })).toMatchObject([
    {
      outcome: 'done',
      performedAt: '2027-03-01 09:05',
      receivedAt: '2027-03-01 20:00',
      approverName: 'Test Manager',
    },
  ]);
});

it('writes a flagged reading with its action and no follow-up row, and a formula as text', async () => {
  const { manager, employee, task, assetId } = await createTestAssetTask(server, {
    title: '=1+1',
    checklistItems: [{ label: 'Fridge', kind: 'number', unit: '°C', expectedMax: 5 }],
  });
  await answerTestItem(employee, task, { numberValue: 9, note: 'Moved the stock' }).expect(200);
  await submitTestTask(employee, task.id);

  expect(await listCsvRecords(manager, { assetId })).toMatchObject([
    {
      Task: "'=1+1",
      'Readings and faults': 'Fridge: 9 °C, outside the expected range (Moved the stock)',
    },
  ]);
});

it('leaves out a private series and its deleted occurrences for a colleague', async () => {
  const { manager, colleague, task, assetId } = await createTestAssetTask(server, {
    recurrence: 'daily',
    isPrivate: true,
  });
  await runSeriesJob(server, '2027-03-02T09:00:00Z');
  await manager.api.delete(`/tasks/${task.id}`).expect(204);

  expect(await listTestProofRows(manager, { assetId })).toHaveLength(2);
  expect(await listTestProofRows(colleague, { assetId })).toEqual([]);
  await colleague.api
    .get('/proof-report')
    .query({ ...MARCH_RANGE, seriesId: task.seriesId })
    .expect(404);
});

it("returns 404 for another workspace's asset", async () => {
  const { assetId } = await createTestAssetTask(server);
  const { admin } = await createTestWorkspace(server);

  expect((await admin.api.get('/proof-report').query({ ...MARCH_RANGE, assetId })).status).toBe(
    404,
  );
});

it.each([
  ['366 days', { to: '2028-02-29' }, 200],
  ['367 days', { to: '2028-03-01' }, 422],
  ['to before from', { to: '2027-02-28' }, 422],
  ['a malformed date', { from: '1 March' }, 422],
  ['neither assetId nor seriesId', { assetId: undefined }, 422],
])('answers a request with %s', async (_description, query, expectedStatus) => {
  const { manager, assetId } = await createTestAssetTask(server);

  const response = await manager.api
    .get('/proof-report')
    .query({ ...MARCH_RANGE, assetId, ...query });

  expect(response.status).toBe(expectedStatus);
});
