/** Finds tasks by title and description, through the search groups that triggers maintain. */
import { sql, type RawBuilder } from 'kysely';

import { isAnyOf } from '../../db/expressions.js';
import type { Matches, SearchQuery } from '../../schemas/search.js';
import type { MemberContext } from '../context.js';
import { isVisibleTo } from '../tasks/taskExpressions.js';
import { listNewestMatches, matchesText, selectMatchingRows } from './matchingRows.js';

const RECURRING_GROUPS = sql`(select * from task_search_groups where is_recurring)`;
const ONE_OFF_GROUPS = sql`(select * from task_search_groups where not is_recurring)`;

export const MAX_FILTER_ID_COUNT = 1000;

/**
 * Selects the latest visible task of each group. A group has the visibility columns of its tasks, so
 * under the alias `tasks` a hidden group is skipped without reading them.
 */
function selectLatestTasks(
  { caller }: MemberContext,
  { text, limit }: SearchQuery,
  groups: RawBuilder<unknown>,
  groupOrder: RawBuilder<unknown>,
): RawBuilder<Matches<'tasks'>[number]> {
  return sql`
    select task.*
    from (
      select id, ${groupOrder} as sort_key from ${groups} as tasks
      where ${isVisibleTo(caller)} or ${caller.id} = any(follower_ids)
      order by sort_key desc
    ) as search_group, lateral (
      select id, title, status, assignee_id, asset_id, due_at, recurrence,
        not_done_reason is not null as is_not_done,
        get_search_excerpt(description, ${text}) as excerpt
      from (
        select * from tasks where search_group_id = search_group.id order by due_at desc offset 0
      ) as tasks
      where ${isVisibleTo(caller)}
      order by due_at desc limit 1
    ) as task
    order by sort_key desc limit ${sql.lit(limit)}`;
}

/** Merges the newest one-off tasks with the recurring ones, the caller's own first, by due time. */
export async function searchTasks(
  context: MemberContext,
  query: SearchQuery,
): Promise<Matches<'tasks'>> {
  const oneOffTasks = await listNewestMatches(context, ONE_OFF_GROUPS, query, (groups) =>
    selectLatestTasks(context, query, groups, sql`created_at`),
  );
  const { rows: recurringTasks } = await selectLatestTasks(
    context,
    query,
    selectMatchingRows(context, RECURRING_GROUPS, query.text),
    sql`(assignee_id = ${context.caller.id}, created_at)`,
  ).execute(context.db);
  return [...oneOffTasks, ...recurringTasks].sort(
    (left, right) => right.dueAt.getTime() - left.dueAt.getTime(),
  );
}

/**
 * Returns a predicate on `tasks`. Few matches are fetched by id. Many matches are tested row by row,
 * so that a list can follow its own index and stop at its limit.
 */
export async function buildTaskTextFilter(
  context: MemberContext,
  text: string,
): Promise<RawBuilder<boolean>> {
  const { rows } = await sql<{ id: string }>`
    select task.id
    from (
      select id from ${selectMatchingRows(context, RECURRING_GROUPS, text)} as recurring
      union all
      select id from ${selectMatchingRows(context, ONE_OFF_GROUPS, text)} as one_off
    ) as search_group, lateral (
      select id from tasks where search_group_id = search_group.id offset 0
    ) as task
    limit ${sql.lit(MAX_FILTER_ID_COUNT + 1)}`.execute(context.db);
  const taskIds = rows.map(({ id }) => id);
  if (taskIds.length <= MAX_FILTER_ID_COUNT) return isAnyOf('tasks.id', taskIds);
  return sql`(
    select ${matchesText(context, text)} from task_search_groups where id = tasks.search_group_id
  )`;
}
