import { createPageSchema, mapPage } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { addOrderActions } from './orderRules.js';
import { countOpenOrders, listOrders } from './orders.repository.js';
import {
  newOrderSchema,
  orderChangesSchema,
  orderCountsSchema,
  orderQuerySchema,
  orderSchema,
} from './orders.schemas.js';
import { changeOrderStatus, createOrder, getOrder } from './orders.service.js';

export const orderRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/orders',
    operationId: 'listOrders',
    summary: 'List the orders of a clinic or a store, latest first',
    reads: ['orders', 'organisations', 'customers'],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'store'],
    query: orderQuerySchema,
    response: createPageSchema(orderSchema),
    handle: async ({ db, organisation }, { query }) =>
      mapPage(await listOrders(db, organisation, query), order =>
        addOrderActions(organisation, order),
      ),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/order-counts',
    operationId: 'getOrderCounts',
    summary: "Count a store's open orders by status",
    reads: ['orders'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    response: orderCountsSchema,
    handle: ({ db, organisation }) => countOpenOrders(db, organisation.id),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/orders',
    operationId: 'createOrder',
    summary:
      "Place an order at the store's current prices, or enter a customer's as the store",
    changes: ['orders'],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'store'],
    body: newOrderSchema,
    response: orderSchema,
    status: 201,
    handle: async (context, { body }) =>
      addOrderActions(context.organisation, await createOrder(context, body)),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/orders/{id}',
    operationId: 'getOrder',
    summary: 'Get an order',
    reads: ['orders', 'organisations', 'customers'],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'store'],
    params: idParamsSchema,
    response: orderSchema,
    handle: async (context, { params }) =>
      addOrderActions(context.organisation, await getOrder(context, params.id)),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/orders/{id}',
    operationId: 'changeOrderStatus',
    summary: 'Move an order one step forward, or cancel it',
    changes: ['orders', 'products'],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'store'],
    params: idParamsSchema,
    body: orderChangesSchema,
    response: orderSchema,
    handle: async (context, { params, body }) =>
      addOrderActions(
        context.organisation,
        await changeOrderStatus(context, params.id, body),
      ),
  }),
];
