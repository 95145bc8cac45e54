/** The working set: the tasks that a member's phone keeps offline and derives its tabs from. */
import { subDays } from 'date-fns/subDays';
import { sql, type RawBuilder } from 'kysely';

import type { WorkingSetTask } from '../../schemas/tasks.js';
import type { Clock, MemberContext } from '../context.js';
import { IS_UNFINISHED, isDelegatedBy } from './taskExpressions.js';
import { addPermissions, selectTaskSummaries } from './taskSummaries.js';

const MAX_UNFINISHED_COUNT = 1000;
const MAX_APPROVED_COUNT = 300;
const MAX_DELEGATION_COUNT = 300;
const MAX_SERIES_COUNT = 1000;
// Includes the latest Monday on any weekday in any time zone.
const RECENT_DAY_COUNT = 8;

export function isInWorkingSetRange(clock: Clock): RawBuilder<boolean> {
  return sql`(${IS_UNFINISHED} or tasks.due_at >= ${subDays(clock.now(), RECENT_DAY_COUNT)})`;
}

/** Ids of the newest task of each series that the caller created or is assigned. */
function selectNewestSeriesTaskIds({ caller }: MemberContext): RawBuilder<string> {
  return sql`(
    select (
      select id from tasks
      where workspace_id = task_series.workspace_id and series_id = task_series.id
      order by period_start desc limit 1
    )
    from task_series
    where workspace_id = ${caller.workspaceId} and stopped_at is null
      and (creator_id = ${caller.id} or assignee_id = ${caller.id})
    order by created_at desc limit ${sql.lit(MAX_SERIES_COUNT)}
  )`;
}

/** Ids of the matching unfinished tasks nearest to now, and of the recently due approved ones. */
function selectNearestTaskIds(
  { caller, clock }: MemberContext,
  predicate: RawBuilder<unknown>,
): RawBuilder<string> {
  const now = clock.now();
  const candidates = sql`select id, due_at from tasks where workspace_id = ${caller.workspaceId} and ${predicate}`;
  return sql`
    (select id from (
      (${candidates} and ${IS_UNFINISHED} and due_at >= ${now}
        order by due_at limit ${sql.lit(MAX_UNFINISHED_COUNT)})
      union all
      (${candidates} and ${IS_UNFINISHED} and due_at < ${now}
        order by due_at desc limit ${sql.lit(MAX_UNFINISHED_COUNT)})
    ) unfinished
    order by greatest(due_at - ${now}, ${now} - due_at) limit ${sql.lit(MAX_UNFINISHED_COUNT)})
    union all
    (select id from (
      ${candidates} and status = 'approved' and due_at >= ${subDays(now, RECENT_DAY_COUNT)}
      order by due_at desc limit ${sql.lit(MAX_APPROVED_COUNT)}
    ) approved)`;
}

export async function getWorkingSet(context: MemberContext): Promise<{ items: WorkingSetTask[] }> {
  const { caller, clock } = context;
  const isCreatedForOthers = sql`creator_id = ${caller.id} and kpi_id is null and creator_id <> assignee_id`;
  const rows = await selectTaskSummaries(context)
    .select(isDelegatedBy(caller).as('isDelegatedByMe'))
    .where(
      sql<boolean>`tasks.id = any(array(
        ${selectNearestTaskIds(context, sql`assignee_id = ${caller.id}`)}
        union all
        ${selectNearestTaskIds(context, isCreatedForOthers)}
        union all
        ${selectNewestSeriesTaskIds(context)}
        union all
        (select task_id from delegations where delegated_by = ${caller.id}
          order by created_at desc limit ${sql.lit(MAX_DELEGATION_COUNT)})
      ))`,
    )
    .where(isInWorkingSetRange(clock))
    .orderBy('dueAt')
    .orderBy('id')
    .execute();
  return { items: rows.map((row) => addPermissions(caller, row)) };
}
