import { describe, expect, it } from 'vitest';

import {
  answerTestItem,
  createTestTask,
  getTestTask,
  listTestEvents,
  submitTestTask,
} from '../support/tasks.js';
import { START_TIME, startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { manager, employee } = await createTestWorkspace(server);

function createAssignedTask(fields: object = {}) {
  return createTestTask(manager, { assigneeId: employee.id, ...fields });
}

async function createSubmittedTask() {
  return submitTestTask(employee, (await createAssignedTask()).id);
}

function returnTask(taskId: string) {
  return manager.api.post(`/tasks/${taskId}/return`).send({ note: 'Check again' }).expect(200);
}

describe('start', () => {
  it('sets status in_progress and startedAt', async () => {
    const task = await createAssignedTask();
    const response = await employee.api.post(`/tasks/${task.id}/start`).expect(200);
    expect(response.body).toMatchObject({ status: 'in_progress', startedAt: START_TIME });
  });

  it('changes nothing on a task that is in progress', async () => {
    const task = await createAssignedTask();
    const first = await employee.api.post(`/tasks/${task.id}/start`).expect(200);
    server.clock.advanceTime(60_000);
    const second = await employee.api.post(`/tasks/${task.id}/start`).expect(200);
    expect(second.body).toEqual(first.body);
  });
});

describe('submit', () => {
  it('returns 409 for a task that is open', async () => {
    const task = await createAssignedTask();
    const response = await employee.api.post(`/tasks/${task.id}/submit`).expect(409);
    expect(response.body.error.code).toBe('INVALID_STATUS');
  });

  it('stores the note', async () => {
    const task = await createAssignedTask();
    expect(await submitTestTask(employee, task.id, { note: 'All good' })).toMatchObject({
      status: 'submitted',
      submittedNote: 'All good',
    });
  });

  it.each([
    ['a time after creation', '2027-03-01T09:05:00.000Z', '2027-03-01T09:05:00.000Z'],
    ['a time before creation', '1970-01-01T00:00:00.000Z', START_TIME],
    ['a future time', '2027-03-02T00:00:00.000Z', '2027-03-01T14:00:00.000Z'],
  ])(
    'derives submittedAt from a performedAt that is %s',
    async (_case, performedAt, expectedSubmittedAt) => {
      const task = await createAssignedTask();
      server.clock.setTime('2027-03-01T14:00:00.000Z');
      expect((await submitTestTask(employee, task.id, { performedAt })).submittedAt).toBe(
        expectedSubmittedAt,
      );
    },
  );
});

describe('not done', () => {
  it.each([
    ['assignee', employee],
    ['manager', manager],
  ])('lets the %s submit a reason instead of required answers', async (_role, member) => {
    const task = await createAssignedTask({
      checklistItems: [{ label: 'Horn', kind: 'tick', required: true }],
    });
    const response = await member.api
      .post(`/tasks/${task.id}/not-done`)
      .send({ reason: 'Off sick' })
      .expect(200);
    expect(response.body).toMatchObject({
      status: 'submitted',
      isNotDone: true,
      notDoneReason: 'Off sick',
    });
  });

  it('is cleared when the returned task is submitted', async () => {
    const task = await createAssignedTask();
    await employee.api.post(`/tasks/${task.id}/not-done`).send({ reason: 'No time' }).expect(200);
    await returnTask(task.id);
    expect((await submitTestTask(employee, task.id)).isNotDone).toBe(false);
  });
});

describe('review', () => {
  it('records the reviewer of an approval', async () => {
    const task = await createSubmittedTask();
    const response = await manager.api
      .post(`/tasks/${task.id}/approve`)
      .send({ expectedSubmittedAt: task.submittedAt })
      .expect(200);
    expect(response.body).toMatchObject({ status: 'approved', reviewerId: manager.id });
  });

  it('returns 422 for a return without a note', async () => {
    const task = await createSubmittedTask();
    expect((await manager.api.post(`/tasks/${task.id}/return`).send({ note: ' ' })).status).toBe(
      422,
    );
  });

  it('keeps the answers of a returned task', async () => {
    const task = await createAssignedTask({
      checklistItems: [{ label: 'Battery', kind: 'number' }],
    });
    await answerTestItem(employee, task, { numberValue: 42 }).expect(200);
    await submitTestTask(employee, task.id);
    await returnTask(task.id);
    expect(await getTestTask(employee, task.id)).toMatchObject({
      status: 'returned',
      reviewNote: 'Check again',
      checklistItems: [{ numberValue: 42 }],
    });
  });

  it('returns 409 when the task was resubmitted after expectedSubmittedAt', async () => {
    const task = await createSubmittedTask();
    await returnTask(task.id);
    await submitTestTask(employee, task.id);
    const response = await manager.api
      .post(`/tasks/${task.id}/approve`)
      .send({ expectedSubmittedAt: task.submittedAt })
      .expect(409);
    expect(response.body.error.code).toBe('SUBMISSION_CHANGED');
  });

  it('limits reviewedAt to submittedAt when performedAt is earlier', async () => {
    const task = await createTestTask(employee);
    const performedAt = server.clock.now();
    server.clock.advanceTime(60_000);
    const { submittedAt } = await submitTestTask(employee, task.id);

    const response = await manager.api.post(`/tasks/${task.id}/approve`).send({ performedAt });

    expect(response.body.reviewedAt).toBe(submittedAt);
  });

  it('applies one of a concurrent approval and return', async () => {
    const task = await createSubmittedTask();
    const responses = await Promise.all(
      ['approve', 'return'].map((action) =>
        manager.api.post(`/tasks/${task.id}/${action}`).send({ note: 'Seen' }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each(['patch', 'delete'] as const)(
    'returns 409 for %s on an approved task',
    async (method) => {
      const task = await createSubmittedTask();
      await manager.api.post(`/tasks/${task.id}/approve`).expect(200);
      expect(
        (await manager.api[method](`/tasks/${task.id}`).send({ title: 'Changed' })).status,
      ).toBe(409);
    },
  );
});

describe('history', () => {
  it('lists every status change with its actor, newest first', async () => {
    const task = await createSubmittedTask();
    await returnTask(task.id);
    expect(await listTestEvents(employee, task.id)).toMatchObject([
      { type: 'returned', actorId: manager.id, note: 'Check again' },
      { type: 'submitted', actorId: employee.id },
      { type: 'started', actorId: employee.id },
      { type: 'created', actorId: manager.id },
    ]);
  });

  it('holds both performedAt and receivedAt', async () => {
    const task = await createAssignedTask();
    const expectedTimes = {
      performedAt: '2027-03-01T09:05:00.000Z',
      receivedAt: '2027-03-01T14:00:00.000Z',
    };
    server.clock.setTime(expectedTimes.receivedAt);
    await submitTestTask(employee, task.id, { performedAt: expectedTimes.performedAt });
    expect((await listTestEvents(employee, task.id))[0]).toMatchObject(expectedTimes);
  });
});
