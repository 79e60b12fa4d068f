import { memberParamsSchema } from '../../accounts/index.js';
import type { Resource } from '../../changes/resources.js';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { monthQuerySchema } from '../reports/reports.schemas.js';
import { assertCommissionDentist } from './commissionDentists.service.js';
import {
  clinicEarningsSchema,
  commissionDetailSchema,
  commissionReportSchema,
  earningsDetailSchema,
  labCostInputSchema,
  labCostSchema,
} from './commissions.schemas.js';
import {
  getCommissionDetail,
  getCommissionReport,
} from './commissions.service.js';
import { listDentistTerms } from './commissionTerms.repository.js';
import {
  commissionTermsSchema,
  newCommissionTermsSchema,
} from './commissionTerms.schemas.js';
import { setCommissionTerms } from './commissionTerms.service.js';
import { getEarningsDetail, listEarnings } from './earnings.service.js';
import { setLabCost } from './labCosts.service.js';

// An invoice line follows the dentist of its plan item.
const SOURCE_READS: Resource[] = [
  'planItems',
  'labCases',
  'members',
  'organisations',
];

export const commissionRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/commissions',
    operationId: 'getCommissionReport',
    summary: "Get each dentist's commission in a month",
    reads: ['commissions', 'invoices', ...SOURCE_READS],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    query: monthQuerySchema,
    response: commissionReportSchema,
    handle: (context, { query }) => getCommissionReport(context, query.month),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/commissions/{userId}',
    operationId: 'getDentistCommission',
    summary:
      "Get a dentist's commission in a month, with its collections, lab costs and payouts",
    reads: ['commissions', 'invoices', 'patients', ...SOURCE_READS],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: memberParamsSchema,
    query: monthQuerySchema,
    response: commissionDetailSchema,
    handle: (context, { params, query }) =>
      getCommissionDetail(context, params.userId, query.month),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/members/{userId}/commission-terms',
    operationId: 'listCommissionTerms',
    summary: "List a dentist's commission terms, latest first",
    reads: ['commissions', 'members'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: memberParamsSchema,
    response: createPageSchema(commissionTermsSchema),
    async handle(context, { params }) {
      await assertCommissionDentist(context, params.userId);
      return buildWholePage(
        await listDentistTerms(
          context.db,
          context.organisation.id,
          params.userId,
        ),
      );
    },
  }),
  defineMemberRoute({
    method: 'put',
    path: '/members/{userId}/commission-terms',
    operationId: 'setCommissionTerms',
    summary: "Set a dentist's commission terms from a month on",
    changes: ['commissions', 'earnings', 'account'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: memberParamsSchema,
    body: newCommissionTermsSchema,
    response: commissionTermsSchema,
    handle: (context, { params, body }) =>
      setCommissionTerms(context, params.userId, body),
  }),
  defineMemberRoute({
    method: 'put',
    path: '/lab-cases/{id}/cost',
    operationId: 'setLabCaseCost',
    summary:
      "Enter the cost, in the clinic's currency, of a case that is priced in another one",
    changes: ['commissions', 'earnings'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: labCostInputSchema,
    response: labCostSchema,
    handle: (context, { params, body }) => setLabCost(context, params.id, body),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/earnings',
    operationId: 'listMyEarnings',
    summary: "List the signed-in dentist's earnings in a month, by clinic",
    reads: ['earnings', 'account', ...SOURCE_READS],
    query: monthQuerySchema,
    response: createPageSchema(clinicEarningsSchema),
    handle: async (context, { query }) =>
      buildWholePage(await listEarnings(context, query.month)),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/earnings/{id}',
    operationId: 'getMyClinicEarnings',
    summary:
      "Get the signed-in dentist's earnings at one clinic, with their collections, lab costs and payouts",
    reads: ['earnings', 'account', 'patients', ...SOURCE_READS],
    params: idParamsSchema,
    query: monthQuerySchema,
    response: earningsDetailSchema,
    handle: (context, { params, query }) =>
      getEarningsDetail(context, params.id, query.month),
  }),
];
