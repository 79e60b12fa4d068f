import { z } from 'zod';
import { definePublicRoute } from '../../http/route.js';
import { assertDirectoryWritable } from '../files/directoryBinding.service.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database answers and that files can be stored',
    response: z.object({ status: z.literal('ok') }),
    async handle(context) {
      // This also reads the directory's id from the database.
      await assertDirectoryWritable(context);
      return { status: 'ok' as const };
    },
  }),
];
