/** Applies a task edit to the task's series: starts it, stops it, or changes its rule and fields. */
import { isDeepStrictEqual } from 'node:util';

import type { Updateable } from 'kysely';

import { toJsonb } from '../../db/expressions.js';
import type { Tasks } from '../../db/tables.generated.js';
import { ApiError } from '../../errors.js';
import { getLocalDate, getLocalTime } from '../../policies/calendar.js';
import { diffFields } from '../../policies/fieldMerge.js';
import { createCursor, createSchedule, type Schedule } from '../../policies/recurrence.js';
import type { PeriodType } from '../../schemas/recurrence.js';
import type { UpdateTaskInput } from '../../schemas/tasks.js';
import { listChecklistItems } from '../checklists/checklistItems.js';
import { assertCanAssignTo } from '../tasks/taskAccess.js';
import { IS_UNFINISHED } from '../tasks/taskExpressions.js';
import type { LockedTaskWrite } from '../tasks/writeTask.js';
import { getNewestOccurrence } from './occurrences.js';
import { assertCanEditSeries, updateSeriesRow, type LockedSeries } from './seriesAccess.js';
import { startSeries } from './startSeries.js';
import { stopLockedSeries } from './stopSeries.js';

export type RecurrenceColumns = Pick<
  Updateable<Tasks>,
  'recurrence' | 'recurrenceRule' | 'seriesId' | 'periodStart'
>;

const SHARED_FIELDS = [
  'title',
  'description',
  'assigneeId',
  'isPrivate',
  'sopId',
  'assetId',
  'followerIds',
] as const;

async function makeTaskRecurring(
  write: LockedTaskWrite,
  input: UpdateTaskInput,
  recurrence: PeriodType,
): Promise<RecurrenceColumns> {
  const editedTask = { ...write.task, ...input };
  await assertCanAssignTo(write, editedTask.assigneeId);
  return startSeries(write, {
    ...editedTask,
    recurrence,
    recurrenceRule: input.recurrenceRule ?? {},
    checklistItems: input.checklistItems ?? (await listChecklistItems(write.db, write.task)),
  });
}

async function updateSharedFields(
  write: LockedTaskWrite,
  series: LockedSeries,
  input: UpdateTaskInput,
): Promise<void> {
  const { values } = diffFields(series, input, SHARED_FIELDS);
  if (values.assigneeId) await assertCanAssignTo(write, values.assigneeId);
  await updateSeriesRow(write.db, series, {
    ...values,
    checklistItems: input.checklistItems && toJsonb(input.checklistItems),
    dueTime: input.dueAt ? getLocalTime(input.dueAt, series.calendar.timeZone) : series.dueTime,
  });
}

/** The schedule continues after the newest occurrence, so no existing or deleted one is repeated. */
async function rescheduleSeries(
  { db, task }: LockedTaskWrite,
  series: LockedSeries,
  schedule: Schedule,
  editedDueAt: Date,
): Promise<void> {
  const { workspaceId, timeZone, today } = series.calendar;
  const { periodStart, dueAt } = await getNewestOccurrence(db, series);
  const dueDate = getLocalDate(periodStart === task.periodStart ? editedDueAt : dueAt, timeZone);
  const anchorDate = dueDate > periodStart ? dueDate : periodStart;
  await updateSeriesRow(db, series, { ...schedule, ...createCursor(schedule, anchorDate, today) });
  await db
    .updateTable('tasks')
    .set(schedule)
    .where('workspaceId', '=', workspaceId)
    .where('seriesId', '=', series.id)
    .where(IS_UNFINISHED)
    .execute();
}

async function updateSeries(
  write: LockedTaskWrite,
  series: LockedSeries,
  input: UpdateTaskInput,
  recurrence: PeriodType,
): Promise<RecurrenceColumns> {
  const { timeZone } = series.calendar;
  const { dueAt = write.task.dueAt } = input;
  const dueDate = getLocalDate(dueAt, timeZone);
  const keepsRule = input.recurrenceRule === undefined && recurrence === series.recurrence;
  const rule = keepsRule ? series.recurrenceRule : (input.recurrenceRule ?? {});
  const schedule = createSchedule(recurrence, rule, dueDate);
  const isRuleChanged = !isDeepStrictEqual(schedule.recurrenceRule, series.recurrenceRule);
  if (!isRuleChanged && input.scope === 'this') return {};

  assertCanEditSeries(write.caller, series);
  if (input.scope === 'future') await updateSharedFields(write, series, input);
  if (isRuleChanged || dueDate !== getLocalDate(write.task.dueAt, timeZone)) {
    await rescheduleSeries(write, series, schedule, dueAt);
  }
  return schedule;
}

/** Returns the task's new columns. A rule belongs to the series, so it changes in either scope. */
export async function editSeries(
  write: LockedTaskWrite,
  series: LockedSeries | undefined,
  input: UpdateTaskInput,
): Promise<RecurrenceColumns> {
  const { task } = write;
  const { recurrence = task.recurrence } = input;
  if (task.kpiId) {
    if (recurrence === task.recurrence && !input.recurrenceRule) return {};
    throw new ApiError('FORBIDDEN', `recurrence of KPI task ${task.id} cannot change`);
  }
  if (recurrence === 'none') {
    if (series) await stopLockedSeries(write, series);
    return { recurrence, recurrenceRule: null };
  }
  return series
    ? updateSeries(write, series, input, recurrence)
    : makeTaskRecurring(write, input, recurrence);
}
