import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { erasePatient } from './patientDeletion.service.js';

export const patientDeletionRoutes = [
  defineMemberRoute({
    method: 'delete',
    path: '/patients/{id}',
    operationId: 'deletePatient',
    summary:
      "Erase a patient's personal and clinical data; all invoices must be void",
    changes: [
      'patients',
      'healthFiles',
      'planItems',
      'patientLinks',
      'appointments',
      'availability',
      'visitNotes',
      'bookingRequests',
      'imports',
      'invoices',
      'labCases',
    ],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => erasePatient(context, params.id),
  }),
];
