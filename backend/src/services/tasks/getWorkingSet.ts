/** The working set: the tasks that a member's phone keeps offline and derives its tabs from. */
import { subDays } from 'date-fns/subDays';
import { sql, type RawBuilder } from 'kysely';

import type { WorkingSetTask } from '../../schemas/tasks.js';
import type { MemberContext } from '../context.js';
import { IS_UNFINISHED, isDelegatedBy } from './taskExpressions.js';
import { addPermissions, selectTaskSummaries } from './taskSummaries.js';

const MAX_UNFINISHED_COUNT = 1000;
const MAX_APPROVED_COUNT = 300;
const MAX_DELEGATION_COUNT = 300;
// Reaches back to Monday from any weekday in any time zone.
const RECENT_DAY_COUNT = 8;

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
        (select task_id from delegations where delegated_by = ${caller.id}
          order by created_at desc limit ${sql.lit(MAX_DELEGATION_COUNT)})
      ))`,
    )
    .where((eb) =>
      eb.or([IS_UNFINISHED, eb('dueAt', '>=', subDays(clock.now(), RECENT_DAY_COUNT))]),
    )
    .orderBy('dueAt')
    .orderBy('id')
    .execute();
  return { items: rows.map((row) => addPermissions(caller, row)) };
}
