import { requireFound } from '../../http/errors.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { getLocalDate } from '../../shared/time.js';
import { findPatientAccount } from './patientAccounts.repository.js';
import { patientAccountSchema } from './patientAccounts.schemas.js';

export const patientAccountRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/account',
    operationId: 'getPatientAccount',
    summary: 'Get what a patient owes, and their credit and deposit',
    reads: ['patientAccounts', 'invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: patientAccountSchema,
    async handle({ db, now, organisation }, { params }) {
      const today = getLocalDate(now, organisation.timeZone);
      return requireFound(
        await findPatientAccount(db, organisation, params.id, today),
        'patient',
      );
    },
  }),
];
