/** The KPI values of a member or a team as chart data. */
import { shiftDate } from '../../policies/calendar.js';
import { isChartedPoint } from '../../policies/kpis.js';
import type { KpiPoint, KpiReport, ReportQuery } from '../../schemas/kpiResults.js';
import type { KpiSummary } from '../../schemas/kpis.js';
import type { MemberContext } from '../context.js';
import { listPointKeys, loadKpiPoints } from './kpiPoints.js';
import { selectKpiSummaries } from './readKpis.js';
import {
  createReportSizeError,
  isSelectedValue,
  resolveReportSelection,
  type ReportSelection,
} from './reportSelection.js';
const MAX_CHART_COUNT = 300;
const MAX_CHART_DAY_COUNT = 731;
const MAX_POINT_COUNT = 20_000;

/** Pairs each member with the KPIs of their job role, and with any other that has a value in range. */
async function listReportedKpis(
  context: MemberContext,
  selection: ReportSelection,
): Promise<{ memberId: string; kpi: KpiSummary }[]> {
  const kpis = await selectKpiSummaries(context).execute();
  const pairsWithValues = await context.db
    .selectFrom(['kpis', 'kpiValues'])
    .select(['memberId', 'kpiId'])
    .distinct()
    .where(isSelectedValue(context, selection))
    .execute();
  const pairKeys = new Set(pairsWithValues.map(({ memberId, kpiId }) => `${memberId}/${kpiId}`));

  return selection.members.flatMap(({ id: memberId, active, jobRoleId }) =>
    kpis
      .filter((kpi) => {
        const isCurrent = active && !kpi.isArchived && kpi.jobRoleId === jobRoleId;
        return isCurrent || pairKeys.has(`${memberId}/${kpi.id}`);
      })
      .map((kpi) => ({ memberId, kpi })),
  );
}

/** Drops the periods before the first task and after the last, in which no report was requested. */
function trimToTaskRange(points: KpiPoint[]): KpiPoint[] {
  const hasTask = (point: KpiPoint): boolean => point.taskId !== null;
  return points.slice(points.findIndex(hasTask), points.findLastIndex(hasTask) + 1);
}

export async function getKpiReport(context: MemberContext, query: ReportQuery): Promise<KpiReport> {
  const selection = await resolveReportSelection(context, query);
  const { from, to, workingDays } = selection;
  if (shiftDate(from, MAX_CHART_DAY_COUNT) <= to)
    throw createReportSizeError(MAX_CHART_DAY_COUNT, 'days');
  const pairs = await listReportedKpis(context, selection);
  if (pairs.length > MAX_CHART_COUNT) throw createReportSizeError(MAX_CHART_COUNT, 'charts');

  const charts = pairs.map((pair) => ({ ...pair, keys: listPointKeys(pair, from, to) }));
  const keys = charts.flatMap((chart) => chart.keys);
  if (keys.length > MAX_POINT_COUNT) throw createReportSizeError(MAX_POINT_COUNT, 'chart points');
  const getPoint = await loadKpiPoints(context, keys);

  const members = selection.members.map((member) => ({
    ...member,
    trends: charts
      .filter((chart) => chart.memberId === member.id)
      .map(({ kpi, keys }) => ({
        kpi,
        points: trimToTaskRange(keys.map(getPoint)).filter((point) =>
          isChartedPoint(kpi.period, point, workingDays),
        ),
      }))
      .filter((trend) => trend.points.length > 0),
  }));
  return { from, to, members: members.filter((member) => member.trends.length > 0) };
}
