import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { listMembers } from './members.repository.js';
import { memberSchema } from './members.schemas.js';

export const memberRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/members',
    operationId: 'listMembers',
    summary: 'List all members',
    reads: ['members'],
    permission: 'records.read',
    response: createPageSchema(memberSchema),
    handle: async ({ db, organisation }) =>
      buildWholePage(await listMembers(db, organisation.id)),
  }),
];
