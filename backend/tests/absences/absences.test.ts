/** Setting and cancelling absences, and the delegation of tasks to the cover. */
import { expect, it } from 'vitest';

import { applyAllAbsences } from '../../src/services/absences/applyAbsences.js';
import { markOverdueTasks } from '../../src/services/tasks/markOverdueTasks.js';
import { createTestKpi, listKpiTasks, runKpiJob } from '../support/kpis.js';
import { listTestNotifications } from '../support/notifications.js';
import { createTestTask, getTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

const DUE_DURING_ABSENCE = { dueAt: '2027-03-10T12:00:00Z' };

function postAbsence(caller: TestMember, cover: TestMember, fields: object = {}) {
  const dates = { startDate: '2027-03-08', endDate: '2027-03-14' };
  return caller.api.post('/absences').send({ ...dates, coverId: cover.id, ...fields });
}

async function getAssigneeId(viewer: TestMember, task: { id: string }) {
  return (await getTestTask(viewer, task.id)).assigneeId;
}

it.each([
  ['2027-03-07T23:59:00+11:00', false],
  ['2027-03-08T00:00:00+11:00', true],
  ['2027-03-14T23:59:00+11:00', true],
  ['2027-03-15T00:00:00+11:00', false],
])("delegates a task due %s in the workspace's zone: %s", async (dueAt, isDelegated) => {
  const { employee, colleague } = await createTestWorkspace(server, 'Australia/Sydney');
  const task = await createTestTask(employee, { dueAt });

  await postAbsence(employee, colleague).expect(201);

  expect(await getAssigneeId(employee, task)).toBe(isDelegated ? colleague.id : employee.id);
});

it('leaves a submitted task with its assignee', async () => {
  const { employee, colleague } = await createTestWorkspace(server);
  const task = await createTestTask(employee, DUE_DURING_ABSENCE);
  await submitTestTask(employee, task.id);

  await postAbsence(employee, colleague).expect(201);

  expect(await getAssigneeId(employee, task)).toBe(employee.id);
});

it('delegates a task that is created later, and notifies the cover', async () => {
  const { manager, employee, colleague } = await createTestWorkspace(server);
  await postAbsence(manager, colleague, { memberId: employee.id }).expect(201);

  const task = await createTestTask(manager, { ...DUE_DURING_ABSENCE, assigneeId: employee.id });

  expect(task).toMatchObject({ assigneeId: colleague.id, followerIds: [employee.id] });
  expect(await listTestNotifications(colleague)).toMatchObject([
    { type: 'new_task', body: 'Delegated to you: Test Employee is away until 14 Mar' },
  ]);
});

it('delegates a task whose dueAt is moved into the absence', async () => {
  const { employee, colleague } = await createTestWorkspace(server);
  const task = await createTestTask(employee);
  await postAbsence(employee, colleague).expect(201);

  await employee.api.patch(`/tasks/${task.id}`).send(DUE_DURING_ABSENCE).expect(200);
  await applyAllAbsences(server.dependencies);

  expect(await getAssigneeId(employee, task)).toBe(colleague.id);
});

it('leaves a task with the absent member once it is delegated back', async () => {
  const { employee, colleague } = await createTestWorkspace(server);
  const task = await createTestTask(employee, DUE_DURING_ABSENCE);
  await postAbsence(employee, colleague).expect(201);

  const delegation = { toId: employee.id, reason: 'Doing it before the trip' };
  await colleague.api.post(`/tasks/${task.id}/delegate`).send(delegation).expect(200);
  await applyAllAbsences(server.dependencies);

  expect(await getAssigneeId(employee, task)).toBe(employee.id);
});

it("delegates to the cover's cover when both are away", async () => {
  const { admin, manager, employee, colleague } = await createTestWorkspace(server);
  await postAbsence(employee, colleague).expect(201);
  await postAbsence(colleague, manager).expect(201);

  const task = await createTestTask(admin, { ...DUE_DURING_ABSENCE, assigneeId: employee.id });

  expect(task.assigneeId).toBe(manager.id);
});

it('refuses one of two members who concurrently choose each other as cover', async () => {
  const { employee, colleague } = await createTestWorkspace(server);

  const responses = await Promise.all([
    postAbsence(employee, colleague),
    postAbsence(colleague, employee),
  ]);

  expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 409]);
});

