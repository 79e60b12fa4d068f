import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { decisionSchema } from '../../http/versions.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { addAppointmentActions } from '../appointments/appointmentRules.js';
import { appointmentDetailSchema } from '../appointments/appointments.schemas.js';
import {
  appointmentSeriesSchema,
  newSeriesSchema,
  seriesQuerySchema,
  seriesVisitSchema,
} from './series.schemas.js';
import {
  cancelAppointmentSeries,
  createAppointmentSeries,
} from './series.service.js';
import { previewAppointmentSeries } from './seriesPreview.service.js';

export const seriesRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/appointment-series/preview',
    operationId: 'previewAppointmentSeries',
    summary:
      'List the visits of a series at one local time, with their conflicts and the nearest free times',
    reads: [
      'appointments',
      'availability',
      'members',
      'workingHours',
      'organisations',
    ],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: seriesQuerySchema,
    response: createPageSchema(seriesVisitSchema),
    handle: async (context, { query }) =>
      buildWholePage(await previewAppointmentSeries(context, query)),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/appointment-series',
    operationId: 'createAppointmentSeries',
    summary: 'Book up to 36 visits, all or none; an overlap gets a 409',
    changes: ['appointments', 'availability'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    body: newSeriesSchema,
    response: appointmentSeriesSchema,
    status: 201,
    handle: async (context, { body }) => ({
      items: await createAppointmentSeries(context, body),
    }),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/appointments/{id}/cancel-series',
    operationId: 'cancelAppointmentSeries',
    summary: 'Cancel an appointment and the later visits of its series',
    changes: ['appointments', 'availability'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: decisionSchema,
    response: appointmentDetailSchema,
    handle: async (context, { params, body }) =>
      addAppointmentActions(
        context,
        await cancelAppointmentSeries(context, params.id, body),
      ),
  }),
];
