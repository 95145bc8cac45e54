/** Reads series as the API shows them. */
import { sql } from 'kysely';

import { createNotFoundError } from '../../errors.js';
import type { Caller } from '../../policies/members.js';
import type { TaskSeries } from '../../schemas/taskSeries.js';
import type { MemberContext } from '../context.js';
import { getCalendar } from '../generation/workspaceCalendar.js';
import { isManagedBy } from '../members/team.js';
import { canEditSeries, selectSeries, type SeriesWithRelations } from './seriesAccess.js';

const MAX_PAUSED_SERIES_COUNT = 200;

function canSeeSeries(caller: Caller, series: SeriesWithRelations): boolean {
  const isParticipant = [series.assigneeId, ...series.followerIds].includes(caller.id);
  return !series.isPrivate || isParticipant || canEditSeries(caller, series);
}

function toTaskSeries(caller: Caller, series: SeriesWithRelations, today: string): TaskSeries {
  const { pausedFrom: from, pausedUntil: until } = series;
  return {
    ...series,
    pause: from && until && until >= today ? { from, until } : null,
    canEdit: canEditSeries(caller, series),
  };
}

export async function getSeries(context: MemberContext, seriesId: string): Promise<TaskSeries> {
  const { caller } = context;
  const series = await selectSeries(context).where('id', '=', seriesId).executeTakeFirst();
  if (!series || !canSeeSeries(caller, series)) throw createNotFoundError('series', seriesId);
  const { today } = await getCalendar(context, caller.workspaceId);
  return toTaskSeries(caller, series, today);
}

/** A paused series may have no task through which to reach it. */
export async function listPausedSeries(context: MemberContext): Promise<{ items: TaskSeries[] }> {
  const { caller } = context;
  const { today } = await getCalendar(context, caller.workspaceId);
  const rows = await selectSeries(context)
    .where('pausedUntil', '>=', today)
    .where(
      sql<boolean>`(${caller.id} in (creator_id, assignee_id) or ${isManagedBy(caller, 'taskSeries.assigneeId')})`,
    )
    .orderBy('pausedUntil')
    .orderBy('id')
    .limit(MAX_PAUSED_SERIES_COUNT)
    .execute();
  return { items: rows.map((series) => toTaskSeries(caller, series, today)) };
}
