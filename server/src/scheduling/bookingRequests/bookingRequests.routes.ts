import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { appointmentDetailSchema } from '../appointments/appointments.schemas.js';
import {
  acceptanceSchema,
  bookingRequestSchema,
} from './bookingRequests.schemas.js';
import {
  acceptBookingRequest,
  declineBookingRequest,
  getBookingRequest,
  listBookingRequests,
} from './bookingRequests.service.js';

export const bookingRequestRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/booking-requests',
    operationId: 'listBookingRequests',
    summary: 'List pending requests with their proposed slots, oldest first',
    reads: [
      'bookingRequests',
      'patients',
      'availability',
      'workingHours',
      'members',
    ],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: pageQuerySchema,
    response: createPageSchema(bookingRequestSchema),
    handle: (context, { query }) => listBookingRequests(context, query),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/booking-requests/{id}',
    operationId: 'getBookingRequest',
    summary: 'Get a request that the clinic received',
    reads: [
      'bookingRequests',
      'patients',
      'availability',
      'workingHours',
      'members',
    ],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: bookingRequestSchema,
    handle: (context, { params }) => getBookingRequest(context, params.id),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/booking-requests/{id}/accept',
    operationId: 'acceptBookingRequest',
    summary: 'Book exactly the given slot, and notify the requester',
    changes: [
      'bookingRequests',
      'appointments',
      'availability',
      'patients',
      'patientLinks',
    ],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: acceptanceSchema,
    response: appointmentDetailSchema,
    status: 201,
    handle: (context, { params, body }) =>
      acceptBookingRequest(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/booking-requests/{id}/decline',
    operationId: 'declineBookingRequest',
    summary: 'Decline a request, and notify the requester',
    changes: ['bookingRequests'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: bookingRequestSchema,
    handle: (context, { params }) => declineBookingRequest(context, params.id),
  }),
];
