/** Applies a task edit to the task's series: starts it, stops it, or changes its rule and fields. */
import type { Updateable } from 'kysely';

import type { Tasks } from '../../db/tables.generated.js';
import { ApiError } from '../../errors.js';
import { getLocalDate, getPeriodStart, shiftDate } from '../../policies/calendar.js';
import type { PeriodType } from '../../schemas/recurrence.js';
import type { UpdateTaskInput } from '../../schemas/tasks.js';
import { listChecklistItems } from '../checklists/checklistItems.js';
import { assertCanAssignTo } from '../tasks/assignees.js';
import type { LockedTaskWrite } from '../tasks/writeTask.js';
import { findPreviousOccurrence, getNewestOccurrence, type DueOccurrence } from './occurrences.js';
import { assertCanEditSeries, type LockedSeries } from './seriesAccess.js';
import { rescheduleSeries, resolveSchedule, updateSharedFields } from './seriesFields.js';
import { startSeries } from './startSeries.js';
import { stopLockedSeries } from './stopSeries.js';

export type RecurrenceColumns = Pick<
  Updateable<Tasks>,
  'recurrence' | 'recurrenceRule' | 'seriesId' | 'periodStart'
>;

/** A task of a stopped series repeats after that series' other tasks, so that none is duplicated. */
async function getAnchorDueAt({ db, task }: LockedTaskWrite, editedDueAt: Date): Promise<Date> {
  if (!task.seriesId) return editedDueAt;
  const latestTask = await db
    .selectFrom('tasks')
    .select('dueAt')
    .where('workspaceId', '=', task.workspaceId)
    .where('seriesId', '=', task.seriesId)
    .where('id', '<>', task.id)
    .where('dueAt', '>', editedDueAt)
    .orderBy('dueAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latestTask?.dueAt ?? editedDueAt;
}

async function makeTaskRecurring(
  write: LockedTaskWrite,
  input: UpdateTaskInput,
  recurrence: PeriodType,
): Promise<RecurrenceColumns> {
  const editedTask = { ...write.task, ...input };
  await assertCanAssignTo(write, editedTask.assigneeId);
  const firstTask = {
    ...editedTask,
    recurrence,
    recurrenceRule: input.recurrenceRule ?? {},
    checklistItems: input.checklistItems ?? (await listChecklistItems(write.db, write.task)),
  };
  return startSeries(write, firstTask, await getAnchorDueAt(write, editedTask.dueAt));
}

/**
 * The newest task takes an earlier period when it is moved there, so that the periods in between
 * get tasks. It stays after the previous occurrence, because periodStart orders and identifies them.
 */
function getMovedPeriodStart(
  duePeriodStart: string,
  { periodStart }: DueOccurrence,
  previousOccurrence: DueOccurrence | undefined,
): string {
  if (duePeriodStart >= periodStart) return periodStart;
  if (!previousOccurrence || duePeriodStart > previousOccurrence.periodStart) return duePeriodStart;
  return shiftDate(previousOccurrence.periodStart, 1);
}

async function applyEditToSeries(
  write: LockedTaskWrite,
  series: LockedSeries,
  input: UpdateTaskInput,
  recurrence: PeriodType,
): Promise<RecurrenceColumns> {
  const { timeZone } = series.calendar;
  const { dueAt = write.task.dueAt } = input;
  const dueDate = getLocalDate(dueAt, timeZone);
  const { schedule, isRuleChanged } = resolveSchedule(series, { ...input, recurrence }, dueDate);
  if (!isRuleChanged && input.scope === 'this') return {};

  assertCanEditSeries(write.caller, series);
  if (input.scope === 'future') await updateSharedFields(write, series, input);
  if (!isRuleChanged && dueDate === getLocalDate(write.task.dueAt, timeZone)) return schedule;

  const newestOccurrence = await getNewestOccurrence(write.db, series);
  if (newestOccurrence.periodStart !== write.task.periodStart) {
    await rescheduleSeries(write, series, schedule, newestOccurrence);
    return schedule;
  }
  const previousOccurrence = await findPreviousOccurrence(
    write.db,
    series,
    newestOccurrence.periodStart,
  );
  const periodStart = getMovedPeriodStart(
    getPeriodStart(dueDate, recurrence),
    newestOccurrence,
    previousOccurrence,
  );
  await rescheduleSeries(write, series, schedule, { periodStart, dueAt });
  return { ...schedule, periodStart };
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
    ? applyEditToSeries(write, series, input, recurrence)
    : makeTaskRecurring(write, input, recurrence);
}
