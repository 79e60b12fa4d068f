import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  followUpChangeSchema,
  followUpQuerySchema,
  followUpSchema,
} from './followUps.schemas.js';
import { listFollowUps, setFollowUpStatus } from './followUps.service.js';

export const followUpRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/follow-ups',
    operationId: 'listFollowUps',
    summary: 'List the patients to contact, or those contacted',
    reads: [
      'followUps',
      'appointments',
      'patients',
      'members',
      'workingHours',
      'planItems',
    ],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: followUpQuerySchema,
    response: createPageSchema(followUpSchema),
    handle: (context, { query }) => listFollowUps(context, query),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/follow-ups/{id}',
    operationId: 'setFollowUpStatus',
    summary: 'Mark a follow-up as contacted, or undo that',
    changes: ['appointments', 'followUps'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: followUpChangeSchema,
    handle: (context, { params, body }) =>
      setFollowUpStatus(context, params.id, body),
  }),
];
