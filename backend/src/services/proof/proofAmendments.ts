/** The sentences on a proof row that say what was changed after the event. */
import { sql, type RawBuilder } from 'kysely';

import { isItemFlagged } from '../../policies/checklist.js';
import { describeFault, type ReportedAnswer } from '../../policies/faults.js';
import type { ChecklistItem } from '../../schemas/checklists.js';
import { CHECKLIST_ITEM_COLUMNS } from '../checklists/checklistItems.js';
import type { Viewer } from '../members/team.js';
import { selectMemberName } from './proofFields.js';

interface ReportedFailure extends ReportedAnswer {
  reporterName: string;
  /** The checklist item as it is now; null if an edit removed it. */
  item: ChecklistItem | null;
}

export interface AmendmentColumns {
  failures: ReportedFailure[];
  /** The failures of a task at the time of its move or deletion. */
  failureDescriptions: string[];
  removalDescriptions: string[];
  /** The assignee at `dueAt`, if the task was reassigned later. */
  dueAssigneeName: string | null;
}

export const DUE_ASSIGNEE_ID = sql`(
  select (change ->> 'oldValue')::uuid from task_events, jsonb_array_elements(changes) change
  where workspace_id = tasks.workspace_id and task_id = tasks.id and performed_at > tasks.due_at
    and change ->> 'field' = 'assigneeId'
  order by version limit 1
)`;

export function selectAmendmentColumns(viewer: Viewer): RawBuilder<unknown> {
  return sql`
    (select coalesce(json_agg(failure), '[]') from (
      select label, reading, note, photo_key as "photoKey",
        ${selectMemberName(viewer, sql`reported_by`)} as "reporterName",
        (select to_json(item) from (
          select ${CHECKLIST_ITEM_COLUMNS} from checklist_items
          where workspace_id = tasks.workspace_id and task_id = tasks.id and id = item_id
        ) item) as item
      from fault_reports where workspace_id = tasks.workspace_id and source_task_id = tasks.id
      order by reported_at, id
    ) failure) as failures,
    array(
      select ${selectMemberName(viewer, sql`actor_id`)} || ' ' || description from removed_checks
      where workspace_id = tasks.workspace_id and task_id = check_id
        and version <= coalesce(removed_version, version)
      order by created_at, version
    ) as removal_descriptions,
    failure_descriptions,
    ${selectMemberName(viewer, sql`coalesce(due_assignee_id, ${DUE_ASSIGNEE_ID})`)} as due_assignee_name`;
}

function isStillFlagged({ item }: ReportedFailure): boolean {
  return item !== null && isItemFlagged(item);
}

export function describeAmendments(row: AmendmentColumns): string[] {
  const changedFailures = row.failures.filter((failure) => !isStillFlagged(failure));
  return [
    ...row.failureDescriptions,
    ...changedFailures.map(
      (failure) => `Changed after ${failure.reporterName} ${describeFault(failure)}`,
    ),
    ...(row.dueAssigneeName ? [`Assigned to ${row.dueAssigneeName} when it was due`] : []),
    ...row.removalDescriptions,
  ];
}
