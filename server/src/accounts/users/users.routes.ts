import { defineUserRoute } from '../../http/route.js';
import { accountSchema, userChangesSchema } from './users.schemas.js';
import { getAccount, updateAccount } from './users.service.js';

export const userRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: 'Get the signed-in user with their memberships and permissions',
    reads: ['account', 'organisations', 'commissions'],
    response: accountSchema,
    handle: context => getAccount(context, context.userId),
  }),
  defineUserRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateAccount',
    summary: 'Update the signed-in user',
    changes: [
      'account',
      'members',
      'dentistProfile',
      'patientLinks',
      'appointments',
      'bookingRequests',
      'enrolments',
    ],
    body: userChangesSchema,
    response: accountSchema,
    handle: (context, { body }) => updateAccount(context, body),
  }),
];
