/** Detects that a statement waited for a concurrent write to its task. */
import { sql } from 'kysely';

/**
 * After a lock wait, PostgreSQL reads the task's new row, but subqueries still read other rows as
 * they were when the statement started. This predicate is false in that case.
 */
export const IS_SNAPSHOT_CURRENT = sql<boolean>`tasks.version = (
  select version from tasks as snapshot_task
  where snapshot_task.workspace_id = tasks.workspace_id and snapshot_task.id = tasks.id
)`;
