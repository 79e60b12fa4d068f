import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  listFrequentPriceListItems,
  listPriceListItems,
} from './priceList.repository.js';
import {
  newPriceListItemSchema,
  priceListItemChangesSchema,
  priceListItemSchema,
} from './priceList.schemas.js';
import {
  createPriceListItem,
  deletePriceListItem,
  updatePriceListItem,
} from './priceList.service.js';

export const priceListRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/price-list-items',
    operationId: 'listPriceListItems',
    summary: "List the clinic's whole price list by procedure",
    reads: ['priceList'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    response: createPageSchema(priceListItemSchema),
    handle: async ({ db, organisation }) =>
      buildWholePage(await listPriceListItems(db, organisation.id)),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/price-list-items/frequent',
    operationId: 'listFrequentPriceListItems',
    summary: "List the 8 procedures that the clinic's recent plans use most",
    reads: ['priceList', 'planItems'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    response: createPageSchema(priceListItemSchema),
    handle: async ({ db, organisation }) =>
      buildWholePage(await listFrequentPriceListItems(db, organisation.id)),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/price-list-items',
    operationId: 'createPriceListItem',
    summary: 'Add a procedure to the price list',
    changes: ['priceList'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    body: newPriceListItemSchema,
    response: priceListItemSchema,
    status: 201,
    handle: (context, { body }) => createPriceListItem(context, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/price-list-items/{id}',
    operationId: 'updatePriceListItem',
    summary:
      'Update a procedure; plan items take a new mark, and keep their own prices',
    changes: ['priceList', 'planItems'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: priceListItemChangesSchema,
    response: priceListItemSchema,
    handle: (context, { params, body }) =>
      updatePriceListItem(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/price-list-items/{id}',
    operationId: 'deletePriceListItem',
    summary: 'Remove a procedure from the price list',
    changes: ['priceList'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => deletePriceListItem(context, params.id),
  }),
];
