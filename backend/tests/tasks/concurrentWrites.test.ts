import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { answerTestItem, createTestTask, getTestTask, listTestEvents } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { manager, employee } = await createTestWorkspace(server);

const ROUND_COUNT = 20;

function createTickTask() {
  const checklistItems = [{ label: 'Brakes', kind: 'tick', required: true }];
  return createTestTask(manager, { assigneeId: employee.id, checklistItems });
}

it('never accepts both a submission and the removal of a required tick', async () => {
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const task = await createTickTask();
    await answerTestItem(employee, task, { checked: true }).expect(200);

    const responses = await Promise.all([
      employee.api.post(`/tasks/${task.id}/submit`),
      answerTestItem(employee, task, { checked: false }),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  }
});

it('gives each of concurrent comments and edits its own version', async () => {
  const task = await createTickTask();

  await Promise.all(
    Array.from({ length: ROUND_COUNT }).flatMap((_value, index) => [
      employee.api.post(`/tasks/${task.id}/comments`).send({ body: 'Done' }).expect(201),
      manager.api
        .patch(`/tasks/${task.id}`)
        .send({ title: `Title ${index}` })
        .expect(200),
    ]),
  );

  const { comments, version } = await getTestTask(manager, task.id);
  expect(comments).toHaveLength(ROUND_COUNT);
  expect(version).toBe(2 * ROUND_COUNT + 1);
  expect(await listTestEvents(manager, task.id)).toHaveLength(version);
});

it('posts one comment for concurrent requests with one Idempotency-Key', async () => {
  const task = await createTickTask();
  const key = randomUUID();

  await Promise.all(
    Array.from({ length: ROUND_COUNT }, () =>
      employee.api
        .post(`/tasks/${task.id}/comments`)
        .set('Idempotency-Key', key)
        .send({ body: 'Done' })
        .expect(201),
    ),
  );

  expect((await getTestTask(manager, task.id)).comments).toHaveLength(1);
});

it('records the Idempotency-Key of an answer that changed nothing', async () => {
  const task = await createTickTask();
  const key = randomUUID();
  const untickItem = () =>
    answerTestItem(employee, task, { checked: false }).set('Idempotency-Key', key).expect(200);
  await untickItem();
  await answerTestItem(employee, task, { checked: true }).expect(200);

  const response = await untickItem();

  expect(response.body.checked).toBe(true);
});
