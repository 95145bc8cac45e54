/** Refuses a change that would remove an open fault from its asset without a repair. */
import { ApiError } from '../../errors.js';
import type { LockedTaskWrite } from '../tasks/writeTask.js';

export async function assertNoOpenFault({ db, task }: LockedTaskWrite): Promise<void> {
  if (task.faultKey === null) return;
  const report = await db
    .selectFrom('faultReports')
    .select('id')
    .where((eb) => eb.and({ workspaceId: task.workspaceId, taskId: task.id, isWithdrawn: false }))
    .executeTakeFirst();
  if (report) {
    throw new ApiError(
      'FAULT_OPEN',
      `task ${task.id} is the follow-up of open fault report ${report.id}`,
    );
  }
}
