/** Applies the deletion of a task to its series. */
import { sql } from 'kysely';

import type { SeriesScope } from '../../schemas/recurrence.js';
import { recordRemovedChecks } from '../proof/removedChecks.js';
import { deleteMatchingTasks } from '../tasks/deleteMatchingTasks.js';
import { HAS_NO_ACTIVITY } from '../tasks/taskExpressions.js';
import type { LockedTaskWrite } from '../tasks/writeTask.js';
import { insertSkippedOccurrences } from './occurrences.js';
import type { LockedSeries } from './seriesAccess.js';
import { stopLockedSeries } from './stopSeries.js';

/** Scope `future` stops the series and deletes the later tasks that nobody has worked on. */
export async function deleteOccurrence(
  write: LockedTaskWrite,
  series: LockedSeries | undefined,
  scope: SeriesScope,
): Promise<void> {
  const { task } = write;
  await insertSkippedOccurrences(write, [task], 'deleted');
  if (!series || scope === 'this') return;

  await stopLockedSeries(write, series);
  const isLaterTask = sql<boolean>`series_id = ${series.id} and period_start > ${task.periodStart} and ${HAS_NO_ACTIVITY}`;
  await recordRemovedChecks(write, isLaterTask, 'deleted');
  const laterTasks = await deleteMatchingTasks(write, task.workspaceId, isLaterTask);
  await insertSkippedOccurrences(write, laterTasks, 'deleted');
}
