/** The task editor's values: their defaults, validation, and conversion to a create or an edit. */

import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { set } from 'date-fns/set';
import * as v from 'valibot';

import type { RecurrenceRule, Task } from '../api';
import type { TaskInput } from '../sync/outbox/taskActions';
import { pickChangedFields } from './changedFields';
import { CHECKLIST_SCHEMA } from './checklistItemForm';
import { copyItemDefinition } from './checklistRules';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from './validation';

const MIN_TITLE_LENGTH = 3;
export const MAX_FOLLOWER_COUNT = 200;
const MAX_ASSET_COUNT = 200;

export const TASK_FORM_SCHEMA = v.pipe(
  v.object({
    title: v.pipe(
      createOptionalTextSchema(MAX_NAME_LENGTH),
      v.minCodePoints(
        MIN_TITLE_LENGTH,
        `Enter a title of at least ${MIN_TITLE_LENGTH} characters.`,
      ),
    ),
    description: createOptionalTextSchema(),
    assigneeId: v.string(),
    dueAt: v.pipe(
      v.date(),
      v.check((date) => date.getFullYear() > 2000 && date.getFullYear() < 2199, 'Check the year.'),
    ),
    recurrence: v.picklist(['none', 'daily', 'weekly', 'monthly']),
    weekdays: v.array(v.number()),
    // `weekday` and `dayOfMonth` are null while they follow `dueAt`.
    weekday: v.nullable(v.number()),
    dayOfMonth: v.nullable(v.number()),
    interval: v.number(),
    sopId: v.nullable(v.string()),
    assetIds: v.pipe(
      v.array(v.string()),
      v.maxLength(MAX_ASSET_COUNT, `Choose up to ${MAX_ASSET_COUNT} assets at a time.`),
    ),
    followerIds: v.pipe(
      v.array(v.string()),
      v.maxLength(MAX_FOLLOWER_COUNT, `Choose up to ${MAX_FOLLOWER_COUNT} followers.`),
    ),
    isPrivate: v.boolean(),
    checklistItems: CHECKLIST_SCHEMA,
  }),
  v.forward(
    v.check(
      ({ recurrence, weekdays }) => recurrence !== 'daily' || weekdays.length > 0,
      'Choose at least one day.',
    ),
    ['weekdays'],
  ),
);

export type TaskFormValues = v.InferInput<typeof TASK_FORM_SCHEMA>;

/** An existing task, or the next task of a series. */
export type EditedTask = Pick<Task, keyof TaskInput | 'kpiId' | 'status'>;

export const EMPTY_TASK_VALUES: TaskFormValues = {
  title: '',
  description: '',
  assigneeId: '',
  dueAt: new Date(0),
  recurrence: 'none',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  weekday: null,
  dayOfMonth: null,
  interval: 1,
  sopId: null,
  assetIds: [],
  followerIds: [],
  isPrivate: false,
  checklistItems: [],
};

/** Returns 17:00 today, or the end of today once 17:00 is less than an hour away. */
function getDefaultDueAt(now: Date): Date {
  const endOfWorkday = set(now, { hours: 17, minutes: 0, seconds: 0, milliseconds: 0 });
  return addHours(now, 1) <= endOfWorkday
    ? endOfWorkday
    : set(endOfWorkday, { hours: 23, minutes: 59 });
}

export function createNewTaskValues(
  assigneeId: string,
  assetId: string | undefined,
  now: Date,
): TaskFormValues {
  return {
    ...EMPTY_TASK_VALUES,
    assigneeId,
    dueAt: getDefaultDueAt(now),
    assetIds: assetId ? [assetId] : [],
  };
}

export function createEditedTaskValues(task: EditedTask): TaskFormValues {
  return {
    ...EMPTY_TASK_VALUES,
    ...task.recurrenceRule,
    title: task.title,
    description: task.description,
    assigneeId: task.assigneeId,
    recurrence: task.recurrence,
    sopId: task.sopId,
    followerIds: task.followerIds,
    isPrivate: task.isPrivate,
    checklistItems: task.checklistItems,
    dueAt: new Date(task.dueAt),
    assetIds: task.assetId ? [task.assetId] : [],
  };
}

export function buildRecurrenceRule({
  recurrence,
  dueAt,
  weekdays,
  weekday,
  dayOfMonth,
  interval,
}: TaskFormValues): RecurrenceRule | null {
  return {
    none: null,
    daily: { weekdays },
    weekly: { weekday: weekday ?? getISODay(dueAt), interval },
    monthly: { dayOfMonth: dayOfMonth ?? dueAt.getDate(), interval },
  }[recurrence];
}

function isDayOfRule(date: Date, { weekdays, weekday, dayOfMonth }: RecurrenceRule): boolean {
  if (dayOfMonth) return date.getDate() === Math.min(dayOfMonth, getDaysInMonth(date));
  return (weekdays ?? [weekday]).includes(getISODay(date));
}

/** A series begins with the task that is sent, so `dueAt` moves to the next day of the rule. */
export function getFirstDueAt(values: TaskFormValues): Date {
  const rule = buildRecurrenceRule(values);
  if (!rule) return values.dueAt;
  const candidates = Array.from({ length: 31 }, (_value, offset) => addDays(values.dueAt, offset));
  return candidates.find((date) => isDayOfRule(date, rule)) ?? values.dueAt;
}

function buildTaskInput(values: TaskFormValues): TaskInput {
  return {
    title: values.title.trim(),
    description: values.description.trim(),
    assigneeId: values.assigneeId,
    dueAt: values.dueAt.toISOString(),
    recurrence: values.recurrence,
    recurrenceRule: buildRecurrenceRule(values),
    sopId: values.sopId,
    assetId: values.assetIds[0] ?? null,
    followerIds: [...values.followerIds].sort(),
    isPrivate: values.isPrivate,
    checklistItems: values.checklistItems.map((item) => ({
      id: item.id,
      ...copyItemDefinition(item),
    })),
  };
}

/** Returns one input for each chosen asset, or a single input when none is chosen. */
export function buildNewTaskInputs(values: TaskFormValues): TaskInput[] {
  const input = buildTaskInput({ ...values, dueAt: getFirstDueAt(values) });
  return values.assetIds.length > 1
    ? values.assetIds.map((assetId) => ({ ...input, assetId }))
    : [input];
}

/** Returns only the changed fields, so that a concurrent edit of another field is kept. */
export function buildTaskChanges(
  initialValues: TaskFormValues,
  values: TaskFormValues,
): Partial<TaskInput> {
  const input = buildTaskInput(values);
  const changes = pickChangedFields(buildTaskInput(initialValues), input);
  const { recurrence, recurrenceRule } = input;
  // A rule has a meaning only together with its recurrence.
  return 'recurrenceRule' in changes ? { ...changes, recurrence, recurrenceRule } : changes;
}
