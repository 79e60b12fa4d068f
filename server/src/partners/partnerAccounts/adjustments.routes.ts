import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { listAdjustments } from './adjustments.repository.js';
import {
  adjustmentChangesSchema,
  adjustmentQuerySchema,
  adjustmentSchema,
  newAdjustmentSchema,
} from './adjustments.schemas.js';
import {
  createAdjustment,
  deleteAdjustment,
  updateAdjustment,
} from './adjustments.service.js';
import { ACCOUNT_ORGANISATION_TYPES } from './partnerAccountRules.js';
import {
  accountParamsSchema,
  accountRecordParamsSchema,
} from './partnerAccounts.schemas.js';
import { getAccountSettings } from './partnerAccounts.service.js';

export const adjustmentRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/partner-accounts/{partnerId}/adjustments',
    operationId: 'listAccountAdjustments',
    summary: "List an account's added charges and credits, latest first",
    reads: ['partnerAccounts'],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountParamsSchema,
    query: adjustmentQuerySchema,
    response: createPageSchema(adjustmentSchema),
    async handle(context, { params, query }) {
      const { id } = await getAccountSettings(context, params.partnerId);
      return buildWholePage(await listAdjustments(context.db, id, query.month));
    },
  }),
  defineMemberRoute({
    method: 'post',
    path: '/partner-accounts/{partnerId}/adjustments',
    operationId: 'createAccountAdjustment',
    summary:
      'Add a charge, such as an opening balance, or a credit, as the provider',
    changes: ['partnerAccounts'],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountParamsSchema,
    body: newAdjustmentSchema,
    response: adjustmentSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createAdjustment(context, params.partnerId, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/partner-accounts/{partnerId}/adjustments/{id}',
    operationId: 'updateAccountAdjustment',
    summary: 'Correct a charge or a credit',
    changes: ['partnerAccounts'],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountRecordParamsSchema,
    body: adjustmentChangesSchema,
    response: adjustmentSchema,
    handle: (context, { params, body }) =>
      updateAdjustment(context, params, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/partner-accounts/{partnerId}/adjustments/{id}',
    operationId: 'deleteAccountAdjustment',
    summary: 'Delete a charge or a credit',
    changes: ['partnerAccounts'],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountRecordParamsSchema,
    handle: (context, { params }) => deleteAdjustment(context, params),
  }),
];
