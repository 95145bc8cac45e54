/** What happens to existing tasks when their series or KPI no longer applies. */
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Dependencies } from '../context.js';
import { isInWorkingSetRange } from '../tasks/getWorkingSet.js';

/** Nobody has worked on the task or written on it, so deleting it loses nothing. */
export const HAS_NO_ACTIVITY = sql<boolean>`(
  tasks.status in ('open', 'overdue') and tasks.started_at is null and not exists (
    select from task_events
    where workspace_id = tasks.workspace_id and task_id = tasks.id
      and type in ('item_answered', 'attachment_added', 'commented', 'query_raised')
  )
)`;

/** Marks the matching tasks that phones still list as no longer repeating. seriesId and kpiId stay. */
export async function clearRecurrence(
  { db, clock }: Dependencies,
  workspaceId: string,
  predicate: Expression<SqlBool>,
): Promise<void> {
  await db
    .updateTable('tasks')
    .set({ recurrence: 'none', recurrenceRule: null })
    .where('workspaceId', '=', workspaceId)
    .where('recurrence', '<>', 'none')
    .where(isInWorkingSetRange(clock))
    .where(predicate)
    .execute();
}
