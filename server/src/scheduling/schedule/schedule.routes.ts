import { enableGenericPlans } from '../../db/genericPlanPool.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { appointmentSchema } from '../appointments/appointments.schemas.js';
import {
  listDentistBookings,
  listUnassignedAppointments,
} from './schedule.repository.js';
import {
  bookingSchema,
  dayScheduleSchema,
  scheduleQuerySchema,
} from './schedule.schemas.js';
import { getDaySchedule } from './schedule.service.js';

export const scheduleRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/appointments',
    operationId: 'getDaySchedule',
    summary:
      "Get one day's appointments, and the dentists' hours and time at other clinics",
    reads: [
      'appointments',
      'patients',
      'members',
      'availability',
      'workingHours',
      'organisations',
    ],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: scheduleQuerySchema,
    response: dayScheduleSchema,
    handle: (context, { query }) =>
      getDaySchedule(enableGenericPlans(context), query),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/unassigned-appointments',
    operationId: 'listUnassignedAppointments',
    summary: 'List the future appointments whose dentist has left',
    reads: ['appointments', 'patients', 'members'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: pageQuerySchema,
    response: createPageSchema(appointmentSchema),
    handle: ({ db, now, organisation }, { query }) =>
      listUnassignedAppointments(db, organisation.id, now, query),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/bookings',
    operationId: 'listMyBookings',
    summary: "List the dentist's appointments at all their clinics, from today",
    reads: [
      'appointments',
      'patients',
      'healthFiles',
      'organisations',
      'account',
    ],
    query: pageQuerySchema,
    response: createPageSchema(bookingSchema),
    isCompressed: true,
    handle: ({ db, now, userId }, { query }) =>
      listDentistBookings(db, userId, now, query),
  }),
];
