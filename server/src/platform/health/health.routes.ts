import { z } from 'zod';
import { queryRow, sql } from '../../db/query.js';
import { definePublicRoute } from '../../http/route.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    response: z.object({ status: z.literal('ok') }),
    handle: ({ db }) =>
      queryRow<{ status: 'ok' }>(db, sql`SELECT 'ok' AS status`),
  }),
];
