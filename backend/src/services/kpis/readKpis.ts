/** Reads KPI definitions. Every member may read them. */
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import type { DB } from '../../db/tables.generated.js';
import { createNotFoundError } from '../../errors.js';
import { getPeriodStart } from '../../policies/calendar.js';
import { nameCursorSchema, type PageQuery } from '../../schemas/common.js';
import type { Kpi, KpiSummary } from '../../schemas/kpis.js';
import type { MemberContext } from '../context.js';

// `max` reads one index entry. For `exists`, the planner expects an early match and scans the table.
const HAS_TASKS = sql<boolean>`(
  select max(period_start) from tasks where workspace_id = kpis.workspace_id and kpi_id = kpis.id
) is not null`;

/** SQL: the start of the period of `kpis.period` that contains `date`. */
export function selectKpiPeriodStart(date: string): RawBuilder<string> {
  return sql`case kpis.period
    when 'weekly' then ${getPeriodStart(date, 'weekly')}::date
    when 'monthly' then ${getPeriodStart(date, 'monthly')}::date
    else ${date}::date
  end`;
}

/** Ordered by name. */
export function selectKpiSummaries({
  db,
  caller,
}: MemberContext): SelectQueryBuilder<DB, 'kpis', KpiSummary> {
  return db
    .selectFrom('kpis')
    .select(['id', 'jobRoleId', 'name', 'unit', 'target', 'direction', 'period'])
    .select(sql<boolean>`archived_at is not null`.as('isArchived'))
    .where('workspaceId', '=', caller.workspaceId)
    .orderBy('name')
    .orderBy('id');
}

export async function listKpis(
  context: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<KpiSummary>> {
  let query = selectKpiSummaries(context).limit(limit + 1);
  if (cursor) {
    const [name, id] = decodeCursor(cursor, nameCursorSchema);
    query = query.where(sql<boolean>`(name, id) > (${name}, ${id})`);
  }
  return createPage(await query.execute(), limit, (kpi) => [kpi.name, kpi.id]);
}

export async function getKpi(context: MemberContext, kpiId: string): Promise<Kpi> {
  const kpi = await selectKpiSummaries(context)
    .select(['sourceItemLabel', 'checklistItems', 'graceHours', HAS_TASKS.as('hasTasks')])
    .where('id', '=', kpiId)
    .executeTakeFirst();
  if (!kpi) throw createNotFoundError('KPI', kpiId);
  return kpi;
}
