/** The grid of a team's members and KPIs, with the team's task figures. */
import { sql } from 'kysely';

import { isAnyOf } from '../../db/expressions.js';
import { getStartOfDay, shiftDate } from '../../policies/calendar.js';
import type { TeamPerformance, TeamPerformanceQuery } from '../../schemas/kpiResults.js';
import type { MemberContext } from '../context.js';
import { getCalendar } from '../generation/workspaceCalendar.js';
import { selectKpiMembers } from './kpiMembers.js';
import { loadSelectedPoints } from './kpiPoints.js';
import { selectKpiSummaries } from './readKpis.js';

const ON_TIME_DAY_COUNT = 7;

/** The on-time rate leaves out tasks reported as not done, and those that can still be on time. */
function getTeamStats(
  { db, caller, clock }: MemberContext,
  memberIds: string[],
  { endDate, timeZone }: { endDate: string; timeZone: string },
): Promise<TeamPerformance['stats']> {
  const isTeamTask = sql<boolean>`workspace_id = ${caller.workspaceId} and ${isAnyOf('assigneeId', memberIds)}`;
  const onTimePercent = sql<number | null>`(
    select 100 * count(*) filter (where submitted_at <= due_at) / nullif(count(*), 0)
    from tasks
    where ${isTeamTask} and not_done_reason is null
      and due_at >= ${getStartOfDay(shiftDate(endDate, 1 - ON_TIME_DAY_COUNT), timeZone)}
      and due_at < ${getStartOfDay(shiftDate(endDate, 1), timeZone)}
      and (submitted_at is not null or due_at < ${clock.now()})
  )`;
  return db
    .selectFrom('tasks')
    .select([
      sql<number>`count(*) filter (where status = 'overdue')`.as('overdueCount'),
      sql<number>`count(*) filter (where status = 'submitted')`.as('awaitingReviewCount'),
      onTimePercent.as('onTimePercent'),
    ])
    .where(isTeamTask)
    .where(sql<boolean>`status in ('overdue', 'submitted')`)
    .executeTakeFirstOrThrow();
}

export async function getTeamPerformance(
  context: MemberContext,
  { jobRoleId, date }: TeamPerformanceQuery,
): Promise<TeamPerformance> {
  const { today, timeZone } = await getCalendar(context, context.caller.workspaceId);
  const teamQuery = selectKpiMembers(context).where('active', '=', true);
  const team = await (
    jobRoleId ? teamQuery.where('jobRoleId', '=', jobRoleId) : teamQuery
  ).execute();
  const kpis = await selectKpiSummaries(context)
    .where('archivedAt', 'is', null)
    .where(isAnyOf('jobRoleId', [...new Set(team.map((member) => member.jobRoleId))]))
    .execute();

  const rows = team.flatMap(({ id, displayName, jobRoleId }) => {
    const roleKpis = kpis.filter((kpi) => kpi.jobRoleId === jobRoleId);
    return jobRoleId && roleKpis.length > 0 ? [{ id, displayName, jobRoleId, roleKpis }] : [];
  });
  const pairs = rows.flatMap((row) => row.roleKpis.map((kpi) => ({ kpi, memberId: row.id })));
  const memberIds = team.map((member) => member.id);
  const [getSelectedPoint, stats] = await Promise.all([
    loadSelectedPoints(context, pairs, { date, today }),
    getTeamStats(context, memberIds, { endDate: date ?? today, timeZone }),
  ]);

  const members = rows.map(({ roleKpis, ...member }) => ({
    ...member,
    cells: roleKpis.map((kpi) => getSelectedPoint(kpi, member.id)),
  }));
  return { today, stats, kpis, members };
}
