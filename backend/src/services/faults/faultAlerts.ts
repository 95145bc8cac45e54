/** The `fault` notifications of a report. Each has the report's id, so a later note can find it. */
import { sql } from 'kysely';

import { isAnyOf } from '../../db/expressions.js';
import { describeFault, type ReportedAnswer } from '../../policies/faults.js';
import { selectRecentAbsences } from '../absences/absenceExpressions.js';
import { createNotifications } from '../notifications/createNotifications.js';
import type { ChangedTask } from '../tasks/changedTasks.js';
import type { TaskWrite } from '../tasks/writeTask.js';

type AlertedReport = ReportedAnswer & { id: string };

/** Returns the caller's direct manager, else the Admins, longest-serving first. */
export async function findResponsibleMemberIds({ db, caller }: TaskWrite): Promise<string[]> {
  const activeMembers = db
    .selectFrom('members')
    .select('id')
    .where((eb) => eb.and({ workspaceId: caller.workspaceId, active: true }));
  const manager = await activeMembers
    .where('id', '=', caller.managerId)
    .where('appRole', '<>', 'employee')
    .executeTakeFirst();
  if (manager) return [manager.id];
  const admins = await activeMembers.where('appRole', '=', 'admin').orderBy('createdAt').execute();
  return admins.map(({ id }) => id);
}

/** Returns the covers of those of `memberIds` who are away now. */
async function findCoverIds({ db, clock }: TaskWrite, memberIds: string[]): Promise<string[]> {
  const now = clock.now();
  const { rows } = await sql<{ coverId: string }>`
    select cover_id from ${selectRecentAbsences(now, memberIds)}
    where starts_at <= ${now} and ends_at > ${now}`.execute(db);
  return rows.map(({ coverId }) => coverId);
}

async function findRecipientIds(write: TaskWrite, followUp: ChangedTask): Promise<string[]> {
  const responsibleIds = [...(await findResponsibleMemberIds(write)), followUp.assigneeId];
  // A cover can open a private follow-up only as its assignee.
  const coverIds = followUp.isPrivate ? [] : await findCoverIds(write, responsibleIds);
  const memberIds = new Set([...responsibleIds, ...coverIds]);
  memberIds.delete(write.caller.id);
  return [...memberIds];
}

/** Replaces the earlier alerts of a report that was withdrawn and then made again. */
export async function sendFaultAlerts(
  write: TaskWrite,
  followUp: ChangedTask,
  report: AlertedReport,
): Promise<void> {
  const { workspaceId, id: taskId, title } = followUp;
  const memberIds = await findRecipientIds(write, followUp);
  await write.db
    .deleteFrom('notifications')
    .where((eb) => eb.and({ workspaceId, id: report.id }))
    .where(isAnyOf('memberId', memberIds))
    .execute();
  const body = describeFault(report);
  const alert = { workspaceId, id: report.id, type: 'fault', title, body, taskId } as const;
  await createNotifications(
    write,
    memberIds.map((memberId) => ({ ...alert, memberId, actorId: write.caller.id })),
  );
}

export async function updateFaultAlerts(
  write: TaskWrite,
  followUp: ChangedTask,
  report: AlertedReport,
): Promise<void> {
  const memberIds = await findRecipientIds(write, followUp);
  await write.db
    .updateTable('notifications')
    .set({ body: describeFault(report) })
    .where((eb) => eb.and({ workspaceId: followUp.workspaceId, id: report.id }))
    .where(isAnyOf('memberId', memberIds))
    .execute();
  write.afterCommit(() => {
    write.eventPublisher.publish({ memberIds }, 'notification:new', { taskId: followUp.id });
  });
}
