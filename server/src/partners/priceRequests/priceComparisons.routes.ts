import {
  createPageSchema,
  mapPage,
  pageQuerySchema,
} from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  createPriceComparison,
  deletePriceComparison,
  getPriceComparison,
  listPriceComparisons,
  updatePriceComparison,
} from './priceComparisons.service.js';
import { addComparisonActions } from './priceRequestRules.js';
import {
  newPriceComparisonSchema,
  priceComparisonChangesSchema,
  priceComparisonSchema,
} from './priceRequests.schemas.js';

export const priceComparisonRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/price-comparisons',
    operationId: 'listPriceComparisons',
    summary:
      "List the clinic's price requests, grouped as they were sent, newest first",
    reads: ['priceComparisons', 'organisations'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    query: pageQuerySchema,
    response: createPageSchema(priceComparisonSchema),
    handle: async (context, { query }) =>
      mapPage(await listPriceComparisons(context, query), comparison =>
        addComparisonActions(context.organisation, comparison),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/price-comparisons',
    operationId: 'createPriceComparison',
    summary: 'Send one price request to each of several partners',
    changes: ['priceComparisons', 'priceRequests'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    body: newPriceComparisonSchema,
    response: priceComparisonSchema,
    status: 201,
    handle: async (context, { body }) =>
      addComparisonActions(
        context.organisation,
        await createPriceComparison(context, body),
      ),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/price-comparisons/{id}',
    operationId: 'getPriceComparison',
    summary: 'Get the requests that were sent together, with their quotes',
    reads: ['priceComparisons', 'organisations'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: priceComparisonSchema,
    handle: async (context, { params }) =>
      addComparisonActions(
        context.organisation,
        await getPriceComparison(context, params.id),
      ),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/price-comparisons/{id}',
    operationId: 'updatePriceComparison',
    summary: 'Edit the description while every request is open',
    changes: ['priceComparisons', 'priceRequests'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: priceComparisonChangesSchema,
    response: priceComparisonSchema,
    handle: async (context, { params, body }) =>
      addComparisonActions(
        context.organisation,
        await updatePriceComparison(context, params.id, body),
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/price-comparisons/{id}',
    operationId: 'deletePriceComparison',
    summary:
      'Delete the requests that were sent together, unless one has been accepted',
    changes: ['priceComparisons', 'priceRequests'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => deletePriceComparison(context, params.id),
  }),
];
