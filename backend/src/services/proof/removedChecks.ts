/** Keeps a proof row for a task that is about to be deleted, or moved to another time or asset. */
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { sql, type RawBuilder, type Updateable } from 'kysely';

import type { RemovalReason, Tasks } from '../../db/tables.generated.js';
import { describeFault } from '../../policies/faults.js';
import { getProofOutcome, PROOF_OUTCOME_LABELS } from '../../policies/proofOutcome.js';
import type { MemberContext } from '../context.js';
import type { LockedTaskWrite } from '../tasks/writeTask.js';
import { getWorkspace } from '../workspaces/workspaces.js';
import { DUE_ASSIGNEE_ID } from './proofAmendments.js';
import { listStoredProofRows, type StoredProofRow } from './proofRows.js';

/** False for a one-off task that is not yet due and has no submission or failure. */
function requiresProofRow(row: StoredProofRow, now: Date): boolean {
  return (
    row.seriesId !== null || row.failures.length > 0 || getProofOutcome(row, now) !== 'upcoming'
  );
}

function formatAmendmentTime(instant: Date, timeZone: string): string {
  return format(new TZDate(instant, timeZone), 'd MMM yyyy, HH:mm');
}

function describeRemoval(
  row: StoredProofRow,
  reason: RemovalReason,
  timeZone: string,
  now: Date,
): string {
  const action = `${reason} it on ${formatAmendmentTime(now, timeZone)}`;
  const outcomeLabel = PROOF_OUTCOME_LABELS[getProofOutcome(row, now)];
  const assetText = row.assetName ? ` on ${row.assetName}` : '';
  return `${action}. It was “${outcomeLabel}”, due ${formatAmendmentTime(row.dueAt, timeZone)}${assetText}`;
}

/** Call before the change. `predicate` refers to `tasks`. */
export async function recordRemovedChecks(
  context: MemberContext,
  predicate: RawBuilder<unknown>,
  reason: RemovalReason,
): Promise<void> {
  const { db, caller, clock } = context;
  const now = clock.now();
  const isRemoved = sql`tasks.id = any(array(
    select id from tasks
    where workspace_id = ${caller.workspaceId} and fault_key is null and ${predicate}
  ))`;
  const rows = (await listStoredProofRows(context, isRemoved)).filter((row) =>
    requiresProofRow(row, now),
  );
  if (rows.length === 0) return;

  const { timeZone } = await getWorkspace(db, caller.workspaceId);
  for (const row of rows) {
    const failureDescriptions = row.failures.map(
      (failure) => `The check ${describeFault(failure)}`,
    );
    await sql`
      insert into removed_checks (
        workspace_id, task_id, version, series_id, asset_id, kpi_id, title, due_at, assignee_id,
        creator_id, is_private, reason, description, failure_descriptions, due_assignee_id,
        actor_id, created_at
      )
      select workspace_id, id, version, series_id, asset_id, kpi_id, title, due_at, assignee_id,
        creator_id, is_private, ${reason}, ${describeRemoval(row, reason, timeZone, now)},
        ${failureDescriptions}, ${DUE_ASSIGNEE_ID}, ${caller.id}, ${now}
      from tasks where workspace_id = ${caller.workspaceId} and id = ${row.taskId}`.execute(db);
  }
}

export async function recordDeletedCheck(write: LockedTaskWrite): Promise<void> {
  const { id, assetId, seriesId } = write.task;
  if (assetId || seriesId) await recordRemovedChecks(write, sql`tasks.id = ${id}`, 'deleted');
}

/** `values` are the changed columns of an edit. */
export async function recordMovedCheck(
  write: LockedTaskWrite,
  { dueAt, assetId }: Updateable<Tasks>,
): Promise<void> {
  if (dueAt === undefined && assetId === undefined) return;
  await recordRemovedChecks(write, sql`tasks.id = ${write.task.id}`, 'moved');
}
