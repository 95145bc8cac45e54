/** The KPI values of a member or a team in the periods that overlap a date range. */
import { sql, type RawBuilder } from 'kysely';

import { isAnyOf } from '../../db/expressions.js';
import { ApiError, createFieldError } from '../../errors.js';
import { shiftDate } from '../../policies/calendar.js';
import { isChartedPoint } from '../../policies/kpis.js';
import type { KpiPoint, KpiReport, ReportQuery } from '../../schemas/kpiResults.js';
import type { KpiSummary } from '../../schemas/kpis.js';
import type { MemberContext } from '../context.js';
import { getCalendar } from '../generation/workspaceCalendar.js';
import { getKpiMember, selectKpiMembers, type KpiMember } from './kpiMembers.js';
import { listPointKeys, loadKpiPoints } from './kpiPoints.js';
import { selectKpiPeriodStart, selectKpiSummaries } from './readKpis.js';

const DEFAULT_DAY_COUNT = 30;
const MAX_CSV_ROW_COUNT = 100_000;
const MAX_CHART_COUNT = 300;
const MAX_CHART_DAY_COUNT = 731;
const MAX_POINT_COUNT = 20_000;
const CSV_HEADER = ['Member', 'KPI', 'Period', 'Value', 'Unit', 'Target', 'Percent'];

interface ReportSelection {
  members: KpiMember[];
  from: string;
  to: string;
  workingDays: number[];
}

async function resolveSelection(
  context: MemberContext,
  query: ReportQuery,
): Promise<ReportSelection> {
  const { today, workingDays } = await getCalendar(context, context.caller.workspaceId);
  const { to = today, from = shiftDate(to, 1 - DEFAULT_DAY_COUNT) } = query;
  if (from > to) {
    throw createFieldError('VALIDATION_FAILED', 'from', `from ${from} is after to ${to}`);
  }
  const members =
    query.scope === 'team'
      ? await selectKpiMembers(context).execute()
      : [await getKpiMember(context, query.memberId ?? context.caller.id)];
  return { members, from, to, workingDays };
}

/** A predicate on `kpi_values` joined with `kpis`. */
function isSelectedValue(
  { caller }: MemberContext,
  { members, from, to }: ReportSelection,
): RawBuilder<boolean> {
  const memberIds = members.map((member) => member.id);
  return sql<boolean>`kpis.workspace_id = ${caller.workspaceId}
    and kpi_values.workspace_id = kpis.workspace_id and kpi_values.kpi_id = kpis.id
    and ${isAnyOf('memberId', memberIds)}
    and period_start between ${selectKpiPeriodStart(from)} and ${to}`;
}

function createSizeError(maxCount: number, unitName: string): ApiError {
  return new ApiError(
    'REPORT_TOO_LARGE',
    `the report exceeds the limit of ${maxCount} ${unitName}`,
  );
}

/** Returns the header, then one row for each value. Period is the period's first date. */
export async function getKpiReportRows(
  context: MemberContext,
  query: ReportQuery,
): Promise<(string | number | null)[][]> {
  const selection = await resolveSelection(context, query);
  const values = await context.db
    .selectFrom(['kpis', 'kpiValues', 'members'])
    .select(['displayName', 'name', 'periodStart', 'value', 'unit', 'kpiValues.target', 'percent'])
    .where(isSelectedValue(context, selection))
    .whereRef('members.workspaceId', '=', 'kpis.workspaceId')
    .whereRef('members.id', '=', 'memberId')
    .orderBy(sql`display_name, member_id, name, kpi_id, period_start`)
    .limit(MAX_CSV_ROW_COUNT + 1)
    .execute();
  if (values.length > MAX_CSV_ROW_COUNT) throw createSizeError(MAX_CSV_ROW_COUNT, 'rows');

  const rows = values.map((row) => [
    row.displayName,
    row.name,
    row.periodStart,
    row.value,
    row.unit,
    row.target,
    row.percent,
  ]);
  return [CSV_HEADER, ...rows];
}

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
  const selection = await resolveSelection(context, query);
  const { from, to, workingDays } = selection;
  if (shiftDate(from, MAX_CHART_DAY_COUNT) <= to)
    throw createSizeError(MAX_CHART_DAY_COUNT, 'days');
  const pairs = await listReportedKpis(context, selection);
  if (pairs.length > MAX_CHART_COUNT) throw createSizeError(MAX_CHART_COUNT, 'charts');

  const charts = pairs.map((pair) => ({ ...pair, keys: listPointKeys(pair, from, to) }));
  const keys = charts.flatMap((chart) => chart.keys);
  if (keys.length > MAX_POINT_COUNT) throw createSizeError(MAX_POINT_COUNT, 'chart points');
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
