/** Applies the deletion of a task to its series. */
import { sql } from 'kysely';

import type { SeriesScope } from '../../schemas/recurrence.js';
import { HAS_NO_ACTIVITY } from '../generation/retireTasks.js';
import { deleteMatchingTasks } from '../tasks/deleteMatchingTasks.js';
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
  const { caller, task } = write;
  const cause = { reason: 'deleted', actorId: caller.id } as const;
  await insertSkippedOccurrences(write, [task], cause);
  if (!series || scope === 'this') return;

  await stopLockedSeries(write, series);
  const laterTasks = await deleteMatchingTasks(
    write,
    task.workspaceId,
    sql`series_id = ${series.id} and period_start > ${task.periodStart} and ${HAS_NO_ACTIVITY}`,
  );
  await insertSkippedOccurrences(write, laterTasks, cause);
}
