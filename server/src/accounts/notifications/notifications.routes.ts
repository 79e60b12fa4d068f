import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { pollNotifications } from './longPoll.service.js';
import { listInbox } from './notifications.repository.js';
import {
  notificationBatchSchema,
  notificationSchema,
  pollQuerySchema,
} from './notifications.schemas.js';
import {
  markAllNotificationsRead,
  markNotificationRead,
} from './notifications.service.js';

export const notificationRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'pollNotifications',
    summary:
      'Get the notifications after cursor and the changes after changeCursor, waiting up to waitSeconds for the first',
    reads: [],
    query: pollQuerySchema,
    response: notificationBatchSchema,
    handle: (context, { query, response }) =>
      pollNotifications(context, query, response),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/notifications',
    operationId: 'listInbox',
    summary: "List the user's notifications, newest first",
    reads: ['notifications'],
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ db, userId }, { query }) => listInbox(db, userId, query),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/notifications/read',
    operationId: 'markAllNotificationsRead',
    summary: 'Mark every notification as read',
    changes: ['notifications'],
    handle: markAllNotificationsRead,
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/notifications/{id}/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    changes: ['notifications'],
    params: idParamsSchema,
    response: notificationSchema,
    handle: (context, { params }) => markNotificationRead(context, params.id),
  }),
];
