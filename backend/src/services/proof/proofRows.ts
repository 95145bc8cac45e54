/** Reads expected checks, which are tasks, removed checks and paused occurrences, as proof rows. */
import { sql, type RawBuilder } from 'kysely';

import { ApiError } from '../../errors.js';
import { getLocalDate } from '../../policies/calendar.js';
import {
  getProofOutcome,
  PROOF_OUTCOME_LABELS,
  type ExpectedCheck,
} from '../../policies/proofOutcome.js';
import { MAX_PROOF_ROW_COUNT, MAX_PROOF_VALUE_COUNT, type ProofRow } from '../../schemas/proof.js';
import { selectSubmittedValues, SUBMITTED_VALUE_COUNT } from '../checklists/submittedValues.js';
import type { MemberContext } from '../context.js';
import { isVisibleTo } from '../tasks/taskExpressions.js';
import {
  describeAmendments,
  selectAmendmentColumns,
  type AmendmentColumns,
} from './proofAmendments.js';
import { formatLocalDateTime, selectMemberName } from './proofFields.js';

export type StoredProofRow = Omit<
  ProofRow,
  | keyof ExpectedCheck
  | 'receivedAt'
  | 'approvedAt'
  | 'outcome'
  | 'outcomeLabel'
  | 'isAwaitingReview'
  | 'amendments'
> &
  ExpectedCheck &
  AmendmentColumns & {
    seriesId: string | null;
    /** The same for a task and for the rows that its moves and deletion left. */
    checkId: string;
    /** The task's version when it was moved or deleted. */
    removedVersion: number | null;
    receivedAt: Date | null;
    approvedAt: Date | null;
  };

/** Has the columns of `tasks` that the shared predicates read. Only an existing task has an id. */
const EXPECTED_CHECKS = sql`(
  select workspace_id, id, series_id, asset_id, title, due_at, assignee_id, creator_id, is_private,
    kpi_id, status::text, submitted_at, reviewer_id, reviewed_at, sop_id, sop_version,
    flagged_item_count, fault_key is not null as is_follow_up, id as check_id,
    null::uuid as removed_by, null::integer as removed_version, null::uuid as due_assignee_id,
    '{}'::text[] as failure_descriptions
  from tasks
  union all
  select workspace_id, null, series_id, asset_id, title, due_at, assignee_id, creator_id, is_private,
    kpi_id, reason::text, null, null, null, null, null, 0, false, task_id,
    actor_id, version, due_assignee_id, failure_descriptions
  from removed_checks
  union all
  select workspace_id, null, series_id, asset_id, title, due_at, assignee_id,
    (select creator_id from task_series where workspace_id = skipped.workspace_id and id = series_id),
    is_private, null, 'paused', null, null, null, null, null, 0, false, series_id,
    null, null, null, '{}'
  from skipped_occurrences skipped where reason = 'paused'
)`;

const LAPSED_DUE_AT = sql`(
  select min(due_at) from removed_checks
  where workspace_id = tasks.workspace_id and task_id = tasks.id and due_at < created_at
)`;

const PHOTO_SOURCES = sql`array(
  select photo_source::text from checklist_items
  where workspace_id = tasks.workspace_id and task_id = tasks.id and photo_key is not null
  union all
  select source::text from task_attachments
  join media on media.workspace_id = tasks.workspace_id and key = media_key and type = 'image'
  where task_attachments.workspace_id = tasks.workspace_id and task_id = tasks.id
)`;

/** Includes the rows that the caller may not see. */
export async function listStoredProofRows(
  { db, caller }: MemberContext,
  predicate: RawBuilder<unknown>,
): Promise<StoredProofRow[]> {
  const { rows } = await sql<StoredProofRow>`
    select tasks.id as task_id, tasks.title, due_at, status, sop_version, flagged_item_count,
      submitted_at as performed_at, submission.received_at, submission.note,
      submission.type is not distinct from 'not_done' as is_not_done,
      assets.name as asset_name, sop_versions.title as sop_title,
      ${selectMemberName(caller, sql`assignee_id`)} as assignee_name,
      ${selectMemberName(caller, sql`coalesce(submission.actor_id, removed_by)`)} as actor_name,
      case when status = 'approved' then ${selectMemberName(caller, sql`reviewer_id`)} end as approver_name,
      case when status = 'approved' then reviewed_at end as approved_at,
      ${selectSubmittedValues(MAX_PROOF_VALUE_COUNT)} as "values", ${SUBMITTED_VALUE_COUNT} as value_count,
      ${PHOTO_SOURCES} as photo_sources, ${LAPSED_DUE_AT} as lapsed_due_at,
      series_id, check_id, removed_version, ${selectAmendmentColumns(caller)}
    from ${EXPECTED_CHECKS} tasks
    left join assets on (assets.workspace_id, assets.id) = (tasks.workspace_id, asset_id)
    left join sop_versions on (sop_versions.workspace_id, sop_versions.sop_id, sop_versions.version)
      = (tasks.workspace_id, tasks.sop_id, sop_version)
    left join lateral (
      select type, actor_id, note, received_at from task_events
      where workspace_id = tasks.workspace_id and task_id = tasks.id
        and type in ('submitted', 'not_done')
      order by version desc limit 1
    ) submission on true
    where tasks.workspace_id = ${caller.workspaceId} and ${predicate}
    order by due_at, tasks.title, check_id
    limit ${sql.lit(MAX_PROOF_ROW_COUNT + 1)}`.execute(db);
  return rows;
}

/** A check that was moved within one day keeps one row, the newest, which lists the moves. */
function removeSupersededRows(rows: StoredProofRow[], timeZone: string): StoredProofRow[] {
  const movedCheckIds = new Set(
    rows.filter(({ status }) => status === 'moved').map(({ checkId }) => checkId),
  );
  const getKey = (row: StoredProofRow): string =>
    `${row.checkId}/${getLocalDate(row.dueAt, timeZone)}`;
  const getVersion = (row: StoredProofRow): number => row.removedVersion ?? Number.MAX_SAFE_INTEGER;
  const newestRows = new Map(
    rows
      .filter(({ checkId }) => movedCheckIds.has(checkId))
      .sort((a, b) => getVersion(a) - getVersion(b))
      .map((row) => [getKey(row), row]),
  );
  return rows.filter(
    (row) => !movedCheckIds.has(row.checkId) || newestRows.get(getKey(row)) === row,
  );
}

/** `predicate` refers to `tasks`. */
export async function listProofRows(
  context: MemberContext,
  predicate: RawBuilder<unknown>,
  timeZone: string,
): Promise<ProofRow[]> {
  const now = context.clock.now();
  const rows = await listStoredProofRows(
    context,
    sql`${isVisibleTo(context.caller)} and ${predicate}`,
  );
  if (rows.length > MAX_PROOF_ROW_COUNT) {
    throw new ApiError('LIMIT_EXCEEDED', `from..to has more than ${MAX_PROOF_ROW_COUNT} checks`);
  }
  return removeSupersededRows(rows, timeZone).map((row) => {
    const outcome = getProofOutcome(row, now);
    return {
      ...row,
      outcome,
      outcomeLabel: PROOF_OUTCOME_LABELS[outcome],
      amendments: describeAmendments(row),
      isAwaitingReview: row.status === 'submitted',
      dueAt: formatLocalDateTime(row.dueAt, timeZone),
      performedAt: row.performedAt && formatLocalDateTime(row.performedAt, timeZone),
      receivedAt: row.receivedAt && formatLocalDateTime(row.receivedAt, timeZone),
      approvedAt: row.approvedAt && formatLocalDateTime(row.approvedAt, timeZone),
    };
  });
}
