/** The KPI values of a member or a team as CSV rows. */
import { sql } from 'kysely';

import type { ReportQuery } from '../../schemas/kpiResults.js';
import type { MemberContext } from '../context.js';
import {
  createReportSizeError,
  isSelectedValue,
  resolveReportSelection,
} from './reportSelection.js';

const MAX_CSV_ROW_COUNT = 100_000;

const CSV_HEADER = ['Member', 'KPI', 'Period', 'Value', 'Unit', 'Target', 'Percent'];

/** Returns the header, then one row for each value. Period is the period's first date. */
export async function getKpiReportCsvRows(
  context: MemberContext,
  query: ReportQuery,
): Promise<(string | number | null)[][]> {
  const selection = await resolveReportSelection(context, query);
  const values = await context.db
    .selectFrom(['kpis', 'kpiValues', 'members'])
    .select(['displayName', 'name', 'periodStart', 'value', 'unit', 'kpiValues.target', 'percent'])
    .where(isSelectedValue(context, selection))
    .whereRef('members.workspaceId', '=', 'kpis.workspaceId')
    .whereRef('members.id', '=', 'memberId')
    .orderBy(sql`display_name, member_id, name, kpi_id, period_start`)
    .limit(MAX_CSV_ROW_COUNT + 1)
    .execute();
  if (values.length > MAX_CSV_ROW_COUNT) throw createReportSizeError(MAX_CSV_ROW_COUNT, 'rows');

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
