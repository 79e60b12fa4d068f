import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { appointmentSchema } from '../appointments/appointments.schemas.js';
import { getPatient } from '../patients/patients.service.js';
import { listVisits } from './visits.repository.js';

export const visitRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/visits',
    operationId: 'listVisits',
    summary: "List a patient's appointments, latest first",
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(appointmentSchema),
    async handle(context, { params, query }) {
      const patient = await getPatient(context, params.id);
      return listVisits(context.db, patient.id, query);
    },
  }),
];
