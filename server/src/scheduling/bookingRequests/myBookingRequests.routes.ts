import {
  buildWholePage,
  createPageSchema,
  mapPage,
} from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { patientClinicSchema } from '../../records/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listRebookableClinics } from './bookableClinics.repository.js';
import {
  getBookableClinic,
  listClinicFreeTimes,
} from './bookableClinics.service.js';
import { addMyBookingRequestActions } from './bookingRequestRules.js';
import {
  bookableClinicSchema,
  bookingRequestChangesSchema,
  freeTimeQuerySchema,
  freeTimeSchema,
  myBookingRequestQuerySchema,
  myBookingRequestSchema,
  newBookingRequestSchema,
  newMoveRequestSchema,
} from './bookingRequests.schemas.js';
import { listMyRequests } from './myBookingRequests.repository.js';
import {
  cancelBookingRequest,
  createBookingRequest,
  createMoveRequest,
  getMyBookingRequest,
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
    path: '/me/rebookable-clinics/{id}',
    operationId: 'getBookableClinic',
    summary:
      'Get a clinic that the family has visited or that accepts new patients, with its dentists',
    reads: ['patientLinks', 'appointments', 'organisations'],
    params: idParamsSchema,
    response: bookableClinicSchema,
    handle: (context, { params }) => getBookableClinic(context, params.id),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/rebookable-clinics/{id}/free-times',
    operationId: 'listClinicFreeTimes',
    summary:
      'List the times of a day from which a dentist of the clinic is free for personCount visits',
    reads: ['appointments'],
    params: idParamsSchema,
    query: freeTimeQuerySchema,
    response: createPageSchema(freeTimeSchema),
    handle: async (context, { params, query }) =>
      buildWholePage(await listClinicFreeTimes(context, params.id, query)),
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
    method: 'post',
    path: '/me/appointments/{id}/move-requests',
    operationId: 'createMoveRequest',
    summary:
      'Ask to move an appointment, which stays booked until the clinic accepts',
    changes: ['appointments', 'bookingRequests'],
    params: idParamsSchema,
    body: newMoveRequestSchema,
    response: myBookingRequestSchema,
    status: 201,
    handle: async (context, { params, body }) =>
      addMyBookingRequestActions(
        await createMoveRequest(context, params.id, body),
      ),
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
