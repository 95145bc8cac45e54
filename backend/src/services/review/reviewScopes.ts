/** SQL predicates on `tasks` for whose work a Manager or an Admin reviews. */
import { sql, type RawBuilder } from 'kysely';

import type { Viewer } from '../members/team.js';

/** An array, unlike a join, is evaluated once and can be an index condition inside `or`. */
function isAssignedToAny(
  viewer: Viewer,
  memberPredicate: RawBuilder<unknown>,
): RawBuilder<boolean> {
  return sql<boolean>`tasks.assignee_id = any(array(
    select id from members where workspace_id = ${viewer.workspaceId} and (${memberPredicate})
  ))`;
}

/** A member without a manager reports to the Admins. */
export function isAssignedToDirectReport(viewer: Viewer): RawBuilder<boolean> {
  const isAdmin = sql.lit(viewer.appRole === 'admin');
  return isAssignedToAny(
    viewer,
    sql`manager_id = ${viewer.id} or (${isAdmin} and manager_id is null)`,
  );
}

/** Selects the tasks for which `getTaskPermissions` gives `canReview`. */
export function isReviewableBy(viewer: Viewer): RawBuilder<boolean> {
  if (viewer.appRole === 'admin') return sql.lit(true);
  return sql<boolean>`(
    ${isAssignedToAny(viewer, sql`manager_chain_ids @> array[${viewer.id}::uuid]`)}
    or (tasks.creator_id = ${viewer.id} and tasks.kpi_id is null and tasks.creator_id <> tasks.assignee_id)
  )`;
}
