import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { answerTestItem, createTestTask, DUE_AT, getTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { manager, employee, colleague } = await createTestWorkspace(server);

const NUMBER_CHECKLIST = [{ label: 'Battery', kind: 'number', max: 100 }];

function createKeyHeader() {
  return { 'Idempotency-Key': randomUUID() };
}

describe('a repeated Idempotency-Key', () => {
  it('creates one task from concurrent requests without a client id', async () => {
    const header = createKeyHeader();
    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        employee.api
          .post('/tasks')
          .set(header)
          .send({ title: 'Only once', dueAt: DUE_AT })
          .expect(201),
      ),
    );
    const rows = await server.db
      .selectFrom('tasks')
      .select('id')
      .where('title', '=', 'Only once')
      .execute();
    expect(rows).toHaveLength(1);
    expect(responses.map(({ body }) => body.id)).toEqual(Array(3).fill(rows[0]?.id));
  });

  it('does not undo a later answer', async () => {
    const task = await createTestTask(employee, { checklistItems: NUMBER_CHECKLIST });
    const header = createKeyHeader();
    await answerTestItem(employee, task, { numberValue: 1 }).set(header).expect(200);
    await answerTestItem(employee, task, { numberValue: 2 }).expect(200);
    const response = await answerTestItem(employee, task, { numberValue: 1 })
      .set(header)
      .expect(200);
    expect(response.body).toMatchObject({ numberValue: 2, version: 3, previousVersion: 3 });
  });

  it('succeeds after the caller lost the permission', async () => {
    const task = await createTestTask(manager, { assigneeId: employee.id });
    const header = createKeyHeader();
    await employee.api.post(`/tasks/${task.id}/start`).set(header).expect(200);
    await manager.api.patch(`/tasks/${task.id}`).send({ assigneeId: colleague.id }).expect(200);
    expect((await employee.api.post(`/tasks/${task.id}/start`).set(header)).status).toBe(200);
  });

  it('does not recreate a deleted task', async () => {
    const header = createKeyHeader();
    const fields = { id: randomUUID(), title: 'Deleted', dueAt: DUE_AT };
    await employee.api.post('/tasks').set(header).send(fields).expect(201);
    await manager.api.delete(`/tasks/${fields.id}`).expect(204);
    await employee.api.post('/tasks').set(header).send(fields).expect(204);
    expect((await employee.api.get(`/tasks/${fields.id}`)).status).toBe(404);
  });

  it('applies when the first request was rejected', async () => {
    const task = await createTestTask(employee, { checklistItems: NUMBER_CHECKLIST });
    const header = createKeyHeader();
    await answerTestItem(employee, task, { numberValue: 140 }).set(header).expect(422);
    await answerTestItem(employee, task, { numberValue: 40 }).set(header).expect(200);
    expect((await getTestTask(employee, task.id)).checklistItems[0].numberValue).toBe(40);
  });

  it('applies when another member used the key', async () => {
    const task = await createTestTask(employee);
    const header = createKeyHeader();
    for (const member of [employee, colleague]) {
      await member.api
        .post(`/tasks/${task.id}/comments`)
        .set(header)
        .send({ body: 'Seen' })
        .expect(201);
    }
    expect((await getTestTask(employee, task.id)).comments).toHaveLength(2);
  });
});
