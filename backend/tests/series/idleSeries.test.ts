/** Listing and editing a series that has no current task. */
import { describe, expect, it } from 'vitest';

import { createTestSeries, runSeriesJob } from '../support/series.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const QUARTERLY = { recurrence: 'monthly', recurrenceRule: { interval: 3 } };

async function createIdleSeries() {
  const series = await createTestSeries(server, QUARTERLY);
  await series.manager.api.delete(`/tasks/${series.task.id}`).expect(204);
  return series;
}

describe('GET /task-series/idle', () => {
  it('lists a series from the deletion of its only task until its next task exists', async () => {
    const { task, manager } = await createIdleSeries();
    const { body } = await manager.api.get('/task-series/idle').expect(200);
    expect(body.items).toMatchObject([
      { id: task.seriesId, pause: null, nextDueAt: '2027-06-01T17:00:00.000Z', canEdit: true },
    ]);

    await runSeriesJob(server, '2027-04-01T00:00:00Z');
    await manager.api.get('/task-series/idle').expect(200, { items: [] });
  });

  it('lists a series between the end of its pause and its next task', async () => {
    const { manager, seriesPath } = await createTestSeries(server, QUARTERLY);
    await manager.api
      .put(`${seriesPath}/pause`)
      .send({ from: '2027-03-01', until: '2027-03-05' })
      .expect(200);
    await runSeriesJob(server, '2027-03-06T00:00:00Z');
    const { body } = await manager.api.get('/task-series/idle').expect(200);
    expect(body.items).toMatchObject([{ pause: null }]);
  });

  it('leaves out a stopped series', async () => {
    const { manager, seriesPath } = await createIdleSeries();
    await manager.api.patch(seriesPath).send({ recurrence: 'none' }).expect(204);
    await manager.api.get('/task-series/idle').expect(200, { items: [] });
  });
});

describe('PATCH /task-series/:id', () => {
  it('applies the fields, time and rule to the next task, and not to the deleted one', async () => {
    const { manager, colleague, seriesPath, getNewestTask, listDueTimes } =
      await createIdleSeries();
    const fields = {
      title: 'Fire drill',
      assigneeId: colleague.id,
      checklistItems: [{ label: 'Alarm', kind: 'tick' }],
      recurrenceRule: { dayOfMonth: 15, interval: 1 },
    };
    await manager.api
      .patch(seriesPath)
      .send({ ...fields, dueAt: '2027-06-01T08:30:00Z' })
      .expect(204);
    await runSeriesJob(server, '2027-04-01T00:00:00Z');

    expect(await listDueTimes()).toEqual(['2027-04-15T08:30']);
    expect(await getNewestTask()).toMatchObject(fields);
  });

  it('returns 403 to the assignee', async () => {
    const { employee, seriesPath } = await createIdleSeries();
    await employee.api.patch(seriesPath).send({ title: 'Fire drill' }).expect(403);
  });
});
