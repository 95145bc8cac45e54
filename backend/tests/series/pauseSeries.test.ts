/** Pausing, resuming and stopping a series. */
import { describe, expect, it } from 'vitest';

import { getBody } from '../support/requests.js';
import { createTestSeries, runSeriesJob } from '../support/series.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const MARCH = { from: '2027-03-01', until: '2027-03-31' };

describe('/task-series/:id/pause', () => {
  it('records the occurrences between both dates as paused', async () => {
    const { manager, seriesPath, listDueDates, listSkippedOccurrences } =
      await createTestSeries(server);
    await manager.api
      .put(`${seriesPath}/pause`)
      .send({ from: '2027-03-02', until: '2027-03-03' })
      .expect(200);
    for (const day of ['02', '03', '04']) await runSeriesJob(server, `2027-03-${day}T00:00:00Z`);

    expect(await listDueDates()).toEqual(['03-01', '03-04']);
    expect(await listSkippedOccurrences()).toEqual([
      { periodStart: '2027-03-02', reason: 'paused' },
      { periodStart: '2027-03-03', reason: 'paused' },
    ]);
    expect((await getBody(manager, seriesPath)).pause).toBeNull();
  });

  it('removes an untouched task, and restores it on resume', async () => {
    const { manager, seriesPath, listDueDates, listSkippedOccurrences } =
      await createTestSeries(server);
    await manager.api.put(`${seriesPath}/pause`).send(MARCH).expect(200);
    expect(await listDueDates()).toEqual([]);

    await manager.api.delete(`${seriesPath}/pause`).expect(200);
    expect(await listDueDates()).toEqual(['03-01']);
    expect(await listSkippedOccurrences()).toEqual([]);
  });

  it('restores a task at the time that was set during the pause', async () => {
    const { manager, seriesPath, listDueTimes } = await createTestSeries(server);
    await manager.api.put(`${seriesPath}/pause`).send(MARCH).expect(200);
    await manager.api.patch(seriesPath).send({ dueAt: '2027-03-02T20:00:00Z' }).expect(204);
    await manager.api.delete(`${seriesPath}/pause`).expect(200);
    expect(await listDueTimes()).toEqual(['2027-03-01T20:00']);
  });

  it("creates today's task on an early resume", async () => {
    const { manager, seriesPath, listDueDates } = await createTestSeries(server);
    await manager.api.put(`${seriesPath}/pause`).send(MARCH).expect(200);
    await runSeriesJob(server, '2027-03-10T08:00:00Z');
    await manager.api.delete(`${seriesPath}/pause`).expect(200);
    expect(await listDueDates()).toEqual(['03-10']);
  });

  it('keeps a missed task and a started task', async () => {
    const { manager, employee, seriesPath, getNewestTask, listDueDates } =
      await createTestSeries(server);
    await runSeriesJob(server, '2027-03-02T08:00:00Z');
    await employee.api.post(`/tasks/${(await getNewestTask()).id}/start`).expect(200);
    await manager.api.put(`${seriesPath}/pause`).send(MARCH).expect(200);
    expect(await listDueDates()).toEqual(['03-01', '03-02']);
  });

  it('lists the paused series for its assignee and not for a colleague', async () => {
    const { manager, employee, colleague, seriesPath } = await createTestSeries(server);
    await manager.api.put(`${seriesPath}/pause`).send(MARCH).expect(200);

    const { body } = await employee.api.get('/task-series/idle').expect(200);
    expect(body.items).toMatchObject([{ pause: MARCH, canEdit: false }]);
    await colleague.api.get('/task-series/idle').expect(200, { items: [] });
  });

  it.each([
    { from: '2027-03-05', until: '2027-03-04' },
    { from: '2027-02-01', until: '2027-02-28' },
  ])('returns 422 for %j', async (pause) => {
    const { manager, seriesPath } = await createTestSeries(server);
    await manager.api.put(`${seriesPath}/pause`).send(pause).expect(422);
  });

  it('returns 403 to the assignee, and 404 to a member who cannot see a private series', async () => {
    const { employee, colleague, seriesPath } = await createTestSeries(server, { isPrivate: true });
    await employee.api.put(`${seriesPath}/pause`).send(MARCH).expect(403);
    await colleague.api.put(`${seriesPath}/pause`).send(MARCH).expect(404);
  });

  it('returns 409 for a stopped series', async () => {
    const { manager, seriesPath } = await createTestSeries(server);
    await manager.api.post(`${seriesPath}/stop`).expect(200);
    await manager.api.put(`${seriesPath}/pause`).send(MARCH).expect(409);
  });
});

describe('POST /task-series/:id/stop', () => {
  it('keeps the current task and creates no other', async () => {
    const { task, manager, seriesPath, completeTask, listTasks } = await createTestSeries(server);
    await manager.api.post(`${seriesPath}/stop`).expect(200);
    await completeTask(task.id);
    await runSeriesJob(server, '2027-03-03T00:00:00Z');
    expect(await listTasks()).toMatchObject([{ id: task.id, recurrence: 'none' }]);
  });

  it('returns 403 to the assignee', async () => {
    const { employee, seriesPath } = await createTestSeries(server);
    await employee.api.post(`${seriesPath}/stop`).expect(403);
  });
});
