import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { listMembers } from './members.repository.js';
import {
  memberChangesSchema,
  memberParamsSchema,
  memberSchema,
} from './members.schemas.js';
import { removeMember, updateMember } from './members.service.js';

export const memberRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/members',
    operationId: 'listMembers',
    summary: 'List all members',
    permission: 'records.read',
    response: createPageSchema(memberSchema),
    handle: async ({ db, organisation }) =>
      buildWholePage(await listMembers(db, organisation.id)),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/members/{userId}',
    operationId: 'updateMember',
    summary: "Change a member's role, or whether an owner treats patients",
    permission: 'organisation.administer',
    params: memberParamsSchema,
    body: memberChangesSchema,
    response: memberSchema,
    handle: (context, { params, body }) =>
      updateMember(context, params.userId, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/members/{userId}',
    operationId: 'removeMember',
    summary: 'Remove a member',
    permission: 'organisation.administer',
    params: memberParamsSchema,
    handle: (context, { params }) => removeMember(context, params.userId),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/leave',
    operationId: 'leaveOrganisation',
    summary: "End the signed-in user's own membership",
    permission: 'records.read',
    handle: context => removeMember(context, context.userId),
  }),
];
