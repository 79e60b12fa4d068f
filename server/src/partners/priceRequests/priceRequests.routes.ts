import { createPageSchema, mapPage } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { decisionSchema } from '../../http/versions.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { createPriceRequest } from './priceComparisons.service.js';
import { addPriceRequestActions } from './priceRequestRules.js';
import { listPriceRequests } from './priceRequests.repository.js';
import {
  acceptanceSchema,
  newPriceRequestSchema,
  priceRequestQuerySchema,
  priceRequestSchema,
  quoteInputSchema,
} from './priceRequests.schemas.js';
import {
  acceptQuote,
  declinePriceRequest,
  getPriceRequest,
  quotePriceRequest,
  withdrawPriceRequest,
} from './priceRequests.service.js';

export const priceRequestRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/price-requests',
    operationId: 'listPriceRequests',
    summary:
      'List the price requests that the organisation sent or received, newest first',
    reads: ['priceRequests', 'organisations'],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'lab', 'imaging', 'store'],
    query: priceRequestQuerySchema,
    response: createPageSchema(priceRequestSchema),
    handle: async ({ db, organisation }, { query }) =>
      mapPage(await listPriceRequests(db, organisation, query), request =>
        addPriceRequestActions(organisation, request),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/price-requests',
    operationId: 'createPriceRequest',
    summary: 'Ask one partner for a price',
    changes: ['priceRequests', 'priceComparisons'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    body: newPriceRequestSchema,
    response: priceRequestSchema,
    status: 201,
    handle: async (context, { body }) =>
      addPriceRequestActions(
        context.organisation,
        await createPriceRequest(context, body),
      ),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/price-requests/{id}',
    operationId: 'getPriceRequest',
    summary: 'Get a price request',
    reads: ['priceRequests', 'organisations'],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'lab', 'imaging', 'store'],
    params: idParamsSchema,
    response: priceRequestSchema,
    handle: async (context, { params }) =>
      addPriceRequestActions(
        context.organisation,
        await getPriceRequest(context, params.id),
      ),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/price-requests/{id}',
    operationId: 'quotePriceRequest',
    summary: 'Send a quote, or revise it until the clinic closes the request',
    changes: ['priceRequests', 'priceComparisons'],
    permission: 'operations.manage',
    organisationTypes: ['lab', 'imaging', 'store'],
    params: idParamsSchema,
    body: quoteInputSchema,
    response: priceRequestSchema,
    handle: async (context, { params, body }) =>
      addPriceRequestActions(
        context.organisation,
        await quotePriceRequest(context, params.id, body),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/price-requests/{id}/accept',
    operationId: 'acceptPriceRequest',
    summary:
      "Accept a quote, which declines the others of its comparison and turns a store's into an order",
    changes: ['priceRequests', 'priceComparisons', 'orders'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: acceptanceSchema,
    response: priceRequestSchema,
    handle: async (context, { params, body }) =>
      addPriceRequestActions(
        context.organisation,
        await acceptQuote(context, params.id, body),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/price-requests/{id}/decline',
    operationId: 'declinePriceRequest',
    summary: 'Close a request as declined',
    changes: ['priceRequests', 'priceComparisons'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: decisionSchema,
    response: priceRequestSchema,
    handle: async (context, { params, body }) =>
      addPriceRequestActions(
        context.organisation,
        await declinePriceRequest(context, params.id, body),
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/price-requests/{id}',
    operationId: 'withdrawPriceRequest',
    summary: 'Delete a request that has not been accepted',
    changes: ['priceRequests', 'priceComparisons'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => withdrawPriceRequest(context, params.id),
  }),
];
