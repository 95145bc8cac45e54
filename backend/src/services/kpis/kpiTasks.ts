/** Creates the report task of each KPI, member and period. */
import { sql, type RawBuilder, type Selectable } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Kpis } from '../../db/tables.generated.js';
import { getPeriodEnd, getPeriodStart, shiftPeriod } from '../../policies/calendar.js';
import { calculateKpiDueAt, isReportingPeriod, isSourceItem } from '../../policies/kpis.js';
import { isAbsentThroughout } from '../absences/absenceExpressions.js';
import { createUnansweredItem } from '../checklists/checklistItems.js';
import type { Dependencies } from '../context.js';
import { insertGeneratedTasks } from '../generation/insertGeneratedTasks.js';
import { runDueWorkspaces } from '../generation/runDueWorkspaces.js';
import { setTaskRecurrence } from '../generation/setTaskRecurrence.js';
import { lockCalendar, type WorkspaceCalendar } from '../generation/workspaceCalendar.js';
import { DIRECT_MANAGER_OR_ADMIN_ID } from '../members/team.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';

export type KpiRow = Selectable<Kpis>;

interface TaskSelection {
  periodStart: string;
  /** Defaults to every member of the KPI's job role. */
  memberId?: string;
}

const EARLIEST_PERIOD_START = sql<string | null>`(
  select min(next_period_start) from kpis where workspace_id = workspaces.id and archived_at is null
)`;

/** A predicate on `members`. */
function isKpiAssignee(kpi: KpiRow, memberId: string | undefined): RawBuilder<boolean> {
  return sql`workspace_id = ${kpi.workspaceId} and job_role_id = ${kpi.jobRoleId} and active
    and ${memberId ? sql`id = ${memberId}` : sql`true`}`;
}

async function listKpiAssignees(
  db: Database,
  kpi: KpiRow,
  { periodStart, memberId }: TaskSelection,
): Promise<{ assigneeId: string; creatorId: string }[]> {
  const periodEnd = getPeriodEnd(periodStart, kpi.period);
  const { rows } = await sql<{ assigneeId: string; creatorId: string }>`
    select id as assignee_id, ${DIRECT_MANAGER_OR_ADMIN_ID} as creator_id
    from members
    where ${isKpiAssignee(kpi, memberId)}
      and not ${isAbsentThroughout(sql`members.id`, periodStart, periodEnd)}
      and not exists (
        select from deleted_kpi_tasks
        where workspace_id = ${kpi.workspaceId} and kpi_id = ${kpi.id}
          and period_start = ${periodStart} and member_id = members.id
      )`.execute(db);
  return rows;
}

async function insertKpiTasks(
  context: Dependencies & TransactionHooks,
  { timeZone, workingDays }: WorkspaceCalendar,
  kpi: KpiRow,
  selection: TaskSelection,
): Promise<void> {
  const { periodStart } = selection;
  if (!isReportingPeriod(kpi.period, periodStart, workingDays)) return;

  const dueAt = calculateKpiDueAt(kpi, periodStart, timeZone);
  const assignees = await listKpiAssignees(context.db, kpi, selection);
  await insertGeneratedTasks(context, kpi.workspaceId, [
    {
      title: kpi.name,
      description: '',
      isPrivate: true,
      recurrence: kpi.period,
      recurrenceRule: null,
      seriesId: null,
      kpiId: kpi.id,
      sopId: null,
      assetId: null,
      followerIds: [],
      checklistItems: kpi.checklistItems.map((item, order) => ({
        ...createUnansweredItem(item, order),
        isKpiSource: isSourceItem(item, kpi.sourceItemLabel),
      })),
      instances: assignees.map((assignee) => ({ ...assignee, periodStart, dueAt })),
    },
  ]);
}

/** A task that was kept when the KPI stopped applying to its member repeats again. */
export async function ensureCurrentKpiTasks(
  context: Dependencies & TransactionHooks,
  calendar: WorkspaceCalendar,
  kpi: KpiRow,
  memberId?: string,
): Promise<void> {
  const periodStart = getPeriodStart(calendar.today, kpi.period);
  await setTaskRecurrence(
    context,
    kpi.workspaceId,
    sql`kpi_id = ${kpi.id} and period_start = ${periodStart}
      and assignee_id in (select id from members where ${isKpiAssignee(kpi, memberId)})`,
    { recurrence: kpi.period, recurrenceRule: null },
  );
  await insertKpiTasks(context, calendar, kpi, { periodStart, memberId });
}

/** Creates the tasks of one KPI for one period. Returns false if no KPI has a period pending. */
async function generateNextKpiPeriod(
  context: Dependencies & TransactionHooks,
  workspaceId: string,
): Promise<boolean> {
  const calendar = await lockCalendar(context, workspaceId);
  const kpi = await context.db
    .selectFrom('kpis')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('archivedAt', 'is', null)
    .where('nextPeriodStart', '<=', calendar.today)
    .orderBy('nextPeriodStart')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!kpi) return false;

  await insertKpiTasks(context, calendar, kpi, { periodStart: kpi.nextPeriodStart });
  await context.db
    .updateTable('kpis')
    .set({ nextPeriodStart: shiftPeriod(kpi.nextPeriodStart, kpi.period, 1) })
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', kpi.id)
    .execute();
  return true;
}

export function generateKpiTasks(dependencies: Dependencies): Promise<void> {
  return runDueWorkspaces(dependencies, EARLIEST_PERIOD_START, async (workspaceId) => {
    let hasGenerated: boolean;
    do {
      hasGenerated = await runTransaction(dependencies, (transaction) =>
        generateNextKpiPeriod(transaction, workspaceId),
      );
    } while (hasGenerated);
  });
}
