/** SQL predicates on the `tasks` table. Task visibility is defined here and nowhere else. */
import { sql, type RawBuilder } from 'kysely';

import { isManagedBy, type Viewer } from '../members/team.js';

/** A literal, because a prepared statement's generic plan cannot match a parameter to a partial index. */
export const IS_UNFINISHED = sql<boolean>`tasks.status <> 'approved'`;

export const FOLLOWER_IDS = sql<string[]>`array(
  select member_id from task_followers
  where workspace_id = tasks.workspace_id and task_id = tasks.id
  order by member_id
)`;

function isFollowedBy(viewer: Viewer): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from task_followers
    where workspace_id = tasks.workspace_id and task_id = tasks.id and member_id = ${viewer.id}
  )`;
}

export function isVisibleTo(viewer: Viewer): RawBuilder<boolean> {
  return sql<boolean>`(tasks.workspace_id = ${viewer.workspaceId} and (
    not tasks.is_private
    or tasks.assignee_id = ${viewer.id}
    or (tasks.creator_id = ${viewer.id} and tasks.kpi_id is null)
    or ${isManagedBy(viewer, 'tasks.assigneeId')}
    or ${isFollowedBy(viewer)}
  ))`;
}

export function isDelegatedBy(viewer: Viewer): RawBuilder<boolean> {
  return sql<boolean>`(tasks.assignee_id <> ${viewer.id} and (
    (tasks.creator_id = ${viewer.id} and tasks.kpi_id is null and tasks.series_id is null)
    or exists (
      select from delegations
      where workspace_id = tasks.workspace_id and task_id = tasks.id and delegated_by = ${viewer.id}
    )
  ))`;
}

export function isTakeableBy(viewer: Viewer): RawBuilder<boolean> {
  return sql<boolean>`(tasks.status in ('open', 'overdue') and tasks.started_at is null
    and tasks.asset_id is not null and not tasks.is_private and tasks.assignee_id <> ${viewer.id})`;
}

/**
 * After a lock wait, PostgreSQL reads the task's new row, but subqueries still read other rows as
 * they were when the statement started. This predicate is false in that case.
 */
export const IS_SNAPSHOT_CURRENT = sql<boolean>`tasks.version = (
  select version from tasks as snapshot_task
  where snapshot_task.workspace_id = tasks.workspace_id and snapshot_task.id = tasks.id
)`;

/** Nobody has worked on the task or written on it, so deleting it loses nothing. */
export const HAS_NO_ACTIVITY = sql<boolean>`(
  tasks.status in ('open', 'overdue') and tasks.started_at is null and ${IS_SNAPSHOT_CURRENT}
  and not exists (
    select from task_events
    where workspace_id = tasks.workspace_id and task_id = tasks.id
      and type in ('item_answered', 'attachment_added', 'commented', 'query_raised')
  )
)`;
