/** Lists, counts and marks the caller's notifications. */
import { sql } from 'kysely';
import { z } from 'zod';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { createNotFoundError } from '../../errors.js';
import {
  MAX_UNREAD_COUNT,
  type MarkAllReadQuery,
  type MarkReadQuery,
  type Notification,
  type NotificationListQuery,
  type UnreadCounts,
} from '../../schemas/notifications.js';
import type { MemberContext } from '../context.js';
import { NOTIFICATION_BODY } from './notificationBody.js';

export async function listNotifications(
  { db, caller }: MemberContext,
  { type, cursor, limit }: NotificationListQuery,
): Promise<Page<Notification>> {
  let query = db
    .selectFrom('notifications')
    .select(['id', 'memberId', 'type', 'taskId', 'sopId', 'title', 'read', 'createdAt'])
    .select(['sequenceNumber', NOTIFICATION_BODY.as('body')])
    .where((eb) => eb.and({ workspaceId: caller.workspaceId, memberId: caller.id }));
  if (type) query = query.where('type', '=', type);
  if (cursor) query = query.where('sequenceNumber', '<', decodeCursor(cursor, z.int()));
  const rows = await query
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => row.sequenceNumber);
}

export async function countUnreadNotifications({
  db,
  caller,
}: MemberContext): Promise<UnreadCounts> {
  const countsByType = sql<UnreadCounts>`(
    select json_object_agg(types.type, (
      select count(*) from (
        select from notifications
        where workspace_id = ${caller.workspaceId} and member_id = ${caller.id}
          and type = types.type and not read
        limit ${sql.lit(MAX_UNREAD_COUNT)}
      ) unread
    ))
    from unnest(enum_range(null::notification_type)) as types (type)
  )`;
  const { counts } = await db.selectNoFrom(countsByType.as('counts')).executeTakeFirstOrThrow();
  return counts;
}

export async function markNotificationsRead(
  { db, caller }: MemberContext,
  { id, taskId, createdUntil }: MarkAllReadQuery & { id?: string },
): Promise<void> {
  let query = db
    .updateTable('notifications')
    // A notification that has been read needs no push.
    .set({ read: true, pushDueAt: null })
    .where((eb) => eb.and({ workspaceId: caller.workspaceId, memberId: caller.id, id, taskId }))
    .where(sql<boolean>`not read`);
  if (createdUntil) query = query.where('createdAt', '<=', createdUntil);
  await query.execute();
}

export async function markNotificationRead(
  context: MemberContext,
  id: string,
  query: MarkReadQuery,
): Promise<void> {
  const { db, caller } = context;
  await db
    .selectFrom('notifications')
    .select('id')
    .where((eb) => eb.and({ workspaceId: caller.workspaceId, memberId: caller.id, id }))
    .executeTakeFirstOrThrow(() => createNotFoundError('notification', id));
  await markNotificationsRead(context, { ...query, id });
}
