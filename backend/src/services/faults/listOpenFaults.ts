/** Lists the faults whose follow-up is not approved and has a report that is not withdrawn. */
import { sql } from 'kysely';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { idSchema } from '../../schemas/common.js';
import type { Fault, FaultListQuery } from '../../schemas/faults.js';
import type { MemberContext } from '../context.js';
import { IS_UNFINISHED, isVisibleTo } from '../tasks/taskExpressions.js';
import { parseFaultReport, SELECT_FAULT_REPORTS, type FaultReportJson } from './faultReports.js';

const ACTIVE_REPORTS = sql`${SELECT_FAULT_REPORTS} and not is_withdrawn`;
const REPORT_COUNT = sql<number>`(select count(*) from (${ACTIVE_REPORTS}) report)`;
const LATEST_REPORT = sql<FaultReportJson>`(
  select to_json(report) from (${ACTIVE_REPORTS} order by reported_at desc, id limit 1) report
)`;

/** Of a follow-up that the caller may not see, it reveals only that the asset has a fault. */
export async function listOpenFaults(
  { db, caller }: MemberContext,
  { assetId, cursor, limit }: FaultListQuery,
): Promise<Page<Fault>> {
  let query = db
    .selectFrom('tasks')
    .select([
      'id as taskId',
      'assetId',
      'assigneeId',
      isVisibleTo(caller).as('isVisible'),
      REPORT_COUNT.as('reportCount'),
      LATEST_REPORT.as('latestReport'),
    ])
    .where('workspaceId', '=', caller.workspaceId)
    .where(sql<boolean>`fault_key is not null and ${IS_UNFINISHED} and ${REPORT_COUNT} > 0`)
    .where(sql<boolean>`(asset_id is not null or ${isVisibleTo(caller)})`);
  if (assetId) query = query.where('assetId', '=', assetId);
  if (cursor) query = query.where('id', '>', decodeCursor(cursor, idSchema));

  const rows = await query
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const page = createPage(rows, limit, (row) => row.taskId);
  const items = page.items.map((row) => ({
    assetId: row.assetId,
    followUp: row.isVisible ? { ...row, latestReport: parseFaultReport(row.latestReport) } : null,
  }));
  return { ...page, items };
}
