import { memberParamsSchema } from '../../accounts/index.js';
import type { Resource } from '../../changes/resources.js';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { assertCommissionDentist } from './commissionDentists.service.js';
import { listPayouts } from './payouts.repository.js';
import {
  newPayoutSchema,
  payoutChangesSchema,
  payoutParamsSchema,
  payoutSchema,
} from './payouts.schemas.js';
import { createPayout, deletePayout, updatePayout } from './payouts.service.js';

const PAYOUT_CHANGES: Resource[] = [
  'commissions',
  'earnings',
  'expenses',
  'account',
];

export const payoutRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/members/{userId}/payouts',
    operationId: 'listPayouts',
    summary: "List a dentist's payouts, latest first",
    reads: ['commissions', 'members'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: memberParamsSchema,
    response: createPageSchema(payoutSchema),
    async handle(context, { params }) {
      await assertCommissionDentist(context, params.userId);
      return buildWholePage(
        await listPayouts(context.db, context.organisation.id, params.userId),
      );
    },
  }),
  defineMemberRoute({
    method: 'post',
    path: '/members/{userId}/payouts',
    operationId: 'createPayout',
    summary: 'Record a payout to a dentist, with its expense',
    changes: PAYOUT_CHANGES,
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: memberParamsSchema,
    body: newPayoutSchema,
    response: payoutSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createPayout(context, params.userId, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/members/{userId}/payouts/{id}',
    operationId: 'updatePayout',
    summary: 'Correct a payout and its expense',
    changes: PAYOUT_CHANGES,
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: payoutParamsSchema,
    body: payoutChangesSchema,
    response: payoutSchema,
    handle: (context, { params, body }) => updatePayout(context, params, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/members/{userId}/payouts/{id}',
    operationId: 'deletePayout',
    summary: 'Delete a payout and its expense',
    changes: PAYOUT_CHANGES,
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: payoutParamsSchema,
    handle: (context, { params }) => deletePayout(context, params),
  }),
];
