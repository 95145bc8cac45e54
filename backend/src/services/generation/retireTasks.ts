/** Decides which tasks can be deleted when their series or KPI no longer applies. */
import { sql } from 'kysely';

import { IS_SNAPSHOT_CURRENT } from '../tasks/taskSnapshot.js';

/** Nobody has worked on the task or written on it, so deleting it loses nothing. */
export const HAS_NO_ACTIVITY = sql<boolean>`(
  tasks.status in ('open', 'overdue') and tasks.started_at is null and ${IS_SNAPSHOT_CURRENT}
  and not exists (
    select from task_events
    where workspace_id = tasks.workspace_id and task_id = tasks.id
      and type in ('item_answered', 'attachment_added', 'commented', 'query_raised')
  )
)`;
