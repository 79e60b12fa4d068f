import { defineMemberRoute } from '../../http/route.js';
import { getLabCaseDefaults } from './labCaseDefaults.service.js';
import { previewCasePrice } from './labCasePricing.service.js';
import {
  caseDefaultsQuerySchema,
  caseDefaultsSchema,
  casePricePreviewQuerySchema,
  casePricePreviewSchema,
} from './labCaseQueries.schemas.js';

export const labCaseFormRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/lab-case-defaults',
    operationId: 'getLabCaseDefaults',
    summary:
      "Propose a new case's lab and due date, and its details from a plan item",
    reads: ['labCases', 'planItems', 'patients', 'organisations'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    query: caseDefaultsQuerySchema,
    response: caseDefaultsSchema,
    handle: (context, { query }) =>
      getLabCaseDefaults(context, query.planItemId),
  }),

  defineMemberRoute({
    method: 'get',
    path: '/lab-case-price',
    operationId: 'previewLabCasePrice',
    summary:
      "Get the price that a new case would have, from its quote or its provider's list",
    reads: ['labCases', 'casePrices', 'customers', 'organisations'],
    permission: 'records.write',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    query: casePricePreviewQuerySchema,
    response: casePricePreviewSchema,
    handle: (context, { query }) => previewCasePrice(context, query),
  }),
];
