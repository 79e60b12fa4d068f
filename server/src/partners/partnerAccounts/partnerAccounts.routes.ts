import type { OrganisationSettings } from '../../accounts/index.js';
import type { Resource } from '../../changes/resources.js';
import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { requireFound } from '../../http/errors.js';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { pdfQuerySchema } from '../../platform/index.js';
import {
  ACCOUNT_ORGANISATION_TYPES,
  canAdjustAccount,
} from './partnerAccountRules.js';
import {
  findPartnerAccount,
  listPartnerAccounts,
} from './partnerAccounts.repository.js';
import {
  accountParamsSchema,
  partnerAccountSchema,
  type PartnerAccount,
} from './partnerAccounts.schemas.js';
import { getAccountSettings } from './partnerAccounts.service.js';
import {
  partnerStatementQuerySchema,
  partnerStatementSchema,
} from './partnerStatements.schemas.js';
import {
  createPartnerStatementPdfResponse,
  getPartnerStatement,
} from './partnerStatements.service.js';

// Delivering or pricing a case or an order changes an account.
const ACCOUNT_READS: Resource[] = [
  'partnerAccounts',
  'labCases',
  'orders',
  'organisations',
  'customers',
];

function addAdjustmentRule(
  viewer: OrganisationSettings,
  account: PartnerAccount,
) {
  return { canAdjust: canAdjustAccount(viewer, account), ...account };
}

export const partnerAccountRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/partner-accounts',
    operationId: 'listPartnerAccounts',
    summary:
      'List the accounts with partners, by currency and then largest balance first',
    reads: ACCOUNT_READS,
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    response: createPageSchema(partnerAccountSchema),
    async handle({ db, organisation }) {
      const accounts = await listPartnerAccounts(db, organisation);
      return buildWholePage(
        accounts.map(account => addAdjustmentRule(organisation, account)),
      );
    },
  }),
  defineMemberRoute({
    method: 'get',
    path: '/partner-accounts/{partnerId}',
    operationId: 'getPartnerAccount',
    summary: 'Get the account with a partner',
    reads: ACCOUNT_READS,
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountParamsSchema,
    response: partnerAccountSchema,
    async handle({ db, organisation }, { params }) {
      const account = await findPartnerAccount(
        db,
        organisation,
        params.partnerId,
      );
      return addAdjustmentRule(organisation, requireFound(account, 'account'));
    },
  }),
  defineMemberRoute({
    method: 'get',
    path: '/partner-accounts/{partnerId}/statement',
    operationId: 'getPartnerStatement',
    summary: "Get a month's statement, which is the same for both parties",
    reads: ACCOUNT_READS,
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountParamsSchema,
    query: partnerStatementQuerySchema,
    response: partnerStatementSchema,
    handle: async (context, { params, query }) =>
      getPartnerStatement(
        context,
        await getAccountSettings(context, params.partnerId),
        query.month,
      ),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/partner-accounts/{partnerId}/statement/pdf',
    operationId: 'downloadPartnerStatementPdf',
    summary: "Download a month's statement",
    reads: [],
    permission: 'money.manage',
    organisationTypes: ACCOUNT_ORGANISATION_TYPES,
    params: accountParamsSchema,
    query: partnerStatementQuerySchema.extend(pdfQuerySchema.shape),
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    handle: (context, { params, query }) =>
      createPartnerStatementPdfResponse(context, params.partnerId, query),
  }),
];
