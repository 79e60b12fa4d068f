import {
  buildWholePage,
  createPageSchema,
  mapPage,
} from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { patientClinicSchema } from '../../records/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { addMyBookingRequestActions } from './bookingRequestRules.js';
import {
  bookingRequestChangesSchema,
  freeTimeQuerySchema,
  freeTimeSchema,
  myBookingRequestQuerySchema,
  myBookingRequestSchema,
  newBookingRequestSchema,
} from './bookingRequests.schemas.js';
import {
  listMyRequests,
  listRebookableClinics,
} from './myBookingRequests.repository.js';
import {
  cancelBookingRequest,
  createBookingRequest,
  getMyBookingRequest,
  listClinicFreeTimes,
  updateBookingRequest,
} from './myBookingRequests.service.js';

export const myBookingRequestRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me/rebookable-clinics',
    operationId: 'listRebookableClinics',
    summary:
      'List the clinics where the user or a dependant has a past appointment',
    reads: ['patientLinks', 'appointments', 'organisations'],
    response: createPageSchema(patientClinicSchema),
    handle: async ({ db, userId, now }) =>
      buildWholePage(await listRebookableClinics(db, userId, now)),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/rebookable-clinics/{id}/free-times',
    operationId: 'listClinicFreeTimes',
    summary:
      'List the times of a day at which some dentist of the clinic is free',
    reads: ['appointments'],
    params: idParamsSchema,
    query: freeTimeQuerySchema,
    response: createPageSchema(freeTimeSchema),
    handle: async (context, { params, query }) =>
      buildWholePage(await listClinicFreeTimes(context, params.id, query.date)),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/booking-requests',
    operationId: 'listMyBookingRequests',
    summary: "List the user's requests, newest first",
    reads: ['bookingRequests', 'appointments', 'organisations', 'account'],
    query: myBookingRequestQuerySchema,
    response: createPageSchema(myBookingRequestSchema),
    handle: async ({ db, userId, now }, { query }) =>
      mapPage(
        await listMyRequests(db, userId, query, now),
        addMyBookingRequestActions,
      ),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/booking-requests',
    operationId: 'createBookingRequest',
    summary:
      'Ask a clinic for an appointment; the request expires after 48 hours',
    changes: ['bookingRequests'],
    body: newBookingRequestSchema,
    response: myBookingRequestSchema,
    status: 201,
    handle: async (context, { body }) =>
      addMyBookingRequestActions(await createBookingRequest(context, body)),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/booking-requests/{id}',
    operationId: 'getMyBookingRequest',
    summary: 'Get a request that the user sent',
    reads: ['bookingRequests', 'appointments', 'organisations', 'account'],
    params: idParamsSchema,
    response: myBookingRequestSchema,
    handle: async (context, { params }) =>
      addMyBookingRequestActions(await getMyBookingRequest(context, params.id)),
  }),
  defineUserRoute({
    method: 'patch',
    path: '/me/booking-requests/{id}',
    operationId: 'updateBookingRequest',
    summary: 'Change a pending request; its deadline stays',
    changes: ['bookingRequests'],
    params: idParamsSchema,
    body: bookingRequestChangesSchema,
    response: myBookingRequestSchema,
    handle: async (context, { params, body }) =>
      addMyBookingRequestActions(
        await updateBookingRequest(context, params.id, body),
      ),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/booking-requests/{id}/cancel',
    operationId: 'cancelBookingRequest',
    summary: 'Withdraw a pending request',
    changes: ['bookingRequests'],
    params: idParamsSchema,
    response: myBookingRequestSchema,
    handle: async (context, { params }) =>
      addMyBookingRequestActions(
        await cancelBookingRequest(context, params.id),
      ),
  }),
];
