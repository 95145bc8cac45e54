/** Deletes a job role, and reports what uses one. */
import type { JobRoleUsage } from '../../schemas/jobRoles.js';
import type { MemberContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspace } from '../workspaces/workspaces.js';
import { getJobRole } from './readJobRoles.js';
import { replaceActivities } from './replaceActivities.js';

export async function getJobRoleUsage(context: MemberContext, id: string): Promise<JobRoleUsage> {
  const { db, caller, clock } = context;
  const reference = { workspaceId: caller.workspaceId, jobRoleId: id };
  const { memberCount } = await getJobRole(context, id);
  const { inviteCount } = await db
    .selectFrom('invites')
    .select(db.fn.countAll<number>().as('inviteCount'))
    .where((eb) => eb.and(reference))
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow();
  const { kpiCount } = await db
    .selectFrom('kpis')
    .select(db.fn.countAll<number>().as('kpiCount'))
    .where((eb) => eb.and(reference))
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return { memberCount, inviteCount, kpiCount };
}

async function detachJobRole(
  { db, caller, clock }: MemberContext,
  jobRoleId: string,
): Promise<void> {
  const reference = { workspaceId: caller.workspaceId, jobRoleId };
  for (const table of ['members', 'invites'] as const) {
    await db
      .updateTable(table)
      .set({ jobRoleId: null })
      .where((eb) => eb.and(reference))
      .execute();
  }
  await db
    .updateTable('kpis')
    .set({ archivedAt: clock.now() })
    .where((eb) => eb.and(reference))
    .where('archivedAt', 'is', null)
    .execute();
}

/** Members and invites lose the role, and its KPIs are archived. SOPs and tasks stay. */
export function deleteJobRole(context: MemberContext, id: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, caller, clock } = transaction;
    await lockWorkspace(db, caller.workspaceId);
    await getJobRole(transaction, id);
    await db
      .updateTable('jobRoles')
      .set({ deletedAt: clock.now() })
      .where((eb) => eb.and({ workspaceId: caller.workspaceId, id }))
      .execute();
    await replaceActivities(transaction, id, []);
    await detachJobRole(transaction, id);
  });
}
