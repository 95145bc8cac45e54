import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestTask, DUE_AT } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { manager, employee, colleague } = await createTestWorkspace(server);

function postTask(fields: object) {
  return employee.api.post('/tasks').send({ title: 'Forklift check', dueAt: DUE_AT, ...fields });
}

describe('POST /tasks', () => {
  it('creates an open task assigned to the caller by default', async () => {
    expect(await createTestTask(employee)).toMatchObject({
      status: 'open',
      creatorId: employee.id,
      assigneeId: employee.id,
      dueAt: DUE_AT,
      version: 1,
    });
  });

  it('stores checklist items in order, unanswered', async () => {
    const task = await createTestTask(employee, {
      checklistItems: [
        { label: 'Horn works', kind: 'tick', required: true },
        { label: 'Battery', kind: 'number', min: 0, max: 99.5, unit: '%' },
      ],
    });
    expect(task.checklistItems).toMatchObject([
      { order: 0, label: 'Horn works', required: true, checked: false },
      { order: 1, label: 'Battery', min: 0, max: 99.5, unit: '%', numberValue: null },
    ]);
  });

  it('keeps client-generated ids', async () => {
    const fields = {
      id: randomUUID(),
      checklistItems: [{ id: randomUUID(), label: 'Horn', kind: 'tick' }],
    };
    expect(await createTestTask(employee, fields)).toMatchObject(fields);
  });

  it('lets an employee assign a task to their direct manager', async () => {
    expect((await postTask({ assigneeId: manager.id })).status).toBe(201);
  });

  it('returns 403 when an employee assigns a task to a colleague', async () => {
    expect((await postTask({ assigneeId: colleague.id })).status).toBe(403);
  });

  it('returns 422 when a follower belongs to another workspace', async () => {
    const other = await createTestWorkspace(server);
    const response = await postTask({ followerIds: [other.employee.id] }).expect(422);
    expect(response.body.error.code).toBe('MEMBER_NOT_ACTIVE');
  });

  it('returns 422 when assetId is unknown', async () => {
    const response = await postTask({ assetId: randomUUID() }).expect(422);
    expect(response.body.error.code).toBe('INVALID_REFERENCE');
  });

  it.each([
    ['title', { title: ' ab ' }],
    ['dueAt', { dueAt: '2027-03-01T17:00:00' }],
    ['checklistItems.0.max', { checklistItems: [{ label: 'A', kind: 'number', min: 5, max: 1 }] }],
    [
      'checklistItems.0.options',
      { checklistItems: [{ label: 'A', kind: 'choice', options: ['Only'] }] },
    ],
  ])('returns 422 and names an invalid %s', async (expectedField, fields) => {
    const response = await postTask(fields).expect(422);
    expect(Object.keys(response.body.error.fields)).toEqual([expectedField]);
  });
});
