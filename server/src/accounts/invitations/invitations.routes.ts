import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { accountSchema } from '../users/users.schemas.js';
import {
  listOrganisationInvitations,
  listUserInvitations,
} from './invitations.repository.js';
import {
  invitationSchema,
  newInvitationSchema,
} from './invitations.schemas.js';
import {
  acceptInvitation,
  createInvitation,
  declineInvitation,
  revokeInvitation,
} from './invitations.service.js';

export const invitationRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/invitations',
    operationId: 'listInvitations',
    summary: 'List all pending invitations',
    reads: ['invitations', 'organisations'],
    permission: 'organisation.administer',
    response: createPageSchema(invitationSchema),
    handle: async ({ db, now, organisation }) =>
      buildWholePage(
        await listOrganisationInvitations(db, organisation.id, now),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/invitations',
    operationId: 'createInvitation',
    summary: 'Invite a phone number or an email address for 7 days',
    changes: ['invitations'],
    permission: 'organisation.administer',
    body: newInvitationSchema,
    response: invitationSchema,
    status: 201,
    handle: (context, { body }) => createInvitation(context, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/invitations/{id}',
    operationId: 'revokeInvitation',
    summary: 'Revoke an invitation',
    changes: ['invitations'],
    permission: 'organisation.administer',
    params: idParamsSchema,
    handle: (context, { params }) => revokeInvitation(context, params.id),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/invitations',
    operationId: 'listMyInvitations',
    summary:
      "List the pending invitations to the user's phone number and email address",
    reads: ['invitations', 'organisations'],
    response: createPageSchema(invitationSchema),
    handle: async ({ db, now, userId }) =>
      buildWholePage(await listUserInvitations(db, userId, now)),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/invitations/{id}/accept',
    operationId: 'acceptInvitation',
    summary:
      'Accept an invitation, and return the account with its new membership',
    changes: ['invitations', 'members', 'account'],
    params: idParamsSchema,
    response: accountSchema,
    handle: (context, { params }) => acceptInvitation(context, params.id),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/invitations/{id}/decline',
    operationId: 'declineInvitation',
    summary: 'Decline an invitation',
    changes: ['invitations'],
    params: idParamsSchema,
    handle: (context, { params }) => declineInvitation(context, params.id),
  }),
];
