/** Seeds the demo's KPIs with 12 periods of history. */
import { differenceInHours } from 'date-fns/differenceInHours';
import { sql } from 'kysely';

import { toJsonb } from '../../src/db/expressions.js';
import { getInstant, shiftPeriod } from '../../src/policies/calendar.js';
import { getCalendar } from '../../src/services/generation/workspaceCalendar.js';
import { generateKpiTasks } from '../../src/services/kpis/kpiTasks.js';
import { createKpi } from '../../src/services/kpis/writeKpis.js';
import { DEMO_KPIS, type DemoKpi } from './demoKpis.js';
import type { DemoWorkspace } from './workspace.js';

const PAST_PERIOD_COUNT = 11;

/**
 * Fills, submits and approves the past reports in one statement, because replaying 200 reports
 * through the services takes seconds. Yesterday's daily reports are left awaiting review.
 */
async function completePastReports(
  demo: DemoWorkspace,
  kpiId: string,
  values: DemoKpi['values'],
): Promise<void> {
  await sql`
    with numbered as (
      select id, recurrence, due_at,
        dense_rank() over (order by period_start) as period_number,
        dense_rank() over (order by (select display_name from members where id = assignee_id) desc)
          as member_number
      from tasks where kpi_id = ${kpiId}
    ), reports as (
      select id, least(due_at, ${demo.now}) - interval '7 hours' as reported_at,
        recurrence <> 'daily' or period_number < ${PAST_PERIOD_COUNT} as is_approved,
        (${toJsonb(values)} ->> ((period_number + member_number * 4 - 5) % ${values.length})::int)::numeric
          as value
      from numbered where period_number <= ${PAST_PERIOD_COUNT}
    ), submitted as (
      update tasks set
        status = case when is_approved then 'approved' else 'submitted' end::task_status,
        version = case when is_approved then 3 else 2 end, filled_item_count = 1,
        created_at = period_start, started_at = reported_at, submitted_at = reported_at,
        reviewer_id = case when is_approved then creator_id end,
        reviewed_at = case when is_approved then reported_at + interval '1 hour' end
      from reports where tasks.id = reports.id and value is not null
      returning tasks.*, value
    ), answers as (
      update checklist_items set number_value = value from submitted where task_id = submitted.id
    ), created_events as (
      update task_events set performed_at = created_at, received_at = created_at
      from submitted where task_id = submitted.id
    ), later_events as (
      insert into task_events (workspace_id, task_id, version, type, actor_id, performed_at, received_at)
      select workspace_id, id, event.*, event.performed_at
      from submitted, lateral (values
        (2, 'submitted'::task_event_type, assignee_id, submitted_at),
        (3, 'approved', reviewer_id, reviewed_at)
      ) as event (version, type, actor_id, performed_at)
      where event.actor_id is not null
    ), past_notifications as (
      delete from notifications where task_id in (select id from reports)
    )
    insert into kpi_values (workspace_id, member_id, kpi_id, period_start, task_id, value, target, direction)
    select kpis.workspace_id, assignee_id, kpi_id, period_start, submitted.id, value, target, direction
    from submitted join kpis on kpis.id = kpi_id
    where status = 'approved'`.execute(demo.getContext('dana').db);
}

export async function seedKpis(demo: DemoWorkspace): Promise<void> {
  const context = demo.getContext('dana');
  const { today, timeZone } = await getCalendar(context, context.caller.workspaceId);
  for (const { jobRoleName, values, ...input } of DEMO_KPIS) {
    const jobRole = await context.db
      .selectFrom('jobRoles')
      .select('id')
      .where('name', '=', jobRoleName)
      .executeTakeFirstOrThrow();
    const createdAt = getInstant(
      shiftPeriod(today, input.period, -PAST_PERIOD_COUNT),
      '12:00',
      timeZone,
    );
    const pastContext = demo.getContext('dana', differenceInHours(demo.now, createdAt));
    const kpi = await createKpi(pastContext, { ...input, jobRoleId: jobRole.id });
    await generateKpiTasks({
      ...context,
      clock: { now: () => getInstant(today, '00:00', timeZone) },
    });
    await completePastReports(demo, kpi.id, values);
  }
}
