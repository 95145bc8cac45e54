/** Creates the next tasks of series. The job, an approval and an edit all call `advanceSeries`. */
import { sql } from 'kysely';

import { isAnyOf, toJsonb } from '../../db/expressions.js';
import { getInstant } from '../../policies/calendar.js';
import { planOccurrences } from '../../policies/recurrence.js';
import { createUnansweredItem } from '../checklists/checklistItems.js';
import type { Dependencies } from '../context.js';
import { insertGeneratedTasks, type TaskGroup } from '../generation/insertGeneratedTasks.js';
import { runDueWorkspaces } from '../generation/runDueWorkspaces.js';
import { lockCalendar, type WorkspaceCalendar } from '../generation/workspaceCalendar.js';
import type { LockedTaskWrite } from '../tasks/writeTask.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';
import {
  getNewestOccurrence,
  insertSkippedOccurrences,
  type DueOccurrence,
} from './occurrences.js';
import { updateSeriesRow, type LockedSeries, type SeriesRow } from './seriesAccess.js';

const BATCH_SIZE = 200;

const EARLIEST_RUN_DATE = sql<string | null>`(
  select min(next_run_date) from task_series
  where workspace_id = workspaces.id and stopped_at is null
)`;

export function createSeriesTaskGroup(series: SeriesRow, occurrences: DueOccurrence[]): TaskGroup {
  const { id, creatorId, assigneeId, checklistItems } = series;
  return {
    ...series,
    seriesId: id,
    kpiId: null,
    checklistItems: checklistItems.map(createUnansweredItem),
    instances: occurrences.map(({ periodStart, dueAt }) => ({
      creatorId,
      assigneeId,
      periodStart,
      dueAt,
    })),
  };
}

/** Creates or skips every occurrence whose run date has come, and moves the cursors past them. */
export async function advanceSeries(
  context: Dependencies & TransactionHooks,
  { workspaceId, timeZone, today }: WorkspaceCalendar,
  seriesIds: string[],
): Promise<void> {
  const dueSeries = await context.db
    .selectFrom('taskSeries')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where(isAnyOf('id', seriesIds))
    .where('stoppedAt', 'is', null)
    .where('nextRunDate', '<=', today)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const plans = dueSeries
    .map((series) => ({ series, ...planOccurrences(series, today) }))
    .filter((plan) => plan.occurrences.length > 0)
    .map(({ series, cursor, occurrences }) => ({
      series,
      cursor: { id: series.id, ...cursor },
      occurrences: occurrences.map((occurrence) => ({
        ...occurrence,
        dueAt: getInstant(occurrence.dueDate, series.dueTime, timeZone),
      })),
    }));
  if (plans.length === 0) return;

  const taskGroups = plans.map(({ series, occurrences }) =>
    createSeriesTaskGroup(
      series,
      occurrences.filter(({ isPaused }) => !isPaused),
    ),
  );
  const pausedOccurrences = plans.flatMap(({ series, occurrences }) =>
    occurrences
      .filter(({ isPaused }) => isPaused)
      .map((occurrence) => ({ ...series, ...occurrence, seriesId: series.id })),
  );
  await insertGeneratedTasks(context, workspaceId, taskGroups);
  await insertSkippedOccurrences(context, pausedOccurrences, 'paused');
  await sql`
    update task_series set next_period_start = "nextPeriodStart", next_run_date = "nextRunDate"
    from jsonb_to_recordset(${toJsonb(plans.map((plan) => plan.cursor))})
      as moved (id uuid, "nextPeriodStart" date, "nextRunDate" date)
    where workspace_id = ${workspaceId} and task_series.id = moved.id`.execute(context.db);
}

/** Creates the next task at once if the approved task is the newest occurrence of `series`. */
export async function advanceAfterApproval(
  write: LockedTaskWrite,
  series: LockedSeries,
): Promise<void> {
  const { periodStart } = await getNewestOccurrence(write.db, series);
  if (periodStart !== write.task.periodStart) return;
  await updateSeriesRow(write.db, series, { nextRunDate: series.calendar.today });
  await advanceSeries(write, series.calendar, [series.id]);
}

export function generateSeriesTasks(dependencies: Dependencies): Promise<void> {
  return runDueWorkspaces(dependencies, EARLIEST_RUN_DATE, async (workspaceId, today) => {
    const dueSeries = await dependencies.db
      .selectFrom('taskSeries')
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .where('stoppedAt', 'is', null)
      .where('nextRunDate', '<=', today)
      .execute();
    for (let offset = 0; offset < dueSeries.length; offset += BATCH_SIZE) {
      const seriesIds = dueSeries.slice(offset, offset + BATCH_SIZE).map(({ id }) => id);
      await runTransaction(dependencies, async (transaction) => {
        await advanceSeries(transaction, await lockCalendar(transaction, workspaceId), seriesIds);
      });
    }
  });
}
