/** The task editor's validation, and the creates and edits that it builds. */

import * as v from 'valibot';

import {
  buildNewTaskInputs,
  buildTaskChanges,
  createEditedTaskValues,
  createNewTaskValues,
  TASK_FORM_SCHEMA,
} from '../../src/utils/taskForm';
import type { TaskFormValues } from '../../src/utils/taskForm';
import { buildTask } from '../support/taskFixtures';

const NEW_VALUES = {
  ...createNewTaskValues('assignee', undefined, new Date(2027, 2, 10, 8)),
  title: 'Van check',
};

const WEEKLY_VALUES = createEditedTaskValues(
  buildTask({
    recurrence: 'weekly',
    recurrenceRule: { weekday: 1 },
    followerIds: ['a', 'b'],
    assetId: 'van',
  }),
);

it.each([
  [2, false],
  [3, true],
  [120, true],
  [121, false],
])('validates a title of %i characters between spaces as %s', (length, expectedValidity) => {
  expect(v.is(TASK_FORM_SCHEMA, { ...NEW_VALUES, title: ` ${'🚚'.repeat(length)} ` })).toBe(
    expectedValidity,
  );
});

it('requires a weekday only while the task repeats daily', () => {
  expect(v.is(TASK_FORM_SCHEMA, { ...NEW_VALUES, weekdays: [], recurrence: 'daily' })).toBe(false);
  expect(v.is(TASK_FORM_SCHEMA, { ...NEW_VALUES, weekdays: [] })).toBe(true);
});

it('defaults dueAt to 17:00, or to the end of the day in the evening', () => {
  const eveningValues = createNewTaskValues('assignee', undefined, new Date(2027, 2, 10, 16, 30));

  expect(NEW_VALUES.dueAt).toEqual(new Date(2027, 2, 10, 17));
  expect(eveningValues.dueAt).toEqual(new Date(2027, 2, 10, 23, 59));
});

it.each([
  ['weekly', { weekday: 3, interval: 1 }],
  ['monthly', { dayOfMonth: 10, interval: 1 }],
] as const)('takes the day of a %s rule from dueAt by default', (recurrence, expectedRule) => {
  expect(buildNewTaskInputs({ ...NEW_VALUES, recurrence })[0]?.recurrenceRule).toEqual(
    expectedRule,
  );
});

it.each<[Partial<TaskFormValues>, Date]>([
  [{ recurrence: 'weekly', weekday: 3 }, new Date(2027, 1, 10, 17)],
  [{ recurrence: 'weekly', weekday: 1 }, new Date(2027, 1, 15, 17)],
  [{ recurrence: 'daily', weekdays: [6, 7] }, new Date(2027, 1, 13, 17)],
  [{ recurrence: 'monthly', dayOfMonth: 9 }, new Date(2027, 2, 9, 17)],
  [{ recurrence: 'monthly', dayOfMonth: 31 }, new Date(2027, 1, 28, 17)],
])('moves the first task of %j from Wednesday 10 February to %p', (fields, expectedDueAt) => {
  const [input] = buildNewTaskInputs({
    ...NEW_VALUES,
    dueAt: new Date(2027, 1, 10, 17),
    ...fields,
  });

  expect(input?.dueAt).toBe(expectedDueAt.toISOString());
});

it('builds one series for each chosen asset', () => {
  const inputs = buildNewTaskInputs({
    ...NEW_VALUES,
    recurrence: 'daily',
    assetIds: ['van1', 'van2'],
  });

  expect(inputs).toMatchObject([
    { recurrence: 'daily', assetId: 'van1' },
    { recurrence: 'daily', assetId: 'van2' },
  ]);
});

it('builds an edit from the changed fields only', () => {
  const values = { ...WEEKLY_VALUES, title: 'New title', assetIds: [], followerIds: ['b', 'a'] };

  expect(buildTaskChanges(WEEKLY_VALUES, values)).toEqual({ title: 'New title', assetId: null });
});

it('sends recurrence together with a changed rule', () => {
  expect(buildTaskChanges(WEEKLY_VALUES, { ...WEEKLY_VALUES, interval: 2 })).toEqual({
    recurrence: 'weekly',
    recurrenceRule: { weekday: 1, interval: 2 },
  });
});

it('leaves the rule unchanged when one occurrence moves to another weekday', () => {
  const dueAt = new Date('2027-03-04T09:00:00.000Z');

  expect(buildTaskChanges(WEEKLY_VALUES, { ...WEEKLY_VALUES, dueAt })).toEqual({
    dueAt: dueAt.toISOString(),
  });
});
