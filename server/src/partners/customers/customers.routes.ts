import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listCustomers } from './customers.repository.js';
import {
  customerChangesSchema,
  customerQuerySchema,
  customerSchema,
  newCustomerSchema,
} from './customers.schemas.js';
import {
  createCustomer,
  deleteCustomer,
  updateCustomer,
} from './customers.service.js';

export const customerRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/customers',
    operationId: 'listCustomers',
    summary:
      "List or search a provider's customers that have not joined, by name",
    reads: ['customers'],
    permission: 'records.read',
    organisationTypes: ['lab', 'imaging', 'store'],
    query: customerQuerySchema,
    response: createPageSchema(customerSchema),
    handle: ({ db, organisation }, { query }) =>
      listCustomers(db, organisation.id, query),
  }),

  defineMemberRoute({
    method: 'post',
    path: '/customers',
    operationId: 'createCustomer',
    summary: 'Add a customer that has not joined',
    changes: ['customers'],
    permission: 'records.write',
    organisationTypes: ['lab', 'imaging', 'store'],
    body: newCustomerSchema,
    response: customerSchema,
    status: 201,
    handle: (context, { body }) => createCustomer(context, body),
  }),

  defineMemberRoute({
    method: 'patch',
    path: '/customers/{id}',
    operationId: 'updateCustomer',
    summary: 'Update a customer',
    changes: ['customers'],
    permission: 'records.write',
    organisationTypes: ['lab', 'imaging', 'store'],
    params: idParamsSchema,
    body: customerChangesSchema,
    response: customerSchema,
    handle: (context, { params, body }) =>
      updateCustomer(context, params.id, body),
  }),

  defineMemberRoute({
    method: 'delete',
    path: '/customers/{id}',
    operationId: 'deleteCustomer',
    summary:
      'Delete a customer that has no cases, orders or account entries, with its prices',
    changes: ['customers'],
    permission: 'records.write',
    organisationTypes: ['lab', 'imaging', 'store'],
    params: idParamsSchema,
    handle: (context, { params }) => deleteCustomer(context, params.id),
  }),
];
