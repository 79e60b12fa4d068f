import type { UserContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  cancelAppointmentAsViewer,
  confirmAppointmentAsViewer,
} from '../appointments/viewers.service.js';
import {
  findMyAppointment,
  listUpcomingAppointments,
} from './myAppointments.repository.js';
import {
  myAppointmentSchema,
  type MyAppointment,
} from './myAppointments.schemas.js';

async function getMyAppointment(
  { db, userId }: UserContext,
  id: string,
): Promise<MyAppointment> {
  return requireFound(await findMyAppointment(db, userId, id), 'appointment');
}

export const myAppointmentRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me/appointments',
    operationId: 'listMyAppointments',
    summary:
      "List the family's appointments that have not ended, earliest first",
    reads: ['appointments', 'organisations', 'account'],
    query: pageQuerySchema,
    response: createPageSchema(myAppointmentSchema),
    handle: ({ db, userId, now }, { query }) =>
      listUpcomingAppointments(db, userId, query, now),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/appointments/{id}',
    operationId: 'getMyAppointment',
    summary: 'Get an appointment of the user or a dependant',
    reads: ['appointments', 'organisations', 'account'],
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
    response: myAppointmentSchema,
    async handle(context, { params }) {
      await confirmAppointmentAsViewer(context, params.id);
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
    response: myAppointmentSchema,
    async handle(context, { params }) {
      await cancelAppointmentAsViewer(context, params.id);
      return getMyAppointment(context, params.id);
    },
  }),
];
