/** Who is notified of which change, and when notifications collapse or are turned off. */
import { describe, expect, it } from 'vitest';

import { truncateText } from '../../src/policies/excerpts.js';
import { getRecipients } from '../../src/policies/notificationRecipients.js';
import { notifyChecklistChanges } from '../../src/services/notifications/checklistNotifications.js';
import { markOverdueTasks } from '../../src/services/tasks/markOverdueTasks.js';
import { listTestNotifications, listUnreadTypes, markAllRead } from '../support/notifications.js';
import { answerTestItem, createTestTask, getTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

/** `manager` creates it for `employee`, and `colleague` follows it. */
async function createFollowedTask() {
  const members = await createTestWorkspace(server);
  const task = await createTestTask(members.manager, {
    assigneeId: members.employee.id,
    followerIds: [members.colleague.id],
    checklistItems: [{ label: 'Horn', kind: 'tick', required: false }],
  });
  return { ...members, task };
}

it('notifies the assignee and the followers of a new task, and not its creator', async () => {
  const { manager, employee, colleague } = await createFollowedTask();

  expect(await listUnreadTypes(employee)).toEqual(['new_task']);
  expect(await listUnreadTypes(colleague)).toEqual(['update']);
  expect(await listUnreadTypes(manager)).toEqual([]);
});

it('notifies the new assignee when an edit reassigns the task', async () => {
  const { manager, colleague, task } = await createFollowedTask();
  await markAllRead(colleague);

  await manager.api.patch(`/tasks/${task.id}`).send({ assigneeId: colleague.id }).expect(200);

  expect(await listUnreadTypes(colleague)).toEqual(['new_task']);
});

it('sends a submission and its review as approval notifications', async () => {
  const { manager, employee, task } = await createFollowedTask();

  await submitTestTask(employee, task.id);
  await manager.api.post(`/tasks/${task.id}/return`).send({ note: 'Test the horn' }).expect(200);

  expect(await listTestNotifications(manager, { type: 'approval' })).toMatchObject([
    { body: 'Test Employee submitted this task for review' },
  ]);
  expect(await listTestNotifications(employee, { type: 'approval' })).toMatchObject([
    { body: 'Test Manager returned this task: Test the horn' },
  ]);
});

it('collapses the updates of a task until they are read', async () => {
  const { manager, employee, task } = await createFollowedTask();
  const postComment = (body: string) =>
    employee.api.post(`/tasks/${task.id}/comments`).send({ body }).expect(201);

  await postComment('One');
  await postComment('Two');
  await markAllRead(manager);
  await postComment('Three');

  expect(await listTestNotifications(manager)).toMatchObject([
    { body: 'Test Employee commented: Three', read: false },
    { body: 'Test Employee commented: Two', read: true },
  ]);
});

it('creates no notification of a type that the workspace has turned off', async () => {
  const { admin, manager, employee, colleague } = await createTestWorkspace(server);
  await admin.api
    .patch('/workspace')
    .send({ notifyPrefs: { newTask: false } })
    .expect(200);

  await createTestTask(manager, { assigneeId: employee.id, followerIds: [colleague.id] });

  expect(await listUnreadTypes(employee)).toEqual([]);
  expect(await listUnreadTypes(colleague)).toEqual(['update']);
});

it('notifies of an overdue task once per dueAt', async () => {
  const { manager, employee, task } = await createFollowedTask();
  async function runOverdueJob(time: string) {
    await markAllRead(employee);
    server.clock.setTime(time);
    await markOverdueTasks(server.dependencies);
    return listUnreadTypes(employee);
  }

  expect(await runOverdueJob('2027-03-01T17:01:00Z')).toEqual(['update']);
  await employee.api.post(`/tasks/${task.id}/start`).expect(200);
  expect(await runOverdueJob('2027-03-01T17:02:00Z')).toEqual([]);
  await manager.api.patch(`/tasks/${task.id}`).send({ dueAt: '2027-03-01T18:00:00Z' }).expect(200);
  expect(await runOverdueJob('2027-03-01T18:01:00Z')).toEqual(['update']);
});

it('leaves a task submitted before dueAt as submitted, and notifies nobody after dueAt', async () => {
  const { manager, employee, colleague, task } = await createFollowedTask();
  const members = [manager, employee, colleague];
  server.clock.setTime('2027-03-01T15:00:00Z');
  await submitTestTask(employee, task.id);
  await markAllRead(...members);

  server.clock.setTime('2027-03-01T17:01:00Z');
  await markOverdueTasks(server.dependencies);

  expect((await getTestTask(employee, task.id)).status).toBe('submitted');
  expect(await Promise.all(members.map(listUnreadTypes))).toEqual([[], [], []]);
});

it('truncates text without splitting a surrogate pair', () => {
  expect(truncateText('ab😀cd', 4)).toBe('ab…');
});

describe('checklist changes', () => {
  async function runDebounceJobAfter(milliseconds: number) {
    server.clock.advanceTime(milliseconds);
    await notifyChecklistChanges(server.dependencies);
  }

  it('notify once the task has been idle for 10 seconds', async () => {
    const { manager, employee, task } = await createFollowedTask();

    await answerTestItem(employee, task, { checked: true }).expect(200);
    await runDebounceJobAfter(6000);
    await answerTestItem(employee, task, { checked: false }).expect(200);
    await runDebounceJobAfter(6000);
    expect(await listTestNotifications(manager)).toEqual([]);

    await runDebounceJobAfter(6000);
    expect(await listTestNotifications(manager)).toMatchObject([
      { body: 'Test Employee updated the checklist' },
    ]);
    expect(await listUnreadTypes(employee)).toEqual(['new_task']);
  });

  it('are superseded by the submission', async () => {
    const { manager, employee, task } = await createFollowedTask();

    await answerTestItem(employee, task, { checked: true }).expect(200);
    await submitTestTask(employee, task.id);
    await runDebounceJobAfter(60_000);

    expect(await listUnreadTypes(manager)).toEqual(['approval']);
  });
});

describe('the creator of a KPI task', () => {
  const task = { kpiId: 'kpi', creatorId: 'creator', assigneeId: 'assignee', followerIds: [] };
  const origin = { actorId: 'assignee', managerIds: ['creator'] };

  it.each(['submitted', 'commented', 'query_raised'] as const)('is notified of %s', (type) => {
    expect(getRecipients(task, { type }, origin)).toMatchObject([{ memberId: 'creator' }]);
  });

  it.each(['created', 'started', 'item_answered', 'overdue'] as const)(
    'is not notified of %s',
    (type) => {
      expect(getRecipients(task, { type }, origin)).toEqual([]);
    },
  );

  it('is not notified after ceasing to manage the assignee', () => {
    expect(getRecipients(task, { type: 'submitted' }, { ...origin, managerIds: [] })).toEqual([]);
  });
});
