/** Creates, edits, archives and restores KPIs. */

import { toJsonb } from '../../db/expressions.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import { getPeriodStart, shiftPeriod } from '../../policies/calendar.js';
import { assertValidKpi, isSourceItem } from '../../policies/kpis.js';
import { checklistDefinitionInputSchema } from '../../schemas/checklists.js';
import type { CreateKpiInput, Kpi, UpdateKpiInput } from '../../schemas/kpis.js';
import type { MemberContext } from '../context.js';
import { lockCalendar } from '../generation/workspaceCalendar.js';
import { lockJobRole } from '../jobRoles/lockJobRole.js';
import { runTransaction } from '../transaction.js';
import { ensureCurrentKpiTasks, type KpiRow } from './kpiTasks.js';
import { getKpi } from './readKpis.js';
import { retireKpiTasks } from './retireKpiTasks.js';

/** Makes the KPI's target and direction apply from the current period on. */
async function recordTarget({ db }: MemberContext, kpi: KpiRow, today: string): Promise<void> {
  const { workspaceId, id: kpiId, target, direction } = kpi;
  const effectiveFrom = getPeriodStart(today, kpi.period);
  await db
    .deleteFrom('kpiTargets')
    .where('workspaceId', '=', workspaceId)
    .where('kpiId', '=', kpiId)
    .where('effectiveFrom', '>=', effectiveFrom)
    .execute();
  await db
    .insertInto('kpiTargets')
    .values({ workspaceId, kpiId, effectiveFrom, target, direction })
    .execute();
}

export function createKpi(context: MemberContext, input: CreateKpiInput): Promise<Kpi> {
  const { unit = '', direction = 'higher', sourceItemLabel = input.name, graceHours = 0 } = input;
  const sourceItem = { label: sourceItemLabel, kind: 'number', required: true, unit: unit || null };
  const checklistItems = input.checklistItems ?? checklistDefinitionInputSchema.parse([sourceItem]);
  const fields = { ...input, unit, direction, sourceItemLabel, graceHours, checklistItems };

  return runTransaction(context, async (transaction) => {
    assertValidKpi(fields);
    const calendar = await lockCalendar(transaction, context.caller.workspaceId);
    await lockJobRole(transaction, input.jobRoleId);
    const kpi = await transaction.db
      .insertInto('kpis')
      .values({
        ...fields,
        workspaceId: calendar.workspaceId,
        checklistItems: toJsonb(checklistItems),
        nextPeriodStart: shiftPeriod(calendar.today, input.period, 1),
        createdAt: context.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordTarget(transaction, kpi, calendar.today);
    await ensureCurrentKpiTasks(transaction, calendar, kpi);
    return getKpi(transaction, kpi.id);
  });
}

/** Without a new checklist, the source item follows the KPI's label and unit. */
function getUpdatedChecklist(kpi: KpiRow, input: UpdateKpiInput): Kpi['checklistItems'] {
  const { sourceItemLabel: label = kpi.sourceItemLabel, unit } = input;
  return (
    input.checklistItems ??
    kpi.checklistItems.map((item) =>
      isSourceItem(item, kpi.sourceItemLabel) ? { ...item, label, unit: unit ?? item.unit } : item,
    )
  );
}

async function assertPeriodEditable(context: MemberContext, kpiId: string): Promise<void> {
  const { hasTasks } = await getKpi(context, kpiId);
  if (hasTasks) {
    throw createFieldError(
      'KPI_PERIOD_LOCKED',
      'period',
      `period cannot change: KPI ${kpiId} has tasks`,
    );
  }
}

function lockKpi({ db, caller }: MemberContext, kpiId: string): Promise<KpiRow> {
  return db
    .selectFrom('kpis')
    .selectAll()
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', kpiId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('KPI', kpiId));
}

export function updateKpi(
  context: MemberContext,
  kpiId: string,
  input: UpdateKpiInput,
): Promise<Kpi> {
  return runTransaction(context, async (transaction) => {
    const calendar = await lockCalendar(transaction, context.caller.workspaceId);
    const oldKpi = await lockKpi(transaction, kpiId);
    const wasArchived = oldKpi.archivedAt !== null;
    const { isArchived = wasArchived, ...fields } = input;
    const kpi = { ...oldKpi, ...fields, checklistItems: getUpdatedChecklist(oldKpi, input) };
    assertValidKpi(kpi);
    if (kpi.period !== oldKpi.period) await assertPeriodEditable(transaction, kpiId);
    if (!isArchived) await lockJobRole(transaction, kpi.jobRoleId);

    const hasNewJobRole = kpi.jobRoleId !== oldKpi.jobRoleId;
    const isRestarted =
      !isArchived && (wasArchived || hasNewJobRole || kpi.period !== oldKpi.period);
    await transaction.db
      .updateTable('kpis')
      .set({
        ...fields,
        checklistItems: toJsonb(kpi.checklistItems),
        archivedAt: isArchived ? (oldKpi.archivedAt ?? context.clock.now()) : null,
        nextPeriodStart: isRestarted ? shiftPeriod(calendar.today, kpi.period, 1) : undefined,
      })
      .where('workspaceId', '=', kpi.workspaceId)
      .where('id', '=', kpiId)
      .execute();
    await recordTarget(transaction, kpi, calendar.today);
    if (isArchived || hasNewJobRole) await retireKpiTasks(transaction, [kpiId]);
    if (isRestarted) await ensureCurrentKpiTasks(transaction, calendar, kpi);
    return getKpi(transaction, kpiId);
  });
}
