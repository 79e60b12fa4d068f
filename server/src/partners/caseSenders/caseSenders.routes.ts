import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { listCaseSenders } from './caseSenders.repository.js';
import {
  caseSenderQuerySchema,
  caseSenderSchema,
} from './caseSenders.schemas.js';

export const caseSenderRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/case-senders',
    operationId: 'listCaseSenders',
    summary:
      "List or search a provider's customers, and the clinics that sent it a case or a price request",
    reads: ['labCases', 'priceRequests', 'customers', 'organisations'],
    permission: 'records.read',
    organisationTypes: ['lab', 'imaging'],
    query: caseSenderQuerySchema,
    response: createPageSchema(caseSenderSchema),
    handle: ({ db, organisation }, { query }) =>
      listCaseSenders(db, organisation.id, query),
  }),
];
