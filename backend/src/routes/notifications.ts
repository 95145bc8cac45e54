/** The caller's notifications and push token. */
import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema, idParamsSchema } from '../schemas/common.js';
import {
  markAllReadQuerySchema,
  markReadQuerySchema,
  notificationListQuerySchema,
  notificationSchema,
  pushTokenSchema,
  unreadCountsSchema,
} from '../schemas/notifications.js';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationRead,
  markNotificationsRead,
} from '../services/notifications/notificationList.js';
import { setPushToken } from '../services/notifications/pushTokens.js';

export const notificationRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/notifications',
      operationId: 'listNotifications',
      summary: "List the caller's notifications, newest first",
      query: notificationListQuerySchema,
      response: createPageSchema(notificationSchema),
    },
    (context, { query }) => listNotifications(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/notifications/unread-counts',
      operationId: 'countUnreadNotifications',
      summary: 'Count the unread notifications of each type',
      response: unreadCountsSchema,
    },
    (context) => countUnreadNotifications(context),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/notifications/read-all',
      operationId: 'markAllNotificationsRead',
      summary: 'Mark every notification, or those of one task, as read',
      query: markAllReadQuerySchema,
    },
    (context, { query }) => markNotificationsRead(context, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/notifications/:id/read',
      operationId: 'markNotificationRead',
      summary: 'Mark a notification as read',
      params: idParamsSchema,
      query: markReadQuerySchema,
    },
    (context, { params, query }) => markNotificationRead(context, params.id, query),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/push-token',
      operationId: 'setPushToken',
      summary: "Register the session's APNs or FCM device token",
      access: 'account',
      body: pushTokenSchema,
    },
    (context, { body }) => setPushToken(context, body),
  ),
];
