/**
 * Restricts the task list to a scope. Most tasks of a large workspace are other members' private KPI
 * reports, so a scope that no single index covers is the union of one page from each of several.
 */
import { sql, type RawBuilder } from 'kysely';

import type { Caller } from '../../policies/members.js';
import type { TaskListQuery } from '../../schemas/taskLists.js';
import { isManagedBy } from '../members/team.js';
import type { TaskTextFilter } from '../search/searchTasks.js';
import { isVisibleTo } from './taskExpressions.js';

interface PageRequest {
  caller: Caller;
  filter: RawBuilder<boolean>;
  direction: RawBuilder<unknown>;
  rowCount: number;
}

type TaskKeys = RawBuilder<{ dueAt: Date; id: string }>;

function selectPage(
  { filter, direction, rowCount }: PageRequest,
  condition: RawBuilder<boolean>,
  source = sql`tasks`,
): TaskKeys {
  return sql`(
    select due_at, id from ${source} where ${filter} and ${condition}
    order by due_at ${direction}, id ${direction} limit ${rowCount}
  )`;
}

function selectFollowedPage(request: PageRequest): TaskKeys {
  const source = sql`(
    select workspace_id, task_due_at as due_at, task_id as id, member_id from task_followers
  ) followed join tasks using (workspace_id, due_at, id)`;
  return selectPage(request, sql`member_id = ${request.caller.id}`, source);
}

/** Only the members whose first task comes earliest can have tasks on the team's page. */
function selectTeamPage(request: PageRequest): TaskKeys {
  const { caller, direction, rowCount } = request;
  const isMemberTask = sql<boolean>`assignee_id = member_id`;
  return sql`(
    select due_at, id from (
      select member_id
      from (
        select id as member_id from members
        where workspace_id = ${caller.workspaceId} and ${isManagedBy(caller, 'members.id')}
      ) team, lateral ${selectPage({ ...request, rowCount: 1 }, isMemberTask)} first_task
      order by due_at ${direction}, id ${direction} limit ${rowCount}
    ) first_members, lateral ${selectPage(request, isMemberTask)} member_tasks
    order by due_at ${direction}, id ${direction} limit ${rowCount}
  )`;
}

/** A KPI task is visible only to its assignee, its followers and the assignee's managers. */
function selectVisiblePages(request: PageRequest, isKpiOnly: boolean): TaskKeys[] {
  const { caller } = request;
  return [
    ...(isKpiOnly ? [] : [selectPage(request, sql`kpi_id is null and ${isVisibleTo(caller)}`)]),
    selectPage(request, sql`assignee_id = ${caller.id}`),
    selectFollowedPage(request),
    ...(caller.appRole === 'manager' ? [selectTeamPage(request)] : []),
  ];
}

function isInAnyPage(pages: TaskKeys[]): RawBuilder<boolean> {
  return sql`tasks.id = any(array(select id from (${sql.join(pages, sql` union all `)}) pages))`;
}

/** False if the filters exclude KPI tasks, or restrict them to one assignee or to a list of ids. */
function scansWorkspaceKpiTasks(
  { assigneeId, assetId, status }: TaskListQuery,
  textFilter: TaskTextFilter | undefined,
): boolean {
  if (assigneeId || assetId || status === 'takeable') return false;
  return !textFilter || (textFilter.matchesKpiTasks && !textFilter.isIdList);
}

/** Returns a predicate that keeps at least the first `limit + 1` visible tasks that match `filter`. */
export function buildScopeFilter(
  caller: Caller,
  query: TaskListQuery,
  filter: RawBuilder<boolean>,
  textFilter: TaskTextFilter | undefined,
): RawBuilder<boolean> {
  const { scope, order, limit } = query;
  const request = { caller, filter, direction: sql.raw(order), rowCount: limit + 1 };
  if (scope === 'assigned') return sql`${filter} and assignee_id = ${caller.id}`;
  if (scope === 'following') return isInAnyPage([selectFollowedPage(request)]);
  if (caller.appRole === 'admin') return filter;
  if (scope === 'team') return isInAnyPage([selectTeamPage(request)]);
  if (!scansWorkspaceKpiTasks(query, textFilter)) return filter;
  return isInAnyPage(selectVisiblePages(request, textFilter?.matchesNonKpiTasks === false));
}
