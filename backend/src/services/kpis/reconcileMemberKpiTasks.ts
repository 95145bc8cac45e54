/** Makes one member's KPI tasks match their job role. */
import { sql } from 'kysely';

import type { Dependencies } from '../context.js';
import { NO_RECURRENCE, setTaskRecurrence } from '../generation/setTaskRecurrence.js';
import { lockCalendar } from '../generation/workspaceCalendar.js';
import { deleteMatchingTasks } from '../tasks/deleteMatchingTasks.js';
import { HAS_NO_ACTIVITY } from '../tasks/taskExpressions.js';
import type { TransactionHooks } from '../transaction.js';
import { ensureCurrentKpiTasks } from './kpiTasks.js';

/**
 * Call after a member joins, changes job role or is removed. Deletes the untouched tasks of KPIs
 * that no longer apply, and creates the current tasks of those that do. An active member keeps the
 * reports that are already overdue.
 */
export async function reconcileMemberKpiTasks(
  context: Dependencies & TransactionHooks,
  { workspaceId, id: memberId }: { workspaceId: string; id: string },
): Promise<void> {
  const { db, clock } = context;
  const calendar = await lockCalendar(context, workspaceId);
  const member = await db
    .selectFrom('members')
    .select(['active', 'jobRoleId'])
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const kpis = await db
    .selectFrom('kpis')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('archivedAt', 'is', null)
    .where('jobRoleId', '=', member.active ? member.jobRoleId : null)
    .execute();

  const isObsolete = sql<boolean>`assignee_id = ${memberId} and kpi_id is not null
    and kpi_id <> all(${kpis.map((kpi) => kpi.id)})`;
  const isDeletable = member.active ? sql`due_at >= ${clock.now()}` : sql`true`;
  await deleteMatchingTasks(
    context,
    workspaceId,
    sql`${isObsolete} and ${isDeletable} and ${HAS_NO_ACTIVITY}`,
  );
  await setTaskRecurrence(context, workspaceId, isObsolete, NO_RECURRENCE);
  for (const kpi of kpis) await ensureCurrentKpiTasks(context, calendar, kpi, memberId);
}
