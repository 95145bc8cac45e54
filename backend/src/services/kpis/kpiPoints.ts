/** Reads the state of members' KPIs in given periods, with one index lookup for each. */
import { sql } from 'kysely';

import { toJsonb } from '../../db/expressions.js';
import { getPeriodStart, listPeriodStarts } from '../../policies/calendar.js';
import { getBand } from '../../policies/kpis.js';
import type { KpiPoint } from '../../schemas/kpiResults.js';
import type { KpiSummary } from '../../schemas/kpis.js';
import type { MemberContext } from '../context.js';
import { IS_UNFINISHED } from '../tasks/taskExpressions.js';

interface MemberKpi {
  kpi: KpiSummary;
  memberId: string;
}

interface PointKey {
  kpiId: string;
  memberId: string;
  periodStart: string;
}

type StoredResult = Omit<NonNullable<KpiPoint['result']>, 'band'> & Pick<KpiSummary, 'direction'>;
type PointRow = PointKey & Pick<KpiPoint, 'status' | 'taskId'> & { result: StoredResult | null };

function formatKey({ kpiId, memberId, periodStart }: PointKey): string {
  return `${kpiId}/${memberId}/${periodStart}`;
}

/** Returns a key for each period that overlaps `from`..`to`. */
export function listPointKeys({ kpi, memberId }: MemberKpi, from: string, to: string): PointKey[] {
  const periodStarts = listPeriodStarts(from, to, kpi.period);
  return periodStarts.map((periodStart) => ({ kpiId: kpi.id, memberId, periodStart }));
}

/** Returns a function that gives the point of any of `keys`. */
export async function loadKpiPoints(
  { db, caller }: MemberContext,
  keys: PointKey[],
): Promise<(key: PointKey) => KpiPoint> {
  // `limit 1` keeps the planner from replacing the lookups with a scan of the workspace's tasks.
  const { rows } = await sql<PointRow>`
    select key.*, task.id as task_id,
      case
        when task.status = 'submitted' then 'awaiting_review'
        when task.status <> 'approved' then 'no_report'
        when task.not_done_reason is not null then 'not_done'
        else 'approved'
      end as status,
      (
        select json_build_object(
          'value', value, 'target', target, 'direction', direction, 'percent', percent,
          'isCorrected', is_corrected
        )
        from kpi_values where workspace_id = ${caller.workspaceId} and task_id = task.id
      ) as result
    from jsonb_to_recordset(${toJsonb(keys)})
      as key ("kpiId" uuid, "memberId" uuid, "periodStart" date)
    cross join lateral (
      select id, status, not_done_reason from tasks
      where workspace_id = ${caller.workspaceId} and kpi_id = key."kpiId"
        and period_start = key."periodStart" and assignee_id = key."memberId"
      limit 1
    ) task`.execute(db);

  const rowsByKey = new Map(rows.map((row) => [formatKey(row), row]));
  return (key) => {
    const row = rowsByKey.get(formatKey(key));
    return {
      kpiId: key.kpiId,
      periodStart: key.periodStart,
      status: row?.status ?? 'no_report',
      taskId: row?.taskId ?? null,
      result: row?.result ? { ...row.result, band: getBand(row.result) } : null,
    };
  };
}

/** Finds the period of each pair's latest value, else of its latest report that awaits review. */
async function findLatestPeriodStarts(
  { db, caller }: MemberContext,
  pairs: MemberKpi[],
): Promise<Map<string, string | null>> {
  const { rows } = await sql<{ pairKey: string; periodStart: string | null }>`
    select pair.kpi_id || '/' || pair.member_id as pair_key, coalesce(
      (
        select max(period_start) from kpi_values
        where workspace_id = ${caller.workspaceId} and member_id = pair.member_id
          and kpi_id = pair.kpi_id
      ),
      (
        select max(period_start) filter (where kpi_id = pair.kpi_id and status = 'submitted')
        from tasks
        where workspace_id = ${caller.workspaceId} and assignee_id = pair.member_id
          and ${IS_UNFINISHED}
      )
    ) as period_start
    from unnest(
      ${pairs.map(({ kpi }) => kpi.id)}::uuid[], ${pairs.map(({ memberId }) => memberId)}::uuid[]
    ) as pair (kpi_id, member_id)`.execute(db);
  return new Map(rows.map((row) => [row.pairKey, row.periodStart]));
}

/** Returns a function that gives a pair's point in the period of `date`, by default its latest. */
export async function loadSelectedPoints(
  context: MemberContext,
  pairs: MemberKpi[],
  { date, today }: { date: string | undefined; today: string },
): Promise<(kpi: KpiSummary, memberId: string) => KpiPoint> {
  const latestPeriodStarts = date ? undefined : await findLatestPeriodStarts(context, pairs);
  const createKey = (kpi: KpiSummary, memberId: string): PointKey => ({
    kpiId: kpi.id,
    memberId,
    periodStart:
      latestPeriodStarts?.get(`${kpi.id}/${memberId}`) ?? getPeriodStart(date ?? today, kpi.period),
  });
  const keys = pairs.map(({ kpi, memberId }) => createKey(kpi, memberId));
  const getPoint = await loadKpiPoints(context, keys);
  return (kpi, memberId) => getPoint(createKey(kpi, memberId));
}
