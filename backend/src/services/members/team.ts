/** SQL expressions for who manages whom. */
import { sql, type Expression, type RawBuilder } from 'kysely';

import type { Database } from '../../db/database.js';
import type { AppRole } from '../../policies/members.js';

/** The member for whom a query decides visibility. In a compiled query the ids are parameters. */
export interface Viewer {
  id: string | Expression<string>;
  workspaceId: string | Expression<string>;
  appRole: AppRole;
}

export interface ViewerContext {
  db: Database;
  caller: Viewer;
}

/** SQL, for a row of `members`: its direct manager, or else the longest-serving Admin. */
export const DIRECT_MANAGER_OR_ADMIN_ID = sql<string>`coalesce(members.manager_id, (
  select admins.id from members admins
  where admins.workspace_id = members.workspace_id and admins.app_role = 'admin' and admins.active
  order by admins.created_at, admins.id limit 1
))`;

/** SQL: `viewer` is an Admin, or a Manager above the member whose id is in `memberIdColumn`. */
export function isManagedBy(
  viewer: Viewer,
  memberIdColumn: `${string}.${string}`,
): RawBuilder<boolean> {
  if (viewer.appRole !== 'manager') return sql.lit(viewer.appRole === 'admin');
  return sql<boolean>`exists (
    select from members managed
    where managed.workspace_id = ${viewer.workspaceId}
      and managed.id = ${sql.ref(memberIdColumn)}
      and managed.manager_chain_ids @> array[${viewer.id}::uuid]
  )`;
}
