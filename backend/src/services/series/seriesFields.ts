/** Writes the fields and the rule of a locked series. */
import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import { toJsonb } from '../../db/expressions.js';
import { getLocalDate, getLocalTime } from '../../policies/calendar.js';
import { diffFields } from '../../policies/fieldMerge.js';
import { createCursor, createSchedule, type Schedule } from '../../policies/recurrence.js';
import type { Task } from '../../schemas/tasks.js';
import type { UpdateSeriesInput } from '../../schemas/taskSeries.js';
import type { MemberContext } from '../context.js';
import { setTaskRecurrence } from '../generation/setTaskRecurrence.js';
import { assertCanAssignTo } from '../tasks/assignees.js';
import type { LockedTask } from '../tasks/writeTask.js';
import type { TransactionHooks } from '../transaction.js';
import type { DueOccurrence } from './occurrences.js';
import { updateSeriesRow, type LockedSeries } from './seriesAccess.js';

export interface SeriesWrite extends MemberContext, TransactionHooks {
  /** Set when the series is changed through one of its tasks. */
  task?: LockedTask;
}

const SHARED_FIELDS = [
  'title',
  'description',
  'assigneeId',
  'isPrivate',
  'sopId',
  'assetId',
  'followerIds',
] as const;

export async function updateSharedFields(
  write: SeriesWrite,
  series: LockedSeries,
  input: UpdateSeriesInput,
): Promise<void> {
  const { values } = diffFields(series, input, SHARED_FIELDS);
  if (values.assigneeId) await assertCanAssignTo(write, values.assigneeId);
  await updateSeriesRow(write.db, series, {
    ...values,
    checklistItems: input.checklistItems && toJsonb(input.checklistItems),
    dueTime: input.dueAt ? getLocalTime(input.dueAt, series.calendar.timeZone) : series.dueTime,
  });
}

/** Leaves out `write.task`, whose own write sets its rule and its version. */
export function copyRuleToTasks(
  write: SeriesWrite,
  series: LockedSeries,
  rule: Pick<Task, 'recurrence' | 'recurrenceRule'>,
): Promise<void> {
  const isOtherTask = sql<boolean>`series_id = ${series.id} and id is distinct from ${write.task?.id ?? null}`;
  return setTaskRecurrence(write, series.workspaceId, isOtherTask, rule);
}

/** Returns the schedule of `series` after an edit. `dueDate` supplies a day that the rule omits. */
export function resolveSchedule(
  series: LockedSeries,
  { recurrence, recurrenceRule }: UpdateSeriesInput & Pick<Schedule, 'recurrence'>,
  dueDate: string,
): { schedule: Schedule; isRuleChanged: boolean } {
  const keepsRule = recurrenceRule === undefined && recurrence === series.recurrence;
  const rule = keepsRule ? series.recurrenceRule : (recurrenceRule ?? {});
  const schedule = createSchedule(recurrence, rule, dueDate);
  return {
    schedule,
    isRuleChanged: !isDeepStrictEqual(schedule.recurrenceRule, series.recurrenceRule),
  };
}

/** The schedule continues after the newest occurrence, so no existing or deleted one is repeated. */
export async function rescheduleSeries(
  write: SeriesWrite,
  series: LockedSeries,
  schedule: Schedule,
  newestOccurrence: DueOccurrence,
): Promise<void> {
  const { timeZone, today } = series.calendar;
  const { periodStart, dueAt } = newestOccurrence;
  const dueDate = getLocalDate(dueAt, timeZone);
  const cursor = createCursor(schedule, dueDate > periodStart ? dueDate : periodStart, today);
  await updateSeriesRow(write.db, series, { ...schedule, ...cursor });
  await copyRuleToTasks(write, series, schedule);
}
