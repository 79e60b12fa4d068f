import {
  memberChangesSchema,
  memberParamsSchema,
  memberSchema,
} from '../../accounts/index.js';
import { defineMemberRoute } from '../../http/route.js';
import { changeMembership, endMembership } from './memberChanges.service.js';

export const memberChangeRoutes = [
  defineMemberRoute({
    method: 'patch',
    path: '/members/{userId}',
    operationId: 'updateMember',
    summary: "Change a member's role, or whether an owner treats patients",
    changes: [
      'members',
      'account',
      'appointments',
      'availability',
      'workingHours',
    ],
    permission: 'organisation.administer',
    params: memberParamsSchema,
    body: memberChangesSchema,
    response: memberSchema,
    handle: (context, { params, body }) =>
      changeMembership(context, params.userId, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/members/{userId}',
    operationId: 'removeMember',
    summary: 'Remove a member',
    changes: [
      'members',
      'account',
      'appointments',
      'availability',
      'workingHours',
    ],
    permission: 'organisation.administer',
    params: memberParamsSchema,
    handle: (context, { params }) => endMembership(context, params.userId),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/leave',
    operationId: 'leaveOrganisation',
    summary: "End the signed-in user's own membership",
    changes: [
      'members',
      'account',
      'appointments',
      'availability',
      'workingHours',
    ],
    permission: 'records.read',
    handle: context => endMembership(context, context.userId),
  }),
];
