import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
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
    reads: ['orders', 'organisations'],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'store'],
    query: orderQuerySchema,
    response: createPageSchema(orderSchema),
    handle: ({ db, organisation }, { query }) =>
      listOrders(db, organisation, query),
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
    summary: "Place an order at the store's current prices",
    changes: ['orders'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    body: newOrderSchema,
    response: orderSchema,
    status: 201,
    handle: (context, { body }) => createOrder(context, body),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/orders/{id}',
    operationId: 'getOrder',
    summary: 'Get an order',
    reads: ['orders', 'organisations'],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'store'],
    params: idParamsSchema,
    response: orderSchema,
    handle: (context, { params }) => getOrder(context, params.id),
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
    handle: (context, { params, body }) =>
      changeOrderStatus(context, params.id, body),
  }),
];
