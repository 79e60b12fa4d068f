import { createPageSchema, mapPage } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { decisionSchema } from '../../http/versions.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { addAppointmentActions } from '../appointments/appointmentRules.js';
import { appointmentDetailSchema } from '../appointments/appointments.schemas.js';
import { acceptBookingRequest } from './acceptance.service.js';
import { addBookingRequestActions } from './bookingRequestRules.js';
import {
  acceptanceSchema,
  bookingRequestQuerySchema,
  bookingRequestSchema,
} from './bookingRequests.schemas.js';
import {
  declineBookingRequest,
  getBookingRequest,
  listBookingRequests,
} from './bookingRequests.service.js';

export const bookingRequestRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/booking-requests',
    operationId: 'listBookingRequests',
    summary:
      'List pending requests with their proposed slots by deadline, or closed ones newest first',
    reads: [
      'bookingRequests',
      'patients',
      'appointments',
      'availability',
      'workingHours',
      'members',
    ],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: bookingRequestQuerySchema,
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
      'appointments',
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
    summary:
      'Book the given slot, followed by one for each companion, or move the appointment to it',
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
