import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { getLocalDate } from '../../shared/time.js';
import { listDebtors } from './patientAccounts.repository.js';
import {
  debtorQuerySchema,
  debtorSchema,
  patientAccountSchema,
} from './patientAccounts.schemas.js';
import { getPatientAccount } from './patientAccounts.service.js';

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
    handle: (context, { params }) =>
      getPatientAccount(context, context.organisation, params.id),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/debtors',
    operationId: 'listDebtors',
    summary:
      'List the patients who owe money, by the amount or the age of the debt',
    reads: ['patientAccounts', 'invoices', 'patients'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    query: debtorQuerySchema,
    response: createPageSchema(debtorSchema),
    handle: ({ db, now, organisation }, { query }) =>
      listDebtors(
        db,
        organisation,
        getLocalDate(now, organisation.timeZone),
        query,
      ),
  }),
];
