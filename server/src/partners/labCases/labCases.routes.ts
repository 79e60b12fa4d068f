import {
  buildWholePage,
  createPageSchema,
  mapPage,
} from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { createLabCase } from './labCaseCreation.service.js';
import {
  labCaseChangesSchema,
  labCaseMoveSchema,
  newLabCaseSchema,
} from './labCaseInputs.schemas.js';
import { moveLabCases } from './labCaseProgress.service.js';
import {
  boardFilterSchema,
  externalProviderQuerySchema,
  externalProviderSchema,
  labCaseCountsSchema,
  labCaseQuerySchema,
} from './labCaseQueries.schemas.js';
import { addCaseActions } from './labCaseRules.js';
import { labCaseDetailSchema, labCaseSchema } from './labCases.schemas.js';
import {
  getLabCaseDetail,
  updateLabCase,
  withdrawLabCase,
} from './labCases.service.js';
import {
  countCases,
  listRecentExternalProviders,
} from './labCaseSummaries.repository.js';
import { listLabCases } from './labCaseViews.repository.js';

export const labCaseRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/lab-cases',
    operationId: 'listLabCases',
    summary:
      'List cases: by due date when filtered by status, and otherwise newest first',
    reads: ['labCases', 'organisations', 'members', 'customers'],
    permission: 'records.read',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    query: labCaseQuerySchema,
    response: createPageSchema(labCaseSchema),
    async handle(context, { query }) {
      const { db, organisation, now } = context;
      const page = await listLabCases(db, organisation, query, now);
      return mapPage(page, labCase => addCaseActions(context, labCase));
    },
  }),
  defineMemberRoute({
    method: 'post',
    path: '/lab-cases',
    operationId: 'createLabCase',
    summary:
      "Send a lab case or an imaging referral, or enter a customer's as its provider",
    changes: ['labCases'],
    permission: 'records.write',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    body: newLabCaseSchema,
    response: labCaseDetailSchema,
    status: 201,
    handle: async (context, { body }) =>
      addCaseActions(context, await createLabCase(context, body)),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/lab-cases/{id}',
    operationId: 'getLabCase',
    summary: 'Get a case with its timeline, comments and files',
    reads: ['labCases', 'organisations', 'members', 'customers'],
    permission: 'records.read',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    params: idParamsSchema,
    response: labCaseDetailSchema,
    handle: async (context, { params }) =>
      addCaseActions(context, await getLabCaseDetail(context, params.id)),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/lab-cases/{id}',
    operationId: 'updateLabCase',
    summary:
      'Edit a received case as its clinic, or move, price or assign it as its provider',
    changes: ['labCases'],
    permission: 'records.write',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    params: idParamsSchema,
    body: labCaseChangesSchema,
    response: labCaseDetailSchema,
    handle: async (context, { params, body }) =>
      addCaseActions(context, await updateLabCase(context, params.id, body)),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/lab-cases/{id}',
    operationId: 'withdrawLabCase',
    summary:
      "Withdraw a received case, or a customer's undelivered one, which deletes it",
    changes: ['labCases'],
    permission: 'records.write',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    params: idParamsSchema,
    handle: (context, { params }) => withdrawLabCase(context, params.id),
  }),

  defineMemberRoute({
    method: 'post',
    path: '/lab-case-moves',
    operationId: 'moveLabCases',
    summary: 'Move several cases to their next status: all of them, or none',
    changes: ['labCases'],
    permission: 'records.write',
    organisationTypes: ['lab', 'imaging'],
    body: labCaseMoveSchema,
    handle: (context, { body }) => moveLabCases(context, body),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/lab-case-counts',
    operationId: 'getLabCaseCounts',
    summary: 'Count the cases by status',
    reads: ['labCases'],
    permission: 'records.read',
    organisationTypes: ['lab', 'imaging'],
    query: boardFilterSchema,
    response: labCaseCountsSchema,
    handle: ({ db, organisation, now }, { query }) =>
      countCases(db, organisation, query, now),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/external-providers',
    operationId: 'listExternalProviders',
    summary: 'List up to five recently used providers that have not joined',
    reads: ['labCases'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: externalProviderQuerySchema,
    response: createPageSchema(externalProviderSchema),
    handle: async ({ db, organisation }, { query }) =>
      buildWholePage(
        await listRecentExternalProviders(db, organisation.id, query.kind),
      ),
  }),
];
