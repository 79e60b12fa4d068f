import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { appointmentOverviewSchema } from './appointmentOverview.schemas.js';
import { getAppointmentOverview } from './appointmentOverview.service.js';

export const appointmentOverviewRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/appointments/{id}/overview',
    operationId: 'getAppointmentOverview',
    summary:
      "Get an appointment with its patient's alerts, plan, lab cases, notes and account",
    reads: [
      'appointments',
      'patients',
      'members',
      'organisations',
      'healthFiles',
      'visitNotes',
      'planItems',
      'labCases',
      'invoices',
      'patientAccounts',
    ],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: appointmentOverviewSchema,
    handle: (context, { params }) => getAppointmentOverview(context, params.id),
  }),
];
