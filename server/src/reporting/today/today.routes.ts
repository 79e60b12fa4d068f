import { enableGenericPlans } from '../../db/genericPlanPool.js';
import { defineMemberRoute } from '../../http/route.js';
import { todaySchema } from './today.schemas.js';
import { getToday } from './today.service.js';

export const todayRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/today',
    operationId: 'getToday',
    summary:
      "Get the clinic's waiting room, the rest of its day and its income",
    reads: [
      'appointments',
      'patients',
      'members',
      'bookingRequests',
      'invoices',
      'patientAccounts',
      'healthFiles',
      'organisations',
    ],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    response: todaySchema,
    handle: context => getToday(enableGenericPlans(context)),
  }),
];
