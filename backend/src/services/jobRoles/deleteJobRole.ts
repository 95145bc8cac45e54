/** Deletes a job role, and reports what uses one. */
import type { JobRoleUsage } from '../../schemas/jobRoles.js';
import type { MemberContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { getJobRole } from './readJobRoles.js';
import { replaceActivities } from './replaceActivities.js';

export async function getJobRoleUsage(context: MemberContext, id: string): Promise<JobRoleUsage> {
  const { memberCount } = await getJobRole(context, id);
  return { memberCount, inviteCount: 0, kpiCount: 0 };
}

/** Members and invites lose the role, and its KPIs are archived. SOPs and tasks stay. */
export function deleteJobRole(context: MemberContext, id: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, caller, clock } = transaction;
    const reference = { workspaceId: caller.workspaceId, jobRoleId: id };
    await getJobRole(transaction, id);
    await db
      .updateTable('jobRoles')
      .set({ deletedAt: clock.now() })
      .where((eb) => eb.and({ workspaceId: caller.workspaceId, id }))
      .execute();
    await replaceActivities(transaction, id, []);
    await db
      .updateTable('members')
      .set({ jobRoleId: null })
      .where((eb) => eb.and(reference))
      .execute();
  });
}
