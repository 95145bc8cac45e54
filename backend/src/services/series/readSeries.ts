/** Reads series as the API shows them. */
import { sql } from 'kysely';

import { createNotFoundError } from '../../errors.js';
import { getInstant } from '../../policies/calendar.js';
import type { Caller } from '../../policies/members.js';
import { getDueDate } from '../../policies/recurrence.js';
import type { TaskSeries, TaskSeriesSummary } from '../../schemas/taskSeries.js';
import { createUnansweredItem } from '../checklists/checklistItems.js';
import type { MemberContext } from '../context.js';
import { getCalendar, type WorkspaceCalendar } from '../generation/workspaceCalendar.js';
import { isManagedBy } from '../members/team.js';
import { canEditSeries, selectSeries, type SeriesWithRelations } from './seriesAccess.js';

const MAX_IDLE_SERIES_COUNT = 200;

const IS_NEWEST_OCCURRENCE_SKIPPED = sql<boolean>`(
  select not exists (
    select from tasks
    where workspace_id = task_series.workspace_id and series_id = task_series.id
      and period_start > skipped.period_start
  )
  from skipped_occurrences skipped
  where workspace_id = task_series.workspace_id and series_id = task_series.id
  order by period_start desc limit 1
)`;

function canSeeSeries(caller: Caller, series: SeriesWithRelations): boolean {
  const isParticipant = [series.assigneeId, ...series.followerIds].includes(caller.id);
  return !series.isPrivate || isParticipant || canEditSeries(caller, series);
}

function createSeriesSummary(
  caller: Caller,
  series: SeriesWithRelations,
  { today, timeZone }: WorkspaceCalendar,
): TaskSeriesSummary {
  const { pausedFrom: from, pausedUntil: until } = series;
  return {
    ...series,
    pause: from && until && until >= today ? { from, until } : null,
    nextDueAt: getInstant(getDueDate(series, series.nextPeriodStart), series.dueTime, timeZone),
    canEdit: canEditSeries(caller, series),
  };
}

export async function getSeries(context: MemberContext, seriesId: string): Promise<TaskSeries> {
  const { caller } = context;
  const series = await selectSeries(context).where('id', '=', seriesId).executeTakeFirst();
  if (!series || !canSeeSeries(caller, series)) throw createNotFoundError('series', seriesId);
  const calendar = await getCalendar(context, caller.workspaceId);
  return {
    ...series,
    ...createSeriesSummary(caller, series, calendar),
    checklistItems: series.checklistItems.map(createUnansweredItem),
  };
}

/** A series is idle while it is paused or its newest occurrence has no task through which to reach it. */
export async function listIdleSeries(
  context: MemberContext,
): Promise<{ items: TaskSeriesSummary[] }> {
  const { caller } = context;
  const calendar = await getCalendar(context, caller.workspaceId);
  const rows = await selectSeries(context)
    .where(sql<boolean>`(paused_until >= ${calendar.today} or ${IS_NEWEST_OCCURRENCE_SKIPPED})`)
    .where('stoppedAt', 'is', null)
    .where(
      sql<boolean>`(${caller.id} in (creator_id, assignee_id) or ${isManagedBy(caller, 'taskSeries.assigneeId')})`,
    )
    .orderBy('nextPeriodStart')
    .orderBy('id')
    .limit(MAX_IDLE_SERIES_COUNT)
    .execute();
  return { items: rows.map((series) => createSeriesSummary(caller, series, calendar)) };
}
