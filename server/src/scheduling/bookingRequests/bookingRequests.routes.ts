import {
  createPageSchema,
  mapPage,
  pageQuerySchema,
} from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { decisionSchema } from '../../http/versions.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { addAppointmentActions } from '../appointments/appointmentRules.js';
import { appointmentDetailSchema } from '../appointments/appointments.schemas.js';
import { addBookingRequestActions } from './bookingRequestRules.js';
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
    handle: async (context, { query }) =>
      mapPage(await listBookingRequests(context, query), request =>
        addBookingRequestActions(context, request),
      ),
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
    handle: async (context, { params }) =>
      addBookingRequestActions(
        context,
        await getBookingRequest(context, params.id),
      ),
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
    handle: async (context, { params, body }) =>
      addAppointmentActions(
        context,
        await acceptBookingRequest(context, params.id, body),
      ),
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
    body: decisionSchema,
    response: bookingRequestSchema,
    handle: async (context, { params, body }) =>
      addBookingRequestActions(
        context,
        await declineBookingRequest(context, params.id, body),
      ),
  }),
];
