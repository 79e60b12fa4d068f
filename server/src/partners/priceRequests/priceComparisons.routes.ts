import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  createPriceComparison,
  deletePriceComparison,
  getPriceComparison,
  listPriceComparisons,
  updatePriceComparison,
} from './priceComparisons.service.js';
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
    handle: (context, { query }) => listPriceComparisons(context, query),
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
    handle: (context, { body }) => createPriceComparison(context, body),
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
    handle: (context, { params }) => getPriceComparison(context, params.id),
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
    handle: (context, { params, body }) =>
      updatePriceComparison(context, params.id, body.description),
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
