import { describe, expect, it } from 'vitest';

import { uploadTestPhoto } from '../support/media.js';
import {
  answerTestItem,
  createTestTask,
  listTestEvents,
  submitTestTask,
} from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();
const { admin, manager, employee } = await createTestWorkspace(server);

async function editTask(member: TestMember, taskId: string, fields: object) {
  return (await member.api.patch(`/tasks/${taskId}`).send(fields).expect(200)).body;
}

async function createAnsweredTask() {
  const task = await createTestTask(manager, {
    assigneeId: employee.id,
    checklistItems: [{ label: 'Battery', kind: 'number' }],
  });
  await answerTestItem(employee, task, { numberValue: 42 }).expect(200);
  return task;
}

describe('per-field merge', () => {
  it('keeps both of two stale edits to different fields', async () => {
    const task = await createTestTask(manager);
    await editTask(admin, task.id, { baseVersion: 1, title: 'Van check' });
    expect(
      await editTask(manager, task.id, { baseVersion: 1, description: 'Bay 4' }),
    ).toMatchObject({
      title: 'Van check',
      description: 'Bay 4',
      overwrittenFields: [],
      version: 3,
    });
  });

  it('lets the later write win and reports the overwritten field', async () => {
    const task = await createTestTask(manager);
    await editTask(admin, task.id, { baseVersion: 1, title: 'First' });
    expect(await editTask(manager, task.id, { baseVersion: 1, title: 'Second' })).toMatchObject({
      title: 'Second',
      overwrittenFields: ['title'],
    });
  });

  it('reports nothing when both sessions wrote the same value', async () => {
    const task = await createTestTask(manager);
    await editTask(admin, task.id, { baseVersion: 1, title: 'Same' });
    expect(
      (await editTask(manager, task.id, { baseVersion: 1, title: 'Same' })).overwrittenFields,
    ).toEqual([]);
  });

  it('reports nothing when a session overwrites its own write', async () => {
    const task = await createTestTask(manager);
    await editTask(manager, task.id, { baseVersion: 1, title: 'First' });
    expect(
      (await editTask(manager, task.id, { baseVersion: 1, title: 'Second' })).overwrittenFields,
    ).toEqual([]);
  });

  it('keeps the replaced value in the history', async () => {
    const task = await createTestTask(manager, { title: 'Old title' });
    await editTask(manager, task.id, { title: 'New title' });
    const [event] = await listTestEvents(manager, task.id);
    expect(event.changes).toEqual([
      { field: 'title', oldValue: 'Old title', newValue: 'New title' },
    ]);
  });
});

describe('editing the checklist', () => {
  it('keeps the answer of an item that is renamed and moved', async () => {
    const task = await createAnsweredTask();
    const checklistItems = [
      { label: 'Horn', kind: 'tick' },
      { ...task.checklistItems[0], label: 'Charge' },
    ];
    expect(await editTask(manager, task.id, { checklistItems })).toMatchObject({
      checklistItemCount: 2,
      filledItemCount: 1,
      checklistItems: [{ label: 'Horn' }, { label: 'Charge', numberValue: 42 }],
    });
  });

  it('clears an answer that the new range rejects', async () => {
    const task = await createAnsweredTask();
    const editedTask = await editTask(manager, task.id, {
      checklistItems: [{ ...task.checklistItems[0], max: 10 }],
    });
    expect(editedTask.checklistItems[0].numberValue).toBeNull();
  });

  it('keeps the version when the checklist is unchanged', async () => {
    const task = await createAnsweredTask();
    expect(
      (await editTask(manager, task.id, { checklistItems: task.checklistItems })).version,
    ).toBe(2);
  });

  it('returns 409 after submission', async () => {
    const task = await createAnsweredTask();
    await submitTestTask(employee, task.id);
    expect((await manager.api.patch(`/tasks/${task.id}`).send({ checklistItems: [] })).status).toBe(
      409,
    );
  });
});

describe('DELETE /tasks/:id', () => {
  it.each(['checklistItems', 'comments', 'taskAttachments'] as const)(
    'removes the rows of %s',
    async (table) => {
      const task = await createAnsweredTask();
      await employee.api.post(`/tasks/${task.id}/comments`).send({ body: 'On it' }).expect(201);
      await employee.api
        .post(`/tasks/${task.id}/attachments`)
        .send({ mediaKey: await uploadTestPhoto(employee) })
        .expect(201);
      await manager.api.delete(`/tasks/${task.id}`).expect(204);
      expect(
        await server.db.selectFrom(table).select('id').where('taskId', '=', task.id).execute(),
      ).toEqual([]);
    },
  );
});
