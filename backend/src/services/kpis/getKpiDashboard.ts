/** One member's KPIs, each with its selected period and its last 12 periods. */
import { sql } from 'kysely';

import { shiftPeriod } from '../../policies/calendar.js';
import { isChartedPoint } from '../../policies/kpis.js';
import type { DashboardQuery, KpiDashboard } from '../../schemas/kpiResults.js';
import type { KpiSummary } from '../../schemas/kpis.js';
import type { MemberContext } from '../context.js';
import { getCalendar } from '../generation/workspaceCalendar.js';
import { getKpiMember, type KpiMember } from './kpiMembers.js';
import { listPointKeys, loadKpiPoints, loadSelectedPoints } from './kpiPoints.js';
import { selectKpiPeriodStart, selectKpiSummaries } from './readKpis.js';

const CHART_PERIOD_COUNT = 12;

/** The KPIs of the member's job role, and any other that has a value in the period of `date`. */
function listMemberKpis(
  context: MemberContext,
  member: KpiMember,
  date: string | undefined,
): Promise<KpiSummary[]> {
  const hasValue = date
    ? sql`exists (
        select from kpi_values
        where workspace_id = kpis.workspace_id and member_id = ${member.id} and kpi_id = kpis.id
          and period_start = ${selectKpiPeriodStart(date)}
      )`
    : sql`false`;
  return selectKpiSummaries(context)
    .where(
      sql<boolean>`((job_role_id = ${member.jobRoleId} and archived_at is null) or ${hasValue})`,
    )
    .execute();
}

/** The range of a daily KPI is extended to contain 12 working days. */
function getChartStart({ period }: KpiSummary, endDate: string, workingDays: number[]): string {
  const periodCount =
    period === 'daily'
      ? Math.ceil(CHART_PERIOD_COUNT / workingDays.length) * 7
      : CHART_PERIOD_COUNT;
  return shiftPeriod(endDate, period, 1 - periodCount);
}

export async function getKpiDashboard(
  context: MemberContext,
  { memberId = context.caller.id, date }: DashboardQuery,
): Promise<KpiDashboard> {
  const member = await getKpiMember(context, memberId);
  const { today, workingDays } = await getCalendar(context, context.caller.workspaceId);
  const endDate = date ?? today;
  const charts = (await listMemberKpis(context, member, date)).map((kpi) => ({
    kpi,
    memberId,
    keys: listPointKeys({ kpi, memberId }, getChartStart(kpi, endDate, workingDays), endDate),
  }));
  const [getPoint, getSelectedPoint] = await Promise.all([
    loadKpiPoints(
      context,
      charts.flatMap(({ keys }) => keys),
    ),
    loadSelectedPoints(context, charts, { date, today }),
  ]);

  const cards = charts.map(({ kpi, keys }) => ({
    kpi,
    current: getSelectedPoint(kpi, memberId),
    points: keys
      .map(getPoint)
      .filter((point) => isChartedPoint(kpi.period, point, workingDays))
      .slice(-CHART_PERIOD_COUNT),
  }));
  return { today, cards };
}
