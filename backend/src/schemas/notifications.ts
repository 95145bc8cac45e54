/** Schemas of a member's notifications and of a device's push token. */
import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js';

export const MAX_UNREAD_COUNT = 100;

const notificationTypeSchema = z
  .enum(['new_task', 'update', 'query', 'mention', 'approval', 'fault', 'sop'])
  .meta({ id: 'NotificationType' });

export const notificationSchema = z
  .object({
    id: z.string(),
    memberId: z.string(),
    type: notificationTypeSchema,
    taskId: z.string().nullable(),
    sopId: z.string().nullable(),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const notificationListQuerySchema = pageQuerySchema.extend({
  type: notificationTypeSchema.optional(),
});

export const markReadQuerySchema = z.object({
  createdUntil: timestampInputSchema.optional().meta({
    description:
      'Leaves notifications with a later createdAt unread, for a request that is sent late.',
  }),
});

export const markAllReadQuerySchema = markReadQuerySchema.extend({ taskId: idSchema.optional() });

export const unreadCountsSchema = z.record(notificationTypeSchema, z.int()).meta({
  id: 'UnreadCounts',
  description: `The number of unread notifications of each type, counted up to ${MAX_UNREAD_COUNT}.`,
});

export const pushTokenSchema = z
  .object({ token: createTextSchema(1, 512), platform: z.enum(['ios', 'android']) })
  .meta({ id: 'PushTokenInput' });

export type NotificationType = z.output<typeof notificationTypeSchema>;
export type Notification = z.output<typeof notificationSchema>;
export type NotificationListQuery = z.output<typeof notificationListQuerySchema>;
export type MarkReadQuery = z.output<typeof markReadQuerySchema>;
export type MarkAllReadQuery = z.output<typeof markAllReadQuerySchema>;
export type UnreadCounts = z.output<typeof unreadCountsSchema>;
export type PushToken = z.output<typeof pushTokenSchema>;
