/** When a series creates its next task, and what that task holds. */
import { describe, expect, it } from 'vitest';

import { createTestAsset } from '../support/assets.js';
import { createTestSop } from '../support/content.js';
import { createTestSeries, runSeriesJob } from '../support/series.js';
import { answerTestItem, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('the next task of a series', () => {
  it('is created when the newest task is approved', async () => {
    const { task, completeTask, listDueTimes } = await createTestSeries(server);
    await completeTask(task.id);
    expect(await listDueTimes()).toEqual(['2027-03-01T17:00', '2027-03-02T17:00']);
  });

  it('is created at local midnight and not before', async () => {
    const { listDueDates } = await createTestSeries(server, {}, 'Asia/Kolkata');
    await runSeriesJob(server, '2027-03-01T18:29:59Z');
    expect(await listDueDates()).toEqual(['03-01']);
    await runSeriesJob(server, '2027-03-01T18:30:00Z');
    expect(await listDueDates()).toEqual(['03-01', '03-02']);
  });

  it('keeps the SOP, asset, followers and checklist, without answers', async () => {
    const series = await createTestSeries(server, {
      checklistItems: [{ label: 'Pressure', kind: 'number', max: 9 }],
    });
    const { task, admin, manager, employee, colleague } = series;
    const fields = {
      sopId: (await createTestSop(admin)).id,
      assetId: (await createTestAsset(admin)).id,
      followerIds: [colleague.id],
    };
    await manager.api
      .patch(`/tasks/${task.id}`)
      .send({ ...fields, scope: 'future' })
      .expect(200);
    await answerTestItem(employee, task, { numberValue: 4 }).expect(200);
    await series.completeTask(task.id);

    expect(await series.getNewestTask()).toMatchObject({
      ...fields,
      status: 'open',
      periodStart: '2027-03-02',
      checklistItemCount: 1,
      checklistItems: [{ label: 'Pressure', max: 9, numberValue: null }],
    });
  });

  it('uses a new time zone, which leaves the existing task unchanged', async () => {
    const { admin, listDueTimes } = await createTestSeries(server);
    await admin.api.patch('/workspace').send({ timeZone: 'Asia/Kolkata' }).expect(200);
    await runSeriesJob(server, '2027-03-01T18:30:00Z');
    expect(await listDueTimes()).toEqual(['2027-03-01T17:00', '2027-03-02T11:30']);
  });

  it('has a created event and notifies its assignee', async () => {
    const { employee, getNewestTask } = await createTestSeries(server);
    await runSeriesJob(server, '2027-03-02T00:00:00Z');
    const { id } = await getNewestTask();

    const events = await employee.api.get(`/tasks/${id}/events`).expect(200);
    const notifications = await employee.api.get('/notifications').expect(200);
    expect(events.body.items).toMatchObject([{ type: 'created', actorId: null }]);
    expect(notifications.body.items[0]).toMatchObject({ type: 'new_task', taskId: id });
  });

  it('goes to the assignee of the series after a delegation', async () => {
    const { task, employee, colleague, getNewestTask } = await createTestSeries(server);
    await employee.api
      .post(`/tasks/${task.id}/delegate`)
      .send({ toId: colleague.id, reason: 'Off today' })
      .expect(200);
    await runSeriesJob(server, '2027-03-02T00:00:00Z');
    expect(await getNewestTask()).toMatchObject({ assigneeId: employee.id, followerIds: [] });
  });

  it("is created once when Monday's task is approved on Tuesday while the job runs twice", async () => {
    const allSeries = await Promise.all(Array.from({ length: 4 }, () => createTestSeries(server)));
    for (const { employee, task } of allSeries) await submitTestTask(employee, task.id);

    await Promise.all([
      runSeriesJob(server, '2027-03-02T08:00:00Z'),
      runSeriesJob(server, '2027-03-02T08:00:00Z'),
      ...allSeries.map(({ manager, task }) =>
        manager.api.post(`/tasks/${task.id}/approve`).expect(200),
      ),
    ]);
    for (const { listDueDates } of allSeries)
      expect(await listDueDates()).toEqual(['03-01', '03-02']);
  });

  it('is not created by the job after a late approval has created it', async () => {
    const { task, completeTask, listDueDates } = await createTestSeries(server);
    server.clock.setTime('2027-03-02T08:00:00Z');
    await completeTask(task.id);
    await runSeriesJob(server, '2027-03-02T08:01:00Z');
    expect(await listDueDates()).toEqual(['03-01', '03-02']);
  });

  it('is not created by approving an older task', async () => {
    const { task, completeTask, listDueDates } = await createTestSeries(server);
    await runSeriesJob(server, '2027-03-02T00:00:00Z');
    await completeTask(task.id);
    expect(await listDueDates()).toEqual(['03-01', '03-02']);
  });

  it('is created for each day of a three-day outage', async () => {
    const { listDueDates } = await createTestSeries(server);
    await runSeriesJob(server, '2027-03-04T12:00:00Z');
    expect(await listDueDates()).toEqual(['03-01', '03-02', '03-03', '03-04']);
  });

  it('is not created for dates before the series existed', async () => {
    const { listDueTimes } = await createTestSeries(server, { dueAt: '2020-01-01T17:00:00Z' });
    await runSeriesJob(server, '2027-03-01T09:01:00Z');
    expect(await listDueTimes()).toEqual(['2020-01-01T17:00', '2027-03-01T17:00']);
  });

  it("stays in its assignee's working set while a manager has given it to someone else", async () => {
    const { task, manager, employee, colleague } = await createTestSeries(server);
    await manager.api.patch(`/tasks/${task.id}`).send({ assigneeId: colleague.id }).expect(200);
    const { body } = await employee.api.get('/tasks/working-set').expect(200);
    expect(body.items).toMatchObject([{ id: task.id }]);
  });
});
