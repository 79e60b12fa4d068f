import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { createPriceRequest } from './priceComparisons.service.js';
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
    handle: ({ db, organisation }, { query }) =>
      listPriceRequests(db, organisation, query),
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
    handle: (context, { body }) => createPriceRequest(context, body),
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
    handle: (context, { params }) => getPriceRequest(context, params.id),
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
    handle: (context, { params, body }) =>
      quotePriceRequest(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/price-requests/{id}/accept',
    operationId: 'acceptPriceRequest',
    summary: 'Close a quoted request as accepted',
    changes: ['priceRequests', 'priceComparisons'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: acceptanceSchema,
    response: priceRequestSchema,
    handle: (context, { params, body }) =>
      acceptQuote(context, params.id, body),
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
    response: priceRequestSchema,
    handle: (context, { params }) => declinePriceRequest(context, params.id),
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
