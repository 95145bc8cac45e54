/** Deletes a task, and records it so that its series or KPI does not create it again. */
import { sql } from 'kysely';

import { assertTaskPermission } from '../../policies/taskPermissions.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import type { SeriesScope } from '../../schemas/recurrence.js';
import type { MemberContext } from '../context.js';
import { assertNoOpenFault } from '../faults/assertNoOpenFault.js';
import { deleteOrphanedFaultReports } from '../faults/followUpTasks.js';
import { recordKpiTaskDeletion } from '../kpis/retireKpiTasks.js';
import { recordDeletedCheck } from '../proof/removedChecks.js';
import { deleteOccurrence } from '../series/deleteOccurrence.js';
import { writeTaskAndSeries } from '../series/seriesAccess.js';
import { deleteMatchingTasks } from './deleteMatchingTasks.js';

export async function deleteTask(
  context: MemberContext,
  taskId: string,
  scope: SeriesScope,
): Promise<void> {
  await writeTaskAndSeries(context, taskId, {}, async (write, series) => {
    const { caller, task } = write;
    assertTaskPermission(caller, task, 'canEdit');
    assertStatusAllows(task, 'delete');
    await assertNoOpenFault(write);

    await recordDeletedCheck(write);
    await deleteMatchingTasks(write, task.workspaceId, sql`id = ${taskId}`);
    await deleteOrphanedFaultReports(write);
    await recordKpiTaskDeletion(write);
    if (task.seriesId) await deleteOccurrence(write, series, scope);
  });
}
