import { describe, expect, it } from 'vitest';

import { markOverdueTasks } from '../../src/services/tasks/markOverdueTasks.js';
import { answerTestItem, createTestTask, getTestTask, listTestEvents } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { employee } = await createTestWorkspace(server);

const TOMORROW = '2027-03-02T17:00:00.000Z';

async function runJobAfterDueTime() {
  server.clock.setTime('2027-03-01T17:01:00.000Z');
  await markOverdueTasks(server.dependencies);
}

describe('markOverdueTasks', () => {
  it('sets an open task past its dueAt to overdue', async () => {
    const task = await createTestTask(employee);
    await runJobAfterDueTime();
    expect((await getTestTask(employee, task.id)).status).toBe('overdue');
  });

  it('leaves a task with a future dueAt open', async () => {
    const task = await createTestTask(employee, { dueAt: TOMORROW });
    await runJobAfterDueTime();
    expect((await getTestTask(employee, task.id)).status).toBe('open');
  });

  it('records one event when two runs overlap', async () => {
    const task = await createTestTask(employee);
    await Promise.all([runJobAfterDueTime(), runJobAfterDueTime()]);
    expect(await listTestEvents(employee, task.id)).toMatchObject([
      { type: 'overdue', actorId: null },
      { type: 'created' },
    ]);
  });
});

describe('an overdue task', () => {
  it('stays overdue when an item is answered', async () => {
    const task = await createTestTask(employee, {
      checklistItems: [{ label: 'Horn', kind: 'tick' }],
    });
    await runJobAfterDueTime();
    await answerTestItem(employee, task, { checked: true }).expect(200);
    expect((await getTestTask(employee, task.id)).status).toBe('overdue');
  });

  it.each([
    ['start', 'in_progress'],
    ['submit', 'submitted'],
  ])('accepts %s and becomes %s', async (action, expectedStatus) => {
    const task = await createTestTask(employee);
    await runJobAfterDueTime();
    expect((await employee.api.post(`/tasks/${task.id}/${action}`)).body.status).toBe(
      expectedStatus,
    );
  });

  it('becomes open when dueAt moves to the future', async () => {
    const task = await createTestTask(employee);
    await runJobAfterDueTime();
    expect(
      (await employee.api.patch(`/tasks/${task.id}`).send({ dueAt: TOMORROW })).body.status,
    ).toBe('open');
  });

  it('becomes in_progress when it was started and dueAt moves to the future', async () => {
    const task = await createTestTask(employee);
    await employee.api.post(`/tasks/${task.id}/start`).expect(200);
    await runJobAfterDueTime();
    expect(
      (await employee.api.patch(`/tasks/${task.id}`).send({ dueAt: TOMORROW })).body.status,
    ).toBe('in_progress');
  });
});
