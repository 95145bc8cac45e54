/** The alert, follow-up task and open fault that a failed check causes. */
import { expect, it } from 'vitest';

import { uploadTestPhoto } from '../support/media.js';
import { listTestNotifications } from '../support/notifications.js';
import { getBody } from '../support/requests.js';
import { answerTestItem, createTestTask, getTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

const FAILURE = { result: 'fail', note: 'Pedal is soft' };

async function createAssetFixture() {
  const members = await createTestWorkspace(server);
  const asset = await members.admin.api
    .post('/assets')
    .send({ name: 'Van 3', type: 'vehicle' })
    .expect(201);
  const assetId: string = asset.body.id;
  const createCheck = (driver: TestMember, fields: object = {}) =>
    createTestTask(driver, {
      assetId,
      checklistItems: [{ label: 'Brakes', kind: 'pass_fail' }],
      ...fields,
    });
  async function failNewCheck(driver: TestMember, fields: object = {}) {
    const task = await createCheck(driver, fields);
    await answerTestItem(driver, task, FAILURE).expect(200);
    return task;
  }
  return { ...members, assetId, createCheck, failNewCheck };
}

async function listFaults(member: TestMember) {
  return (await getBody(member, '/faults')).items;
}

async function getFollowUp(member: TestMember) {
  const faults = await listFaults(member);
  expect(faults).toHaveLength(1);
  return getTestTask(member, faults[0].followUp.taskId);
}

function listAlerts(member: TestMember) {
  return listTestNotifications(member, { type: 'fault' });
}

it('gives the manager one alert and one follow-up with a note and photo saved later', async () => {
  const { admin, manager, employee, assetId, createCheck } = await createAssetFixture();
  const task = await createCheck(employee);
  const photoKey = await uploadTestPhoto(employee);

  for (const answer of [{ result: 'fail' }, { note: FAILURE.note }, { photoKey }]) {
    await answerTestItem(employee, task, answer).expect(200);
  }

  const followUp = await getFollowUp(manager);
  expect(followUp).toMatchObject({
    title: 'Follow up: Brakes (Van 3)',
    assigneeId: manager.id,
    assetId,
    parentTaskId: task.id,
    faultReports: [{ note: FAILURE.note, photoKey, reportedBy: employee.id }],
  });
  expect(await listAlerts(manager)).toMatchObject([
    { taskId: followUp.id, body: 'Test Employee reported that “Brakes” failed: Pedal is soft' },
  ]);
  expect(await listAlerts(admin)).toEqual([]);
});

it('reports a reading outside the expected range, and none inside it', async () => {
  const { manager, employee, createCheck } = await createAssetFixture();
  const item = { label: 'Fridge', kind: 'number', expectedMin: 0, expectedMax: 5, unit: '°C' };
  const task = await createCheck(employee, { assetId: null, checklistItems: [item] });

  await answerTestItem(employee, task, { numberValue: 5 }).expect(200);
  expect(await listFaults(manager)).toEqual([]);

  await answerTestItem(employee, task, { numberValue: 9 }).expect(200);
  expect((await getFollowUp(manager)).faultReports).toMatchObject([{ reading: '9 °C' }]);
});

it('alerts the Admins for a member without a manager, with every type turned off', async () => {
  const { admin, otherManager, failNewCheck } = await createAssetFixture();
  const notifyPrefs = {
    newTask: false,
    update: false,
    query: false,
    mention: false,
    approval: false,
  };
  await admin.api.patch('/workspace').send({ notifyPrefs }).expect(200);

  await failNewCheck(otherManager);

  expect(await listAlerts(admin)).toHaveLength(1);
  expect((await getFollowUp(admin)).assigneeId).toBe(admin.id);
});

it('adds concurrent failures of one check on one asset to one follow-up', async () => {
  const { manager, employee, colleague, failNewCheck } = await createAssetFixture();

  await Promise.all(
    [employee, colleague, employee, colleague].map((driver) => failNewCheck(driver)),
  );

  expect((await getFollowUp(manager)).faultReports).toHaveLength(4);
  expect(await listAlerts(manager)).toHaveLength(4);
});

it('opens a separate follow-up for another check on the same asset', async () => {
  const { employee, failNewCheck } = await createAssetFixture();

  await failNewCheck(employee);
  await failNewCheck(employee, { checklistItems: [{ label: 'Lights', kind: 'pass_fail' }] });

  expect(await listFaults(employee)).toHaveLength(2);
});

it('closes the fault on approval, and opens a new one only for a new failure', async () => {
  const { admin, manager, employee, failNewCheck } = await createAssetFixture();
  const task = await failNewCheck(employee);
  const followUp = await getFollowUp(manager);
  await submitTestTask(manager, followUp.id);
  await admin.api.post(`/tasks/${followUp.id}/approve`).expect(200);

  await answerTestItem(employee, task, { note: 'Pedal was soft' }).expect(200);
  expect(await listFaults(manager)).toEqual([]);

  await failNewCheck(employee);
  expect((await getFollowUp(manager)).id).not.toBe(followUp.id);
});

it('keeps a withdrawn report on the follow-up, and restores it on a second failure', async () => {
  const { manager, employee, failNewCheck } = await createAssetFixture();
  const task = await failNewCheck(employee);
  const { id } = await getFollowUp(manager);

  await answerTestItem(employee, task, { result: 'pass', note: null }).expect(200);
  expect(await listFaults(manager)).toEqual([]);
  expect((await getTestTask(manager, id)).faultReports).toMatchObject([
    { isWithdrawn: true, note: FAILURE.note },
  ]);

  await answerTestItem(employee, task, FAILURE).expect(200);
  expect(await getFollowUp(manager)).toMatchObject({ id, faultReports: [{ isWithdrawn: false }] });
  expect(await listAlerts(manager)).toHaveLength(1);
});

it('keeps the fault when the reporter deletes the check or tries to delete the follow-up', async () => {
  const { manager, employee, failNewCheck } = await createAssetFixture();
  const task = await failNewCheck(employee);

  await employee.api.delete(`/tasks/${task.id}`).expect(204);
  await employee.api.delete(`/tasks/${(await getFollowUp(manager)).id}`).expect(403);

  expect((await getFollowUp(manager)).faultReports).toMatchObject([
    { sourceTaskId: null, note: FAILURE.note },
  ]);
});

it("shows a colleague that the asset has a fault, without a private task's details", async () => {
  const { manager, employee, colleague, assetId, failNewCheck } = await createAssetFixture();

  await failNewCheck(employee, { isPrivate: true });

  expect(await listFaults(colleague)).toEqual([{ assetId, followUp: null }]);
  await colleague.api.get(`/tasks/${(await getFollowUp(manager)).id}`).expect(404);
});

it('never adds the report of a private task to a public follow-up', async () => {
  const { employee, colleague, failNewCheck } = await createAssetFixture();
  await failNewCheck(colleague);
  const { id } = await getFollowUp(colleague);

  await failNewCheck(employee, { isPrivate: true });

  expect((await getTestTask(colleague, id)).faultReports).toMatchObject([
    { reportedBy: colleague.id },
  ]);
});

it('gives the follow-up and an alert to the cover of an absent manager', async () => {
  const { manager, otherManager, employee, failNewCheck } = await createAssetFixture();
  const absence = { coverId: otherManager.id, startDate: '2027-03-01', endDate: '2027-03-07' };
  await manager.api.post('/absences').send(absence).expect(201);

  await failNewCheck(employee);

  expect((await getFollowUp(otherManager)).assigneeId).toBe(otherManager.id);
  expect(await listAlerts(otherManager)).toHaveLength(1);
});

it('alerts the cover of a manager who returns before the follow-up is due', async () => {
  const { manager, otherManager, employee, failNewCheck } = await createAssetFixture();
  const absence = { coverId: otherManager.id, startDate: '2027-03-01', endDate: '2027-03-01' };
  await manager.api.post('/absences').send(absence).expect(201);

  await failNewCheck(employee);

  expect(await listAlerts(otherManager)).toHaveLength(1);
});
