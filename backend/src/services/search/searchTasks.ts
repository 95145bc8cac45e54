/** Finds tasks by title and description, through the search groups that triggers maintain. */
import { sql, type RawBuilder } from 'kysely';

import { isAnyOf } from '../../db/expressions.js';
import type { Caller } from '../../policies/members.js';
import type { Matches, SearchQuery } from '../../schemas/search.js';
import type { MemberContext } from '../context.js';
import { isManagedBy } from '../members/team.js';
import { isVisibleTo } from '../tasks/taskExpressions.js';
import {
  listNewestMatches,
  matchesText,
  selectByRareWords,
  selectMatchingRows,
} from './matchingRows.js';

const SERIES_GROUPS = sql`(select * from task_search_groups where is_recurring and kpi_id is null)`;
const KPI_GROUPS = sql`(select * from task_search_groups where kpi_id is not null)`;
const ONE_OFF_GROUPS = sql`(select * from task_search_groups where not is_recurring)`;

export const MAX_SORTED_TASK_COUNT = 2000;

/**
 * Drops the groups without a visible task, without reading their tasks. A group has the visibility
 * columns of its tasks, so `isVisibleTo` applies under the alias `tasks`.
 */
function selectVisibleGroups(caller: Caller, groups: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    select * from ${groups} as tasks where ${isVisibleTo(caller)} or ${caller.id} = any(follower_ids)
  )`;
}

/**
 * A KPI has a group per member, so only the caller's own and followed groups are read, and at most
 * `teamGroupLimit` non-empty groups of managed members.
 */
function selectRecurringGroups(
  context: MemberContext,
  text: string,
  teamGroupLimit: number,
): RawBuilder<unknown> {
  const { caller } = context;
  const selectKpiGroups = (condition: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select * from (select * from ${KPI_GROUPS} as kpi_group where ${condition} offset 0) as kpi_group
    where ${matchesText(context, text)}
  )`;
  const teamGroups =
    caller.appRole === 'admin'
      ? selectMatchingRows(context, KPI_GROUPS, text)
      : sql`(
          select team_group.*
          from members, lateral ${selectKpiGroups(sql`assignee_id = members.id`)} as team_group
          where members.workspace_id = ${caller.workspaceId} and ${isManagedBy(caller, 'members.id')}
        )`;
  const isOwn = sql`assignee_id = ${caller.id}`;
  const isFollowed = sql`follower_ids @> array[${caller.id}::uuid]`;
  return sql`(
    ${selectMatchingRows(context, SERIES_GROUPS, text)}
    union all ${selectKpiGroups(sql`${isOwn} or ${isFollowed}`)}
    union all (
      select * from ${teamGroups} as team_group
      where workspace_id = ${caller.workspaceId} and not (${isOwn} or ${isFollowed})
        and exists (select from tasks where search_group_id = team_group.id offset 0)
      limit ${sql.lit(teamGroupLimit)}
    )
  )`;
}

/** Selects the latest visible task of each group. */
function selectLatestTasks(
  { caller }: MemberContext,
  { text, limit }: SearchQuery,
  groups: RawBuilder<unknown>,
  groupOrder: RawBuilder<unknown>,
): RawBuilder<Matches<'tasks'>[number]> {
  return sql`
    select task.*
    from (
      select id, ${groupOrder} as sort_key from ${selectVisibleGroups(caller, groups)} as visible
      order by sort_key desc
    ) as search_group, lateral (
      select id, title, status, assignee_id, asset_id, due_at, recurrence,
        not_done_reason is not null as is_not_done,
        get_search_excerpt(description, ${text}) as excerpt
      from tasks
      where search_group_id = search_group.id and ${isVisibleTo(caller)}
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
    selectRecurringGroups(context, query.text, query.limit),
    sql`(assignee_id = ${context.caller.id}, created_at)`,
  ).execute(context.db);
  return [...oneOffTasks, ...recurringTasks].sort(
    (left, right) => right.dueAt.getTime() - left.dueAt.getTime(),
  );
}

export interface TaskTextFilter {
  /** A predicate on `tasks`. */
  condition: RawBuilder<boolean>;
  isIdList: boolean;
  matchesKpiTasks: boolean;
  matchesNonKpiTasks: boolean;
}

/**
 * Few matches are fetched and sorted. Many matches are tested row by row, so that a list can follow
 * its own index and stop at its limit.
 */
export async function buildTaskTextFilter(
  context: MemberContext,
  text: string,
): Promise<TaskTextFilter> {
  const { caller, db } = context;
  const recurringGroups = selectRecurringGroups(context, text, MAX_SORTED_TASK_COUNT + 1);
  const oneOffGroups = selectByRareWords(context, ONE_OFF_GROUPS, text);
  const { rows: tasks } = await sql<{ id: string; hasKpiGroup: boolean; hasNonKpiGroup: boolean }>`
    with recurring_groups as ${selectVisibleGroups(caller, recurringGroups)},
      search_groups as (table recurring_groups union all ${selectVisibleGroups(caller, oneOffGroups)})
    select task.id,
      exists (select from recurring_groups where kpi_id is not null) as has_kpi_group,
      exists (select from search_groups where kpi_id is null) as has_non_kpi_group
    from search_groups, lateral (
      select id from tasks where search_group_id = search_groups.id offset 0
    ) as task
    limit ${sql.lit(MAX_SORTED_TASK_COUNT + 1)}`.execute(db);
  const taskIds = tasks.map((task) => task.id);
  const matchesKpiTasks = tasks.some((task) => task.hasKpiGroup);
  const matchesNonKpiTasks = tasks.some((task) => task.hasNonKpiGroup);
  const isIdList = taskIds.length <= MAX_SORTED_TASK_COUNT;
  const isGroupMatch = sql<boolean>`(
    select ${matchesText(context, text)} from task_search_groups where id = tasks.search_group_id
  )`;
  const isMatch = matchesNonKpiTasks
    ? isGroupMatch
    : sql<boolean>`tasks.kpi_id is not null and ${isGroupMatch}`;
  return {
    condition: isIdList ? isAnyOf('tasks.id', taskIds) : isMatch,
    isIdList,
    matchesKpiTasks,
    matchesNonKpiTasks,
  };
}
