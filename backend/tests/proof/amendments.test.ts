/** No edit, deletion or reassignment takes a failure, a missed check or a late one out of a proof. */
import { expect, it } from 'vitest';

import { createTestAsset } from '../support/assets.js';
import { createTestAssetTask, listTestProofRows } from '../support/proof.js';
import { answerTestItem, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const AFTER_DUE_TIME = '2027-03-01T20:00:00Z';
const FAILURE = { result: 'fail', note: 'Pedal is soft' };
const FAILURE_TEXT = 'Test Employee reported that “Brakes” failed: Pedal is soft';

/** A check on Van 3 that is due on 1 March at 17:00 UTC. */
async function createVanCheck(fields: object = {}) {
  const workspace = await createTestAssetTask(server, {
    checklistItems: [{ label: 'Brakes', kind: 'pass_fail', required: false }],
    ...fields,
  });
  const { admin, manager, task } = workspace;
  return {
    ...workspace,
    editTask: (edit: object) => manager.api.patch(`/tasks/${task.id}`).send(edit).expect(200),
    deleteTask: () => manager.api.delete(`/tasks/${task.id}`).expect(204),
    getFollowUpPath: async () =>
      `/tasks/${(await manager.api.get('/faults')).body.items[0].followUp.taskId}`,
    listMarchRows: (assetId = workspace.assetId) => listTestProofRows(admin, { assetId }),
  };
}

it.each([
  ['another month', { dueAt: '2027-04-01T17:00:00Z' }],
  ['no asset', { assetId: null }],
])('keeps a row for a missed check that is moved to %s', async (_description, edit) => {
  const { editTask, listMarchRows } = await createVanCheck();
  server.clock.setTime(AFTER_DUE_TIME);

  await editTask(edit);

  expect(await listMarchRows()).toMatchObject([
    {
      dueAt: '2027-03-01 17:00',
      outcome: 'moved',
      amendments: [
        'Test Manager moved it on 1 Mar 2027, 20:00. It was “Missed”, due 1 Mar 2027, 17:00 on Van 3',
      ],
    },
  ]);
});

it('keeps a late check late, in one row, when dueAt is moved past its submission', async () => {
  const { employee, task, editTask, listMarchRows } = await createVanCheck();
  server.clock.setTime(AFTER_DUE_TIME);
  await submitTestTask(employee, task.id);

  await editTask({ dueAt: '2027-03-01T22:00:00Z' });
  await editTask({ dueAt: '2027-03-01T21:00:00Z' });

  expect(await listMarchRows()).toMatchObject([{ taskId: task.id, outcome: 'late' }]);
});

it('counts a check as done when dueAt was extended before it passed', async () => {
  const { employee, task, editTask, listMarchRows } = await createVanCheck({ recurrence: 'daily' });
  await editTask({ dueAt: '2027-03-01T21:00:00Z' });
  server.clock.setTime(AFTER_DUE_TIME);

  await submitTestTask(employee, task.id);

  expect(await listMarchRows()).toMatchObject([{ outcome: 'done' }]);
});

it('names the original asset of a submitted check that is moved to another', async () => {
  const { admin, employee, task, editTask, listMarchRows } = await createVanCheck();
  const otherVan = await createTestAsset(admin, { name: 'Van 4' });
  await submitTestTask(employee, task.id);

  await editTask({ assetId: otherVan.id });

  expect(await listMarchRows(otherVan.id)).toMatchObject([
    { amendments: [expect.stringContaining('on Van 3')] },
  ]);
});

it('keeps no row for a one-off task that is moved and deleted before it is due', async () => {
  const { editTask, deleteTask, listMarchRows } = await createVanCheck();

  await editTask({ dueAt: '2027-03-02T17:00:00Z' });
  await deleteTask();

  expect(await listMarchRows()).toEqual([]);
});

it.each(['none', 'daily'])(
  'keeps the failure of a deleted check with recurrence %s',
  async (recurrence) => {
    const { employee, task, deleteTask, listMarchRows } = await createVanCheck({ recurrence });
    await answerTestItem(employee, task, FAILURE).expect(200);

    await deleteTask();

    expect(await listMarchRows()).toMatchObject([
      {
        outcome: 'deleted',
        amendments: [
          'The check reported that “Brakes” failed: Pedal is soft',
          expect.stringContaining('Test Manager deleted it'),
        ],
      },
    ]);
  },
);

it('keeps a failure that is changed to a pass, after its follow-up is deleted', async () => {
  const { manager, employee, task, getFollowUpPath, listMarchRows } = await createVanCheck();
  await answerTestItem(employee, task, FAILURE).expect(200);
  const followUpPath = await getFollowUpPath();

  await answerTestItem(employee, task, { result: 'pass', note: null }).expect(200);
  await manager.api.delete(followUpPath).expect(204);

  expect(await listMarchRows()).toMatchObject([{ amendments: [`Changed after ${FAILURE_TEXT}`] }]);
});

it('keeps a failure whose item is removed from the checklist', async () => {
  const { employee, task, editTask, listMarchRows } = await createVanCheck();
  await answerTestItem(employee, task, FAILURE).expect(200);

  await editTask({ checklistItems: [] });

  expect(await listMarchRows()).toMatchObject([{ amendments: [`Changed after ${FAILURE_TEXT}`] }]);
});

it('names the assignee who missed a check that was delegated afterwards', async () => {
  const { employee, colleague, task, listMarchRows } = await createVanCheck();
  server.clock.setTime(AFTER_DUE_TIME);

  await employee.api
    .post(`/tasks/${task.id}/delegate`)
    .send({ toId: colleague.id, reason: 'Busy' })
    .expect(200);

  expect(await listMarchRows()).toMatchObject([
    { outcome: 'missed', amendments: ['Assigned to Test Employee when it was due'] },
  ]);
});

it.each([
  ['deleting', 'delete', '', undefined],
  ['changing the asset of', 'patch', '', { assetId: null }],
  ['recording Not done on', 'post', '/not-done', { reason: 'Off sick' }],
] as const)(
  'refuses %s the follow-up of an open fault',
  async (_description, method, suffix, body) => {
    const { manager, employee, task, getFollowUpPath } = await createVanCheck();
    await answerTestItem(employee, task, FAILURE).expect(200);

    const response = await manager.api[method](`${await getFollowUpPath()}${suffix}`).send(body);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'FAULT_OPEN' } } });
  },
);
