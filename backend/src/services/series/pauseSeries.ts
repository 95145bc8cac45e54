/** Pauses a series between two dates, or resumes it. */
import { sql } from 'kysely';

import { isAnyOf } from '../../db/expressions.js';
import { createFieldError } from '../../errors.js';
import { getInstant, getLocalDate, getStartOfDay, shiftDate } from '../../policies/calendar.js';
import { isDatePaused } from '../../policies/recurrence.js';
import type { PauseInput, TaskSeries } from '../../schemas/taskSeries.js';
import type { MemberContext } from '../context.js';
import { insertGeneratedTasks } from '../generation/insertGeneratedTasks.js';
import { deleteMatchingTasks } from '../tasks/deleteMatchingTasks.js';
import { HAS_NO_ACTIVITY } from '../tasks/taskExpressions.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';
import { advanceSeries, createSeriesTaskGroup } from './advanceSeries.js';
import { insertSkippedOccurrences } from './occurrences.js';
import { getSeries } from './readSeries.js';
import { lockEditableSeries, updateSeriesRow, type LockedSeries } from './seriesAccess.js';

/** A task that is already past due stays, so that a pause cannot hide a missed one. */
async function skipPausedTasks(
  context: MemberContext & TransactionHooks,
  { workspaceId, id, calendar }: LockedSeries,
  { from, until }: PauseInput,
): Promise<void> {
  const tasks = await deleteMatchingTasks(
    context,
    workspaceId,
    sql`series_id = ${id} and ${HAS_NO_ACTIVITY} and due_at >= ${context.clock.now()}
      and due_at >= ${getStartOfDay(from, calendar.timeZone)}
      and due_at < ${getStartOfDay(shiftDate(until, 1), calendar.timeZone)}`,
  );
  await insertSkippedOccurrences(context, tasks, 'paused');
}

/** Recreates the tasks, due today or later, that an earlier pause removed and this one does not cover. */
async function restoreUnpausedTasks(
  context: MemberContext & TransactionHooks,
  series: LockedSeries,
): Promise<void> {
  const { workspaceId, timeZone, today } = series.calendar;
  const isInSeries = sql<boolean>`workspace_id = ${workspaceId} and series_id = ${series.id}`;
  const pausedOccurrences = await context.db
    .selectFrom('skippedOccurrences')
    .select(['periodStart', 'dueAt'])
    .where(isInSeries)
    .where('reason', '=', 'paused')
    .where('dueAt', '>=', getStartOfDay(today, timeZone))
    .execute();
  const occurrences = pausedOccurrences
    .map(({ periodStart, dueAt }) => ({ periodStart, dueDate: getLocalDate(dueAt, timeZone) }))
    .filter(({ dueDate }) => !isDatePaused(series, dueDate))
    .map(({ periodStart, dueDate }) => ({
      periodStart,
      dueAt: getInstant(dueDate, series.dueTime, timeZone),
    }));
  const periodStarts = occurrences.map(({ periodStart }) => periodStart);
  await context.db
    .deleteFrom('skippedOccurrences')
    .where(isInSeries)
    .where(isAnyOf('periodStart', periodStarts))
    .execute();
  await insertGeneratedTasks(context, workspaceId, [createSeriesTaskGroup(series, occurrences)]);
}

/** Replaces the series' pause. A null `input` resumes the series. */
export async function setSeriesPause(
  context: MemberContext,
  seriesId: string,
  input: PauseInput | null,
): Promise<TaskSeries> {
  await getSeries(context, seriesId);
  await runTransaction(context, async (transaction) => {
    const series = await lockEditableSeries(transaction, seriesId);
    const { calendar } = series;
    if (input && input.until < calendar.today) {
      throw createFieldError('VALIDATION_FAILED', 'until', `until ${input.until} is in the past`);
    }

    // Occurrences that are already due are decided by the pause that applied to them.
    await advanceSeries(transaction, calendar, [seriesId]);
    const pause = { pausedFrom: input?.from ?? null, pausedUntil: input?.until ?? null };
    await updateSeriesRow(transaction.db, series, pause);
    await restoreUnpausedTasks(transaction, { ...series, ...pause });
    if (input) await skipPausedTasks(transaction, series, input);
    await advanceSeries(transaction, calendar, [seriesId]);
  });
  return getSeries(context, seriesId);
}
