/** Ends a series. Its existing tasks stay, and no longer repeat. */
import type { TaskSeries } from '../../schemas/taskSeries.js';
import type { MemberContext } from '../context.js';
import { NO_RECURRENCE } from '../generation/setTaskRecurrence.js';
import { runTransaction } from '../transaction.js';
import { getSeries } from './readSeries.js';
import {
  assertCanEditSeries,
  lockSeries,
  updateSeriesRow,
  type LockedSeries,
} from './seriesAccess.js';
import { copyRuleToTasks, type SeriesWrite } from './seriesFields.js';

export async function stopLockedSeries(write: SeriesWrite, series: LockedSeries): Promise<void> {
  const { db, caller, clock } = write;
  assertCanEditSeries(caller, series);
  await updateSeriesRow(db, series, {
    stoppedAt: clock.now(),
    pausedFrom: null,
    pausedUntil: null,
  });
  await copyRuleToTasks(write, series, NO_RECURRENCE);
}

export async function stopSeries(context: MemberContext, seriesId: string): Promise<TaskSeries> {
  await getSeries(context, seriesId);
  await runTransaction(context, async (transaction) => {
    const series = await lockSeries(transaction, seriesId);
    if (series) await stopLockedSeries(transaction, series);
  });
  return getSeries(context, seriesId);
}
