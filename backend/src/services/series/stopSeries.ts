/** Ends a series. Its existing tasks stay, and no longer repeat. */
import { sql } from 'kysely';

import type { TaskSeries } from '../../schemas/taskSeries.js';
import type { MemberContext } from '../context.js';
import { clearRecurrence } from '../generation/retireTasks.js';
import { runTransaction } from '../transaction.js';
import { getSeries } from './readSeries.js';
import {
  assertCanEditSeries,
  lockSeries,
  updateSeriesRow,
  type LockedSeries,
} from './seriesAccess.js';

export async function stopLockedSeries(
  context: MemberContext,
  series: LockedSeries,
): Promise<void> {
  const { db, caller, clock } = context;
  assertCanEditSeries(caller, series);
  await updateSeriesRow(db, series, {
    stoppedAt: clock.now(),
    pausedFrom: null,
    pausedUntil: null,
  });
  await clearRecurrence(context, series.workspaceId, sql`series_id = ${series.id}`);
}

export async function stopSeries(context: MemberContext, seriesId: string): Promise<TaskSeries> {
  await getSeries(context, seriesId);
  await runTransaction(context, async (transaction) => {
    const series = await lockSeries(transaction, seriesId);
    if (series) await stopLockedSeries(transaction, series);
  });
  return getSeries(context, seriesId);
}
