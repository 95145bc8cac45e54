/** Inserts any number of notifications in one statement, and announces them after the commit. */
import { sql, type RawBuilder } from 'kysely';

import { toJsonb } from '../../db/expressions.js';
import { executeStatements, type Statement } from '../../db/statements.js';
import type { NotificationType } from '../../schemas/notifications.js';
import type { TaskEvent } from '../../schemas/taskEvents.js';
import type { Dependencies } from '../context.js';
import type { TransactionHooks } from '../transaction.js';

export interface NewNotification {
  workspaceId: string;
  memberId: string;
  type: NotificationType;
  title: string;
  body: string;
  /** The member whose name precedes `body` when it is read. */
  actorId?: string;
  id?: string;
  taskId?: string;
  eventType?: TaskEvent['type'];
  sopId?: string;
}

interface InsertedNotification {
  memberId: string;
  taskId: string | null;
}

const NO_ROWS = sql<InsertedNotification>`select where false`;

// A type without a key in notify_prefs cannot be turned off.
const IS_TYPE_ENABLED = sql`(
  select notify_prefs -> replace(input.type::text, 'new_task', 'newTask')
  from workspaces where id = input."workspaceId"
) is distinct from 'false'`;

// While the notification of a run of checklist answers is unread, further answers send no push.
const IS_SAME_CHECKLIST_RUN = sql`
  notifications.event_type = 'item_answered' and excluded.event_type = 'item_answered'`;

// `offset 0` and the scalar subqueries keep each lookup on an index: the planner assumes 100 input
// rows, and would otherwise scan whole tables for the usual one or two.
function buildInsert(
  notifications: NewNotification[],
  now: Date,
): RawBuilder<InsertedNotification> {
  return sql`
    insert into notifications (
      workspace_id, member_id, id, type, title, body, task_id, event_type, sop_id, actor_id,
      created_at, push_due_at
    )
    select "workspaceId", "memberId", coalesce(id, gen_random_uuid()), type, title, body, "taskId",
      "eventType", "sopId", "actorId", ${now}, (
        select ${now}::timestamptz from sessions join push_tokens on session_id = sessions.id
        where account_id = recipient.auth_uid limit 1
      )
    from jsonb_to_recordset(${toJsonb(notifications)}) as input (
      "workspaceId" uuid, "memberId" uuid, id uuid, type notification_type, title text, body text,
      "taskId" uuid, "eventType" task_event_type, "sopId" uuid, "actorId" uuid
    ), lateral (
      select auth_uid from members
      where workspace_id = input."workspaceId" and id = input."memberId" and active offset 0
    ) recipient
    where ${IS_TYPE_ENABLED}
    on conflict (member_id, task_id) where type = 'update' and not read do update set
      sequence_number = excluded.sequence_number, event_type = excluded.event_type,
      title = excluded.title, body = excluded.body, created_at = excluded.created_at,
      actor_id = excluded.actor_id, push_attempt_count = 0,
      push_due_at = case when ${IS_SAME_CHECKLIST_RUN}
        then notifications.push_due_at else excluded.push_due_at end
    returning member_id as "memberId", task_id as "taskId"`;
}

/** Emits one event for all rows. Its taskId is null unless they concern the same task. */
function announceNotifications(
  context: Dependencies & TransactionHooks,
  rows: InsertedNotification[],
): void {
  const [firstRow] = rows;
  if (!firstRow) return;
  const taskId = rows.every((row) => row.taskId === firstRow.taskId) ? firstRow.taskId : null;
  const memberIds = [...new Set(rows.map((row) => row.memberId))];
  context.afterCommit(() => {
    context.eventPublisher.publish({ memberIds }, 'notification:new', { taskId });
  });
}

/**
 * Skips removed members and the types that the workspace has turned off, collapses the unread
 * updates of a task, and queues the pushes. `notifications` holds at most one update per member and
 * task. `statements` are independent writes that share the round trip.
 */
export async function createNotifications(
  context: Dependencies & TransactionHooks,
  notifications: NewNotification[],
  statements: Statement[] = [],
): Promise<void> {
  const { db, clock, preconditions } = context;
  if (notifications.length === 0 && statements.length === 0) return;
  const insert = notifications.length > 0 ? buildInsert(notifications, clock.now()) : NO_ROWS;
  const rows = await executeStatements(db, statements, insert, preconditions);
  announceNotifications(context, rows);
}
