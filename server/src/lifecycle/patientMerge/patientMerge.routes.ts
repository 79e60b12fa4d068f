import { defineMemberRoute } from '../../http/route.js';
import { getPatientDetail, patientDetailSchema } from '../../records/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { mergeInputSchema } from './patientMerge.schemas.js';
import { mergePatients } from './patientMerge.service.js';

export const patientMergeRoutes = [
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/merge',
    operationId: 'mergePatients',
    summary:
      "Move a duplicate's records to this patient, and delete the duplicate",
    changes: [
      'patients',
      'healthFiles',
      'planItems',
      'patientLinks',
      'appointments',
      'visitNotes',
      'followUps',
      'bookingRequests',
      'invoices',
      'patientAccounts',
      'labCases',
    ],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: mergeInputSchema,
    response: patientDetailSchema,
    async handle(context, { params, body }) {
      await mergePatients(context, params.id, body);
      return getPatientDetail(context, params.id);
    },
  }),
];
