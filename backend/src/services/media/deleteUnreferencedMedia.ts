/** Deletes the uploads that no record and no history entry refers to. */
import { subDays } from 'date-fns/subDays';
import { sql, type RawBuilder } from 'kysely';

import type { Dependencies } from '../context.js';
import { deleteOrphanedFiles, deleteOrphanedWorkspaceDirectories } from './orphanedFiles.js';

// The app repeats an upload that is older than one hour before it sends the write that uses it.
const RETENTION_DAYS = 30;
const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** Reads the foreign keys from the catalog, so that a new table's references count by default. */
async function buildUnreferencedCondition({ db }: Dependencies): Promise<RawBuilder<unknown>> {
  const { rows: references } = await sql<{ tableName: string; columnName: string }>`
    select conrelid::regclass::text as table_name, quote_ident(source.attname) as column_name
    from pg_constraint
    cross join unnest(conkey, confkey) as pair (source_number, target_number)
    join pg_attribute source on source.attrelid = conrelid and source.attnum = source_number
    join pg_attribute target on target.attrelid = confrelid and target.attnum = target_number
    where confrelid = 'media'::regclass and target.attname = 'key'`.execute(db);
  const conditions = references.map(
    ({ tableName, columnName }) => sql`not exists (
      select from ${sql.raw(tableName)} referrer
      where referrer.workspace_id = media.workspace_id and referrer.${sql.raw(columnName)} = media.key
    )`,
  );
  return sql.join(conditions, sql` and `);
}

/** A replaced or removed photo is referred to only by `task_events.changes`, under any field name. */
async function listKeysInHistory(
  { db }: Dependencies,
  workspaceId: string,
  keys: string[],
): Promise<Set<string>> {
  const { rows } = await sql<{ key: string }>`
    select distinct matches[1]::uuid as key
    from task_events cross join regexp_matches(changes::text, ${UUID_PATTERN}, 'gi') as matches
    where workspace_id = ${workspaceId} and changes <> '[]'
      and matches[1]::uuid in (select unnest(${keys}::uuid[]))`.execute(db);
  return new Set(rows.map(({ key }) => key));
}

async function deleteUnreferencedRows(
  dependencies: Dependencies,
  workspaceId: string,
  isDeletable: RawBuilder<unknown>,
): Promise<void> {
  const { db } = dependencies;
  const { rows } = await sql<{ key: string }>`
    select key from media where workspace_id = ${workspaceId} and ${isDeletable}`.execute(db);
  if (rows.length === 0) return;

  const candidateKeys = rows.map(({ key }) => key);
  const keysInHistory = await listKeysInHistory(dependencies, workspaceId, candidateKeys);
  const keys = candidateKeys.filter((key) => !keysInHistory.has(key));
  // The condition is repeated, because an upload or a write may have used a key in the meantime.
  await sql`
    delete from media
    where workspace_id = ${workspaceId} and key = any(${keys}) and ${isDeletable}`.execute(db);
}

/** A failing workspace does not stop the others. */
export async function deleteUnreferencedMedia(dependencies: Dependencies): Promise<void> {
  const { db, clock, logger } = dependencies;
  const cutoffTime = subDays(clock.now(), RETENTION_DAYS);
  const isDeletable = sql`
    coalesce(reuploaded_at, created_at) < ${cutoffTime}
    and ${await buildUnreferencedCondition(dependencies)}`;

  for (const { id } of await db.selectFrom('workspaces').select('id').execute()) {
    try {
      await deleteUnreferencedRows(dependencies, id, isDeletable);
      await deleteOrphanedFiles(dependencies, id, cutoffTime);
    } catch (error) {
      logger.error({ err: error, workspaceId: id }, 'media cleanup failed');
    }
  }
  await deleteOrphanedWorkspaceDirectories(dependencies);
}