it('returns the unstarted tasks when the absence is cancelled', async () => {
  const { employee, colleague } = await createTestWorkspace(server);
  const openTask = await createTestTask(employee, DUE_DURING_ABSENCE);
  const startedTask = await createTestTask(employee, DUE_DURING_ABSENCE);
  const absence = await postAbsence(employee, colleague).expect(201);
  await colleague.api.post(`/tasks/${startedTask.id}/start`).expect(200);

  await employee.api.delete(`/absences/${absence.body.id}`).expect(204);

  expect(await getAssigneeId(employee, openTask)).toBe(employee.id);
  expect(await getAssigneeId(employee, startedTask)).toBe(colleague.id);
});

it("returns 403 for the absence of a member outside the caller's team", async () => {
  const { otherManager, employee, colleague } = await createTestWorkspace(server);
  await postAbsence(otherManager, colleague, { memberId: employee.id }).expect(403);
  const absence = await postAbsence(employee, colleague).expect(201);

  await colleague.api.delete(`/absences/${absence.body.id}`).expect(403);

  expect((await colleague.api.get('/absences')).body.items).toEqual([absence.body]);
});

it('leaves an absence out of the list after its last day', async () => {
  const { employee, colleague } = await createTestWorkspace(server);
  await postAbsence(employee, colleague).expect(201);

  server.clock.setTime('2027-03-15T00:00:00Z');

  expect((await employee.api.get('/absences')).body.items).toEqual([]);
});

it.each([
  ['ABSENCE_OVERLAP', { startDate: '2027-03-14', endDate: '2027-03-20' }],
  ['ABSENCE_TOO_EARLY', { startDate: '2027-02-20', endDate: '2027-02-21' }],
  ['VALIDATION_FAILED', { startDate: '2027-04-02', endDate: '2027-04-01' }],
])('returns %s for the dates %o', async (expectedCode, dates) => {
  const { employee, colleague } = await createTestWorkspace(server);
  await postAbsence(employee, colleague).expect(201);

  const response = await postAbsence(employee, colleague, dates);

  expect(response.body.error.code).toBe(expectedCode);
});

it('creates no daily KPI task for a day within the absence', async () => {
  server.clock.setTime('2027-03-07T09:00:00Z');
  const { employee, colleague } = await createTestKpi(server);
  await postAbsence(employee, colleague).expect(201);

  await runKpiJob(server, '2027-03-15T00:00:00Z');

  expect(await listKpiTasks(colleague)).toHaveLength(9);
  expect(await listKpiTasks(employee)).toMatchObject([
    { periodStart: '2027-03-15' },
    { periodStart: '2027-03-07' },
  ]);
});

it("deletes today's untouched KPI task, and restores it when the absence is cancelled", async () => {
  server.clock.setTime('2027-03-08T09:00:00Z');
  const { employee, colleague } = await createTestKpi(server);

  const { body: absence } = await postAbsence(employee, colleague).expect(201);
  expect(await listKpiTasks(employee)).toEqual([]);

  await employee.api.delete(`/absences/${absence.id}`).expect(204);
  expect(await listKpiTasks(employee)).toMatchObject([{ periodStart: '2027-03-08' }]);
});

it('postpones the KPI task of a partly worked week to the first working day back', async () => {
  server.clock.setTime('2027-03-08T09:00:00Z');
  const { employee, colleague } = await createTestKpi(server, { period: 'weekly' });
  await postAbsence(employee, colleague, { startDate: '2027-03-11' }).expect(201);

  server.clock.setTime('2027-03-15T09:00:00Z');
  await markOverdueTasks(server.dependencies);

  expect(await listKpiTasks(employee)).toMatchObject([
    { status: 'open', dueAt: '2027-03-15T23:59:00.000Z' },
  ]);
});
