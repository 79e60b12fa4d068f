import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { ACCOUNT_ORGANISATION_TYPES } from './partnerAccountRules.js';
import {
  accountParamsSchema,
  accountRecordParamsSchema,
} from './partnerAccounts.schemas.js';
import {
  newPartnerPaymentSchema,
  partnerPaymentChangesSchema,
  partnerPaymentQuerySchema,
  partnerPaymentSchema,
  paymentConfirmationSchema,
  paymentDisputeSchema,
} from './partnerPayments.schemas.js';
import {
  confirmPartnerPayment,
  createPartnerPayment,
  deletePartnerPayment,
  disputePartnerPayment,
  listPartnerPayments,
  updatePartnerPayment,
} from './partnerPayments.service.js';

export const partnerPaymentRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/partner-accounts/{partnerId}/payments',
    operationId: 'listPartnerPayments',
    summary: "List an account's payments, latest first",
    reads: ['partnerAccounts'],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountParamsSchema,
    query: partnerPaymentQuerySchema,
    response: createPageSchema(partnerPaymentSchema),
    handle: async (context, { params, query }) =>
      buildWholePage(
        await listPartnerPayments(context, params.partnerId, query.month),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/partner-accounts/{partnerId}/payments',
    operationId: 'createPartnerPayment',
    summary: 'Record a payment, as either party',
    changes: ['partnerAccounts', 'expenses'],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountParamsSchema,
    body: newPartnerPaymentSchema,
    response: partnerPaymentSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createPartnerPayment(context, params.partnerId, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/partner-accounts/{partnerId}/payments/{id}',
    operationId: 'updatePartnerPayment',
    summary:
      'Correct a payment as its author, or the amount of its expense as the clinic',
    changes: ['partnerAccounts', 'expenses'],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountRecordParamsSchema,
    body: partnerPaymentChangesSchema,
    response: partnerPaymentSchema,
    handle: (context, { params, body }) =>
      updatePartnerPayment(context, params, body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/partner-accounts/{partnerId}/payments/{id}/confirm',
    operationId: 'confirmPartnerPayment',
    summary: 'Confirm a payment that the other party recorded',
    changes: ['partnerAccounts', 'expenses'],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountRecordParamsSchema,
    body: paymentConfirmationSchema,
    response: partnerPaymentSchema,
    handle: (context, { params, body }) =>
      confirmPartnerPayment(context, params, body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/partner-accounts/{partnerId}/payments/{id}/dispute',
    operationId: 'disputePartnerPayment',
    summary:
      'Dispute an unconfirmed payment of the other party, which changes no figure',
    changes: ['partnerAccounts'],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountRecordParamsSchema,
    body: paymentDisputeSchema,
    response: partnerPaymentSchema,
    handle: (context, { params, body }) =>
      disputePartnerPayment(context, params, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/partner-accounts/{partnerId}/payments/{id}',
    operationId: 'deletePartnerPayment',
    summary: 'Delete a payment and its expense, as its author',
    changes: ['partnerAccounts', 'expenses'],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountRecordParamsSchema,
    handle: (context, { params }) => deletePartnerPayment(context, params),
  }),
];
