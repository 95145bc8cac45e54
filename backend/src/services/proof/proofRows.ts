/** Reads expected checks, which are tasks and skipped occurrences, as the rows of a proof export. */
import { sql, type RawBuilder } from 'kysely';

import {
  getProofOutcome,
  PROOF_OUTCOME_LABELS,
  type ExpectedCheck,
} from '../../policies/proofOutcome.js';
import { MAX_PROOF_ROW_COUNT, MAX_PROOF_VALUE_COUNT, type ProofRow } from '../../schemas/proof.js';
import { selectValues, VALUE_COUNT } from '../checklists/submittedValues.js';
import type { MemberContext } from '../context.js';
import { isVisibleTo } from '../tasks/taskExpressions.js';
import { formatLocalTime, selectMemberName } from './proofFields.js';

type StoredRow = Omit<
  ProofRow,
  | keyof ExpectedCheck
  | 'receivedAt'
  | 'approvedAt'
  | 'outcome'
  | 'outcomeLabel'
  | 'isAwaitingReview'
> &
  ExpectedCheck & { receivedAt: Date | null; approvedAt: Date | null };

/** Has the columns of `tasks` that the shared predicates read. A skipped occurrence has no id. */
const EXPECTED_CHECKS = sql`(
  select workspace_id, id, series_id, asset_id, title, due_at, assignee_id, creator_id, is_private,
    kpi_id, status::text, submitted_at, reviewer_id, reviewed_at, sop_id, sop_version,
    flagged_item_count, null::uuid as deleted_by
  from tasks
  union all
  select workspace_id, null, series_id, asset_id, title, due_at, assignee_id,
    (select creator_id from task_series where workspace_id = skipped.workspace_id and id = series_id),
    is_private, null, reason::text, null, null, null, null, null, 0, actor_id
  from skipped_occurrences skipped
)`;

const PHOTO_SOURCES = sql`array(
  select photo_source::text from checklist_items
  where workspace_id = tasks.workspace_id and task_id = tasks.id and photo_key is not null
  union all
  select source::text from task_attachments
  join media on media.workspace_id = tasks.workspace_id and key = media_key and type = 'image'
  where task_attachments.workspace_id = tasks.workspace_id and task_id = tasks.id
)`;

async function selectRows(
  { db, caller }: MemberContext,
  predicate: RawBuilder<unknown>,
): Promise<StoredRow[]> {
  const { rows } = await sql<StoredRow>`
    select tasks.id as task_id, tasks.title, due_at, status, sop_version, flagged_item_count,
      submitted_at as performed_at, submission.received_at, submission.note,
      submission.type is not distinct from 'not_done' as is_not_done,
      assets.name as asset_name, sop_versions.title as sop_title,
      ${selectMemberName(caller, sql`assignee_id`)} as assignee_name,
      ${selectMemberName(caller, sql`coalesce(submission.actor_id, deleted_by)`)} as actor_name,
      case when status = 'approved' then ${selectMemberName(caller, sql`reviewer_id`)} end as approver_name,
      case when status = 'approved' then reviewed_at end as approved_at,
      ${selectValues(MAX_PROOF_VALUE_COUNT)} as "values", ${VALUE_COUNT} as value_count,
      ${PHOTO_SOURCES} as photo_sources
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
    where ${isVisibleTo(caller)} and ${predicate}
    order by due_at, tasks.title, tasks.id
    limit ${sql.lit(MAX_PROOF_ROW_COUNT + 1)}`.execute(db);
  return rows;
}

/** `predicate` refers to `tasks`. Returns at most one row more than `MAX_PROOF_ROW_COUNT`. */
export async function listProofRows(
  context: MemberContext,
  predicate: RawBuilder<unknown>,
  timeZone: string,
): Promise<ProofRow[]> {
  const now = context.clock.now();
  const rows = await selectRows(context, predicate);
  return rows.map((row) => {
    const outcome = getProofOutcome(row, now);
    return {
      ...row,
      outcome,
      outcomeLabel: PROOF_OUTCOME_LABELS[outcome],
      isAwaitingReview: row.status === 'submitted',
      dueAt: formatLocalTime(row.dueAt, timeZone),
      performedAt: row.performedAt && formatLocalTime(row.performedAt, timeZone),
      receivedAt: row.receivedAt && formatLocalTime(row.receivedAt, timeZone),
      approvedAt: row.approvedAt && formatLocalTime(row.approvedAt, timeZone),
    };
  });
}
