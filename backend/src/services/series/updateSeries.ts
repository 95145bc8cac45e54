/** Edits a series directly, for when it has no current task through which to edit it. */
import { getDueDate } from '../../policies/recurrence.js';
import type { UpdateSeriesInput } from '../../schemas/taskSeries.js';
import type { MemberContext } from '../context.js';
import { assertActiveMembers } from '../members/activeMembers.js';
import { runTransaction } from '../transaction.js';
import { advanceSeries } from './advanceSeries.js';
import { assignItemIds } from './laterTaskEdits.js';
import { getNewestOccurrence } from './occurrences.js';
import { getSeries } from './readSeries.js';
import { lockEditableSeries } from './seriesAccess.js';
import { rescheduleSeries, resolveSchedule, updateSharedFields } from './seriesFields.js';
import { stopLockedSeries } from './stopSeries.js';

/** The fields apply to the tasks that have not been created yet. */
export async function updateSeries(
  context: MemberContext,
  seriesId: string,
  input: UpdateSeriesInput,
): Promise<void> {
  await getSeries(context, seriesId);
  await runTransaction(context, async (transaction) => {
    const series = await lockEditableSeries(transaction, seriesId);
    const { recurrence = series.recurrence, followerIds = [] } = input;
    const newFollowerIds = followerIds.filter((id) => !series.followerIds.includes(id));
    await assertActiveMembers(transaction, 'followerIds', newFollowerIds);

    // Occurrences that are already due are created from the fields that applied to them.
    await advanceSeries(transaction, series.calendar, [seriesId]);
    await updateSharedFields(transaction, series, assignItemIds(input));
    if (recurrence === 'none') return stopLockedSeries(transaction, series);

    const dueDate = getDueDate(series, series.nextPeriodStart);
    const { schedule, isRuleChanged } = resolveSchedule(series, { ...input, recurrence }, dueDate);
    if (!isRuleChanged) return;
    const newestOccurrence = await getNewestOccurrence(transaction.db, series);
    await rescheduleSeries(transaction, series, schedule, newestOccurrence);
  });
}
