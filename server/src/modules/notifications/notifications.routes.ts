import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { listInbox } from './notifications.repository.js';
import { notificationSchema } from './notifications.schemas.js';

export const notificationRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me/notifications',
    operationId: 'listInbox',
    summary: "List the user's notifications, newest first",
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ db, userId }, { query }) => listInbox(db, userId, query),
  }),
];
