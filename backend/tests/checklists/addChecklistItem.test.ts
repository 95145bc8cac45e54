import { describe, expect, it } from 'vitest';

import { answerTestItem, createTestTask, getTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const TICK_ITEM = { label: 'Horn', kind: 'tick' };

const server = await startTestServer();
const { employee } = await createTestWorkspace(server);

function addItem(taskId: string) {
  return employee.api
    .post(`/tasks/${taskId}/checklist-items`)
    .send({ label: 'Hours', kind: 'number' });
}

describe('POST /tasks/:id/checklist-items', () => {
  it('appends the item and keeps the existing answers', async () => {
    const task = await createTestTask(employee, { checklistItems: [TICK_ITEM] });
    await answerTestItem(employee, task, { checked: true }).expect(200);

    const { body: item } = await addItem(task.id).expect(201);

    expect(await getTestTask(employee, task.id)).toMatchObject({
      version: item.version,
      checklistItemCount: 2,
      checklistItems: [
        { label: 'Horn', checked: true },
        { id: item.id, label: 'Hours', order: 1 },
      ],
    });
  });

  it('adds one item when the Idempotency-Key is repeated', async () => {
    const { id } = await createTestTask(employee);
    await addItem(id).set('Idempotency-Key', id).expect(201);
    await addItem(id).set('Idempotency-Key', id).expect(201);

    expect((await getTestTask(employee, id)).checklistItems).toHaveLength(1);
  });

  it('returns 422 when the checklist has 500 items', async () => {
    const { id } = await createTestTask(employee, { checklistItems: Array(500).fill(TICK_ITEM) });

    expect((await addItem(id).expect(422)).body.error.code).toBe('LIMIT_EXCEEDED');
  });

  it('returns 409 after submission', async () => {
    const { id } = await createTestTask(employee);
    await submitTestTask(employee, id);

    expect((await addItem(id).expect(409)).body.error.code).toBe('INVALID_STATUS');
  });
});
