import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { addAppointmentActions } from './appointmentRules.js';
import {
  appointmentChangesSchema,
  appointmentDetailSchema,
  newAppointmentSchema,
  newWalkInSchema,
} from './appointments.schemas.js';
import {
  createAppointment,
  deleteAppointment,
  getAppointment,
  updateAppointment,
} from './appointments.service.js';
import { createWalkIn } from './walkIns.service.js';

export const appointmentRoutes = [
  defineMemberRoute({
    method: 'post',
    path: '/appointments',
    operationId: 'createAppointment',
    summary:
      'Book an appointment; an overlap gets a 409 with params.nextFreeStart',
    changes: ['appointments', 'availability'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    body: newAppointmentSchema,
    response: appointmentDetailSchema,
    status: 201,
    handle: async (context, { body }) =>
      addAppointmentActions(context, await createAppointment(context, body)),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/walk-ins',
    operationId: 'createWalkIn',
    summary: 'Add a patient to the waiting room without reserving time',
    changes: ['appointments'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    body: newWalkInSchema,
    response: appointmentDetailSchema,
    status: 201,
    handle: async (context, { body }) =>
      addAppointmentActions(context, await createWalkIn(context, body)),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/appointments/{id}',
    operationId: 'getAppointment',
    summary: 'Get an appointment',
    reads: ['appointments', 'patients', 'members', 'visitNotes'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: appointmentDetailSchema,
    handle: async (context, { params }) =>
      addAppointmentActions(context, await getAppointment(context, params.id)),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/appointments/{id}',
    operationId: 'updateAppointment',
    summary: 'Move or edit an appointment, or change its status',
    changes: ['appointments', 'availability'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: appointmentChangesSchema,
    response: appointmentDetailSchema,
    handle: async (context, { params, body }) =>
      addAppointmentActions(
        context,
        await updateAppointment(context, params.id, body),
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/appointments/{id}',
    operationId: 'deleteAppointment',
    summary:
      'Delete an appointment and keep its invoice; one that has a note or was attended needs an owner',
    changes: ['appointments', 'availability', 'visitNotes', 'bookingRequests'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => deleteAppointment(context, params.id),
  }),
];
