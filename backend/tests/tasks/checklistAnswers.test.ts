import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { uploadTestPhoto } from '../support/media.js';
import { answerTestItem, createTestTask, getTestTask, submitTestTask } from '../support/tasks.js';
import { START_TIME, startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { employee } = await createTestWorkspace(server);

const FRIDGE_ITEM = { kind: 'number', expectedMin: 0, expectedMax: 5 };

function createTaskWithItem(definition: object) {
  return createTestTask(employee, {
    checklistItems: [{ label: 'Item', required: true, ...definition }],
  });
}

describe('PATCH /tasks/:id/checklist-items/:itemId', () => {
  it('starts an open task', async () => {
    const task = await createTaskWithItem({ kind: 'tick' });
    await answerTestItem(employee, task, { checked: true }).expect(200);
    expect(await getTestTask(employee, task.id)).toMatchObject({
      status: 'in_progress',
      startedAt: START_TIME,
    });
  });

  it('returns 422 and stores nothing when numberValue exceeds max', async () => {
    const task = await createTaskWithItem({ kind: 'number', min: 0, max: 100 });
    const response = await answerTestItem(employee, task, { numberValue: 140 }).expect(422);
    expect(response.body.error.code).toBe('NUMBER_OUT_OF_RANGE');
    expect(await getTestTask(employee, task.id)).toEqual(task);
  });

  it.each([
    ['a field of another kind', { kind: 'tick' }, { numberValue: 1 }],
    ['an unknown option', { kind: 'choice', options: ['Full', 'Half'] }, { textValue: 'Empty' }],
    ['a photoKey that was not uploaded', { kind: 'photo' }, { photoKey: randomUUID() }],
  ])('returns 422 for %s', async (_case, definition, answer) => {
    const task = await createTaskWithItem(definition);
    expect((await answerTestItem(employee, task, answer)).status).toBe(422);
  });

  it('stores a photo with its source', async () => {
    const task = await createTaskWithItem({ kind: 'photo' });
    const photoKey = await uploadTestPhoto(employee);
    await answerTestItem(employee, task, { photoKey }).expect(200);
    expect((await getTestTask(employee, task.id)).checklistItems).toMatchObject([
      { photoKey, photoSource: 'camera' },
    ]);
  });

  it('returns 409 after submission', async () => {
    const task = await createTaskWithItem({ kind: 'tick', required: false });
    await submitTestTask(employee, task.id);
    expect((await answerTestItem(employee, task, { checked: true })).status).toBe(409);
  });

  it('flags a reading outside the expected range', async () => {
    const task = await createTaskWithItem(FRIDGE_ITEM);
    await answerTestItem(employee, task, { numberValue: 9 }).expect(200);
    expect((await getTestTask(employee, task.id)).flaggedItemCount).toBe(1);
  });

  it('counts every one of 20 concurrent ticks', async () => {
    const checklistItems = Array.from({ length: 20 }, (_, index) => ({
      label: `Item ${index}`,
      kind: 'tick',
    }));
    const task = await createTestTask(employee, { checklistItems });
    await Promise.all(
      checklistItems.map((_, index) =>
        answerTestItem(employee, task, { checked: true }, index).expect(200),
      ),
    );
    expect(await getTestTask(employee, task.id)).toMatchObject({
      filledItemCount: 20,
      version: 21,
    });
  });
});

describe('the checklist check of a submission', () => {
  it.each([
    ['a tick', { kind: 'tick' }, { checked: true }],
    ['the number 0', { kind: 'number' }, { numberValue: 0 }],
    ['a text', { kind: 'text' }, { textValue: 'Bay 4' }],
    ['an option', { kind: 'choice', options: ['Full', 'Half'] }, { textValue: 'Half' }],
    ['a pass', { kind: 'pass_fail' }, { result: 'pass' }],
    ['a fail with a note', { kind: 'pass_fail' }, { result: 'fail', note: 'Soft pedal' }],
    ['a flagged reading with a note', FRIDGE_ITEM, { numberValue: 9, note: 'Moved the stock' }],
  ])('accepts %s', async (_case, definition, answer) => {
    const task = await createTaskWithItem(definition);
    await answerTestItem(employee, task, answer).expect(200);
    expect((await employee.api.post(`/tasks/${task.id}/submit`)).status).toBe(200);
  });

  it.each([
    ['a missing photo', { kind: 'photo' }, {}, 'answer is required'],
    ['a blank text', { kind: 'text' }, { textValue: ' ' }, 'answer is required'],
    ['a fail without a note', { kind: 'pass_fail' }, { result: 'fail' }, 'note is required'],
    [
      'not_checked without a note',
      { kind: 'pass_fail' },
      { result: 'not_checked' },
      'note is required',
    ],
    [
      'an optional flagged reading without a note',
      { ...FRIDGE_ITEM, required: false },
      { numberValue: 9 },
      'note is required',
    ],
  ])('returns 422 for %s', async (_case, definition, answer, expectedMessage) => {
    const task = await createTaskWithItem(definition);
    await employee.api.post(`/tasks/${task.id}/start`).expect(200);
    await answerTestItem(employee, task, answer).expect(200);
    const response = await employee.api.post(`/tasks/${task.id}/submit`).expect(422);
    expect(response.body.error.fields).toEqual({ [task.checklistItems[0].id]: expectedMessage });
  });
});
