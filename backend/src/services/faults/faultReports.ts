/** Reads fault reports as JSON inside a query on `tasks`. */
import { sql } from 'kysely';

import type { FaultReport } from '../../schemas/faults.js';

export type FaultReportJson = Omit<FaultReport, 'reportedAt'> & { reportedAt: string };

const MAX_LISTED_REPORT_COUNT = 50;

/** The reports of the follow-up task in the enclosing query. */
export const SELECT_FAULT_REPORTS = sql`
  select id, source_task_id as "sourceTaskId", label, reading, note, photo_key as "photoKey",
    is_withdrawn as "isWithdrawn", reported_by as "reportedBy", reported_at as "reportedAt"
  from fault_reports
  where workspace_id = tasks.workspace_id and task_id = tasks.id`;

export const FAULT_REPORTS = sql<
  FaultReportJson[] | null
>`case when tasks.fault_key is not null then (
  select json_agg(report) from (
    ${SELECT_FAULT_REPORTS} order by reported_at desc, id limit ${sql.lit(MAX_LISTED_REPORT_COUNT)}
  ) report
) end`;

export function parseFaultReport(report: FaultReportJson): FaultReport {
  return { ...report, reportedAt: new Date(report.reportedAt) };
}
