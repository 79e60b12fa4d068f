import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listCasePrices } from './casePrices.repository.js';
import {
  casePriceChangesSchema,
  casePriceSchema,
  newCasePriceSchema,
} from './casePrices.schemas.js';
import {
  createCasePrice,
  deleteCasePrice,
  updateCasePrice,
} from './casePrices.service.js';

export const casePriceRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/case-prices',
    operationId: 'listCasePrices',
    summary:
      "List a provider's prices for everyone, and then those for single clinics and customers",
    reads: ['casePrices', 'customers', 'organisations'],
    permission: 'records.read',
    organisationTypes: ['lab', 'imaging'],
    query: pageQuerySchema,
    response: createPageSchema(casePriceSchema),
    handle: ({ db, organisation }, { query }) =>
      listCasePrices(db, organisation.id, query),
  }),

  defineMemberRoute({
    method: 'post',
    path: '/case-prices',
    operationId: 'createCasePrice',
    summary: 'Add a price for a work type and material, or for a study',
    changes: ['casePrices'],
    permission: 'operations.manage',
    organisationTypes: ['lab', 'imaging'],
    body: newCasePriceSchema,
    response: casePriceSchema,
    status: 201,
    handle: (context, { body }) => createCasePrice(context, body),
  }),

  defineMemberRoute({
    method: 'patch',
    path: '/case-prices/{id}',
    operationId: 'updateCasePrice',
    summary: 'Update a price; existing cases keep theirs',
    changes: ['casePrices'],
    permission: 'operations.manage',
    organisationTypes: ['lab', 'imaging'],
    params: idParamsSchema,
    body: casePriceChangesSchema,
    response: casePriceSchema,
    handle: (context, { params, body }) =>
      updateCasePrice(context, params.id, body),
  }),

  defineMemberRoute({
    method: 'delete',
    path: '/case-prices/{id}',
    operationId: 'deleteCasePrice',
    summary: 'Delete a price; existing cases keep theirs',
    changes: ['casePrices'],
    permission: 'operations.manage',
    organisationTypes: ['lab', 'imaging'],
    params: idParamsSchema,
    handle: (context, { params }) => deleteCasePrice(context, params.id),
  }),
];
