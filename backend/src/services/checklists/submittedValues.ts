/** The values of a submission, as lists show them: its numbers and the checks that did not pass. */
import { sql, type RawBuilder } from 'kysely';

import type { ChecklistItem } from '../../schemas/checklists.js';
import { CHECKLIST_ITEM_COLUMNS } from './checklistItems.js';

const VALUE_ITEMS = sql`checklist_items
  where workspace_id = tasks.workspace_id and task_id = tasks.id
    and (number_value is not null or result <> 'pass')`;

export const SUBMITTED_VALUE_COUNT = sql<number>`(select count(*) from ${VALUE_ITEMS})`;

/** The KPI value comes first, then the exceptions, which are the items that Submit requires a note on. */
export function selectSubmittedValues(limit: number): RawBuilder<ChecklistItem[]> {
  return sql`(select coalesce(json_agg(item), '[]') from (
    select ${CHECKLIST_ITEM_COLUMNS} from ${VALUE_ITEMS}
    order by is_kpi_source desc, note is null, "order" limit ${sql.lit(limit)}
  ) item)`;
}
