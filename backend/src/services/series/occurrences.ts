/** The record of a series' occurrences: its tasks, and the occurrences that were deleted or paused. */
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../db/database.js';
import { toJsonb } from '../../db/expressions.js';
import type { DB, SkipReason, Tasks } from '../../db/tables.generated.js';
import type { Dependencies } from '../context.js';

export interface DueOccurrence {
  periodStart: string;
  dueAt: Date;
}

interface SeriesKey {
  workspaceId: string;
  id: string;
}

const COPIED_COLUMNS = [
  'workspaceId',
  'seriesId',
  'periodStart',
  'dueAt',
  'title',
  'assigneeId',
  'isPrivate',
  'assetId',
] as const;

export async function insertSkippedOccurrences(
  { db, clock }: Dependencies,
  occurrences: Pick<Selectable<Tasks>, (typeof COPIED_COLUMNS)[number]>[],
  reason: SkipReason,
): Promise<void> {
  if (occurrences.length === 0) return;
  const rows = occurrences.map((occurrence) =>
    Object.fromEntries(COPIED_COLUMNS.map((column) => [column, occurrence[column]])),
  );
  await sql`
    insert into skipped_occurrences (
      workspace_id, series_id, period_start, due_at, title, assignee_id, is_private, asset_id,
      reason, created_at
    )
    select *, ${reason}, ${clock.now()}
    from jsonb_to_recordset(${toJsonb(rows)}) as (
      "workspaceId" uuid, "seriesId" uuid, "periodStart" date, "dueAt" timestamptz, title text,
      "assigneeId" uuid, "isPrivate" boolean, "assetId" uuid
    )`.execute(db);
}

function selectNewestOccurrences(
  db: Database,
  series: SeriesKey,
  beforePeriodStart: string,
): SelectQueryBuilder<DB & { occurrences: DueOccurrence }, 'occurrences', DueOccurrence> {
  const [newestTask, newestSkipped] = ['tasks', 'skippedOccurrences'].map(
    (table) => sql`(
      select period_start, due_at from ${sql.table(table)}
      where workspace_id = ${series.workspaceId} and series_id = ${series.id}
        and period_start < ${beforePeriodStart}
      order by period_start desc limit 1
    )`,
  );
  return db
    .selectFrom(sql<DueOccurrence>`(${newestTask} union all ${newestSkipped})`.as('occurrences'))
    .selectAll()
    .orderBy('periodStart', 'desc');
}

export function getNewestOccurrence(db: Database, series: SeriesKey): Promise<DueOccurrence> {
  return selectNewestOccurrences(db, series, 'infinity').executeTakeFirstOrThrow();
}

export function findPreviousOccurrence(
  db: Database,
  series: SeriesKey,
  periodStart: string,
): Promise<DueOccurrence | undefined> {
  return selectNewestOccurrences(db, series, periodStart).executeTakeFirst();
}
