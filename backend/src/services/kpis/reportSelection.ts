/** The members and the date range that a KPI report covers. */
import { sql, type RawBuilder } from 'kysely';

import { isAnyOf } from '../../db/expressions.js';
import { ApiError, createFieldError } from '../../errors.js';
import { shiftDate } from '../../policies/calendar.js';
import type { ReportQuery } from '../../schemas/kpiResults.js';
import type { MemberContext } from '../context.js';
import { getCalendar } from '../generation/workspaceCalendar.js';
import { getKpiMember, selectKpiMembers, type KpiMember } from './kpiMembers.js';
import { selectKpiPeriodStart } from './readKpis.js';

const DEFAULT_DAY_COUNT = 30;

export interface ReportSelection {
  members: KpiMember[];
  from: string;
  to: string;
  workingDays: number[];
}

export async function resolveReportSelection(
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
export function isSelectedValue(
  { caller }: MemberContext,
  { members, from, to }: ReportSelection,
): RawBuilder<boolean> {
  const memberIds = members.map((member) => member.id);
  return sql<boolean>`kpis.workspace_id = ${caller.workspaceId}
    and kpi_values.workspace_id = kpis.workspace_id and kpi_values.kpi_id = kpis.id
    and ${isAnyOf('memberId', memberIds)}
    and period_start between ${selectKpiPeriodStart(from)} and ${to}`;
}

export function createReportSizeError(maxCount: number, unitName: string): ApiError {
  return new ApiError(
    'REPORT_TOO_LARGE',
    `the report exceeds the limit of ${maxCount} ${unitName}`,
  );
}
