import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { linkedAccountParamsSchema } from '../../records/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  endAccountLink,
  endOwnLink,
  removeDependant,
} from './linkEnding.service.js';

export const linkEndingRoutes = [
  defineMemberRoute({
    method: 'delete',
    path: '/patients/{id}/links/{linkId}',
    operationId: 'unlinkAccount',
    summary:
      "End an account's link, withdraw its pending requests, and revoke the patient's unused codes",
    changes: ['patientLinks', 'appointments', 'bookingRequests'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: linkedAccountParamsSchema,
    handle: (context, { params }) =>
      endAccountLink(context, params.id, params.linkId),
  }),
  defineUserRoute({
    method: 'delete',
    path: '/me/patient-links/{id}',
    operationId: 'endPatientLink',
    summary:
      'End a link and withdraw its pending requests; the clinic keeps its record',
    changes: ['patientLinks', 'appointments', 'bookingRequests'],
    params: idParamsSchema,
    handle: (context, { params }) => endOwnLink(context, params.id),
  }),
  defineUserRoute({
    method: 'delete',
    path: '/me/dependants/{id}',
    operationId: 'deleteDependant',
    summary: 'Remove a dependant, with their links and booking requests',
    changes: ['dependants', 'patientLinks', 'bookingRequests', 'appointments'],
    params: idParamsSchema,
    handle: (context, { params }) => removeDependant(context, params.id),
  }),
];
