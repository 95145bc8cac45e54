/** Editing and deleting one occurrence, or an occurrence and the later ones. */
import { describe, expect, it } from 'vitest';

import { createTestSeries, runSeriesJob } from '../support/series.js';
import { answerTestItem, createTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

describe('PATCH /tasks/:id of a series', () => {
  it('leaves later tasks unchanged with scope this', async () => {
    const { task, manager, getNewestTask } = await createTestSeries(server);
    await manager.api
      .patch(`/tasks/${task.id}`)
      .send({ title: 'Only today', dueAt: '2027-03-01T20:00:00Z' })
      .expect(200);
    await runSeriesJob(server, '2027-03-02T00:00:00Z');
    expect(await getNewestTask()).toMatchObject({
      title: task.title,
      dueAt: '2027-03-02T17:00:00.000Z',
    });
  });

  it('changes existing and future later tasks with scope future', async () => {
    const { task, manager, listTasks, listDueTimes } = await createTestSeries(server);
    await runSeriesJob(server, '2027-03-02T00:00:00Z');
    await manager.api
      .patch(`/tasks/${task.id}`)
      .send({ title: 'New title', dueAt: '2027-03-01T06:00:00Z', scope: 'future' })
      .expect(200);
    await runSeriesJob(server, '2027-03-03T00:00:00Z');

    expect((await listTasks()).map(({ title }) => title)).toEqual(Array(3).fill('New title'));
    expect(await listDueTimes()).toEqual([
      '2027-03-01T06:00',
      '2027-03-02T06:00',
      '2027-03-03T06:00',
    ]);
  });

  it("keeps a later task's answers when the checklist gains an item", async () => {
    const { task, manager, employee, getNewestTask } = await createTestSeries(server, {
      checklistItems: [{ label: 'Horn', kind: 'tick' }],
    });
    await runSeriesJob(server, '2027-03-02T00:00:00Z');
    await answerTestItem(employee, await getNewestTask(), { checked: true }).expect(200);

    const checklistItems = [...task.checklistItems, { label: 'Lights', kind: 'tick' }];
    await manager.api
      .patch(`/tasks/${task.id}`)
      .send({ checklistItems, scope: 'future' })
      .expect(200);
    expect((await getNewestTask()).checklistItems).toMatchObject([
      { checked: true },
      { label: 'Lights' },
    ]);
  });

  it.each([
    ['monthly', 'daily', ['03-01', '03-02']],
    ['daily', 'weekly', ['03-01', '03-08']],
  ])(
    'continues from the newest task when %s becomes %s',
    async (oldRecurrence, recurrence, expectedDates) => {
      const { task, manager, completeTask, listDueDates } = await createTestSeries(server, {
        recurrence: oldRecurrence,
      });
      await manager.api.patch(`/tasks/${task.id}`).send({ recurrence }).expect(200);
      await completeTask(task.id);
      expect(await listDueDates()).toEqual(expectedDates);
    },
  );

  it('creates the days after a first task that is moved to an earlier date', async () => {
    const { task, manager, listDueDates } = await createTestSeries(server, {
      dueAt: '2027-03-04T17:00:00Z',
    });
    await manager.api
      .patch(`/tasks/${task.id}`)
      .send({ dueAt: '2027-03-02T17:00:00Z', scope: 'future' })
      .expect(200);
    await runSeriesJob(server, '2027-03-05T00:00:00Z');
    expect(await listDueDates()).toEqual(['03-02', '03-03', '03-04', '03-05']);
  });

  it.each([
    ['monthly', { interval: 3 }, { interval: 1 }, ['04-01', '05-01', '06-01']],
    ['weekly', { weekday: 1 }, { weekday: 7 }, ['03-07', '03-14', '03-21']],
  ])(
    'leaves no gap when a %s task of rule %j moves earlier with rule %j',
    async (recurrence, oldRule, recurrenceRule, expectedDates) => {
      const { task, manager, completeTask, getNewestTask, listDueDates } = await createTestSeries(
        server,
        { recurrence, recurrenceRule: oldRule },
      );
      await completeTask(task.id);
      await manager.api
        .patch(`/tasks/${(await getNewestTask()).id}`)
        .send({ recurrenceRule, dueAt: `2027-${expectedDates[0]}T17:00:00Z`, scope: 'future' })
        .expect(200);
      await runSeriesJob(server, `2027-${expectedDates.at(-1)}T00:00:00Z`);
      expect(await listDueDates()).toEqual(['03-01', ...expectedDates]);
    },
  );

  it('makes a one-off task recurring', async () => {
    const { manager } = await createTestWorkspace(server);
    const task = await createTestTask(manager, {
      checklistItems: [{ label: 'Horn', kind: 'tick' }],
    });
    await answerTestItem(manager, task, { checked: true }).expect(200);
    await manager.api.patch(`/tasks/${task.id}`).send({ recurrence: 'daily' }).expect(200);
    await runSeriesJob(server, '2027-03-02T00:00:00Z');

    const { body } = await manager.api.get('/tasks').expect(200);
    expect(body.items).toMatchObject([
      { periodStart: '2027-03-01', filledItemCount: 1 },
      { periodStart: '2027-03-02', filledItemCount: 0, checklistItemCount: 1 },
    ]);
  });

  it('stops the series with recurrence none', async () => {
    const { task, manager, listTasks } = await createTestSeries(server);
    await manager.api.patch(`/tasks/${task.id}`).send({ recurrence: 'none' }).expect(200);
    await runSeriesJob(server, '2027-03-03T00:00:00Z');
    expect(await listTasks()).toMatchObject([{ recurrence: 'none', recurrenceRule: null }]);
  });

  it('duplicates no later task when a task of a stopped series repeats again', async () => {
    const { task, manager } = await createTestSeries(server);
    await runSeriesJob(server, '2027-03-02T00:00:00Z');
    for (const recurrence of ['none', 'daily']) {
      await manager.api.patch(`/tasks/${task.id}`).send({ recurrence }).expect(200);
    }
    await runSeriesJob(server, '2027-03-03T00:00:00Z');

    const { body } = await manager.api.get('/tasks').expect(200);
    expect(body.items).toMatchObject([
      { periodStart: '2027-03-01' },
      { periodStart: '2027-03-02' },
      { periodStart: '2027-03-03' },
    ]);
  });

  it('returns 403 for scope future to a manager of only the delegate', async () => {
    const { task, admin, colleague, otherManager } = await createTestSeries(server);
    await admin.api
      .patch(`/members/${colleague.id}`)
      .send({ managerId: otherManager.id })
      .expect(200);
    await admin.api.patch(`/tasks/${task.id}`).send({ assigneeId: colleague.id }).expect(200);

    await otherManager.api
      .patch(`/tasks/${task.id}`)
      .send({ title: 'New title', scope: 'future' })
      .expect(403);
    await otherManager.api.delete(`/tasks/${task.id}?scope=future`).expect(403);
    await otherManager.api.patch(`/tasks/${task.id}`).send({ title: 'New title' }).expect(200);
  });
});

describe('DELETE /tasks/:id of a series', () => {
  it('records the occurrence as deleted and continues the series', async () => {
    const { task, manager, listDueDates, listSkippedOccurrences } = await createTestSeries(server);
    await manager.api.delete(`/tasks/${task.id}`).expect(204);
    await runSeriesJob(server, '2027-03-02T00:00:00Z');

    expect(await listDueDates()).toEqual(['03-02']);
    expect(await listSkippedOccurrences()).toEqual([
      { periodStart: '2027-03-01', reason: 'deleted' },
    ]);
  });

  it('stops the series and keeps submitted work with scope future', async () => {
    const { task, manager, employee, getNewestTask, listDueDates } = await createTestSeries(server);
    await runSeriesJob(server, '2027-03-02T00:00:00Z');
    await submitTestTask(employee, (await getNewestTask()).id);
    await runSeriesJob(server, '2027-03-03T00:00:00Z');

    await manager.api.delete(`/tasks/${task.id}?scope=future`).expect(204);
    await runSeriesJob(server, '2027-03-04T00:00:00Z');
    expect(await listDueDates()).toEqual(['03-02']);
  });
});
