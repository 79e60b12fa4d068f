import type { UserContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import {
  createPageSchema,
  mapPage,
  pageQuerySchema,
} from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { decisionSchema } from '../../http/versions.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  cancelAppointmentAsViewer,
  confirmAppointmentAsViewer,
} from '../appointments/viewers.service.js';
import { addMyAppointmentActions } from './myAppointmentRules.js';
import {
  findMyAppointment,
  listUpcomingAppointments,
} from './myAppointments.repository.js';
import { myAppointmentSchema } from './myAppointments.schemas.js';

async function getMyAppointment({ db, userId, now }: UserContext, id: string) {
  const appointment = await findMyAppointment(db, userId, id, now);
  return addMyAppointmentActions(requireFound(appointment, 'appointment'), now);
}

export const myAppointmentRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me/appointments',
    operationId: 'listMyAppointments',
    summary:
      "List the family's appointments that have not ended, earliest first",
    reads: ['appointments', 'bookingRequests', 'organisations', 'account'],
    query: pageQuerySchema,
    response: createPageSchema(myAppointmentSchema),
    handle: async ({ db, userId, now }, { query }) =>
      mapPage(
        await listUpcomingAppointments(db, userId, query, now),
        appointment => addMyAppointmentActions(appointment, now),
      ),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/appointments/{id}',
    operationId: 'getMyAppointment',
    summary: 'Get an appointment of the user or a dependant',
    reads: ['appointments', 'bookingRequests', 'organisations', 'account'],
    params: idParamsSchema,
    response: myAppointmentSchema,
    handle: (context, { params }) => getMyAppointment(context, params.id),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/appointments/{id}/confirm',
    operationId: 'confirmMyAppointment',
    summary: 'Confirm attendance',
    changes: ['appointments'],
    params: idParamsSchema,
    body: decisionSchema,
    response: myAppointmentSchema,
    async handle(context, { params, body }) {
      await confirmAppointmentAsViewer(context, params.id, body);
      return getMyAppointment(context, params.id);
    },
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/appointments/{id}/cancel',
    operationId: 'cancelMyAppointment',
    summary: 'Cancel an appointment, and notify the clinic',
    changes: ['appointments', 'availability'],
    params: idParamsSchema,
    body: decisionSchema,
    response: myAppointmentSchema,
    async handle(context, { params, body }) {
      await cancelAppointmentAsViewer(context, params.id, body);
      return getMyAppointment(context, params.id);
    },
  }),
];
