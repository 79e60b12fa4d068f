import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import {
  createPageSchema,
  mapPage,
  pageQuerySchema,
} from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { decisionSchema } from '../../http/versions.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { addImportActions } from './importRules.js';
import { listImports } from './imports.repository.js';
import {
  importChangesSchema,
  importSchema,
  newImportSchema,
  problemReportQuerySchema,
} from './imports.schemas.js';
import {
  createImport,
  deleteImport,
  getImport,
  planImportUpdate,
  planNewImport,
  startImport,
  updateImport,
} from './imports.service.js';
import { createProblemReport } from './problems.service.js';

const ACCESS = {
  permission: 'operations.manage',
  organisationTypes: ['clinic', 'store'],
} as const;

export const importRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/imports',
    operationId: 'listImports',
    summary: 'List the imports that have not expired, latest first',
    reads: ['imports'],
    ...ACCESS,
    query: pageQuerySchema,
    response: createPageSchema(importSchema),
    handle: async ({ db, organisation, now }, { query }) =>
      mapPage(
        await listImports(db, organisation.id, query, now),
        addImportActions,
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/imports',
    operationId: 'createImport',
    summary:
      'Preview an uploaded list, workbook, contacts file or export, saving none of its rows',
    changes: ['imports'],
    ...ACCESS,
    body: newImportSchema,
    response: importSchema,
    status: 201,
    managesTransaction: true,
    queue: 'importPreviews',
    async handle(context, { body, runWrite }) {
      const plannedImport = await planNewImport(context, body);
      // The idempotency record stores only the id, because it is retained longer than the preview's patient data.
      const id = await runWrite(transaction =>
        createImport(transaction, plannedImport),
      );
      return addImportActions(await getImport(context, id));
    },
  }),
  defineMemberRoute({
    method: 'get',
    path: '/imports/{id}',
    operationId: 'getImport',
    summary: 'Get the preview, progress or result of an import',
    reads: ['imports'],
    ...ACCESS,
    params: idParamsSchema,
    response: importSchema,
    handle: async (context, { params }) =>
      addImportActions(await getImport(context, params.id)),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/imports/{id}',
    operationId: 'updateImport',
    summary: 'Change how the file is read, and preview it again',
    changes: ['imports'],
    ...ACCESS,
    params: idParamsSchema,
    body: importChangesSchema,
    response: importSchema,
    managesTransaction: true,
    queue: 'importPreviews',
    async handle(context, { params, body: { version, ...options }, runWrite }) {
      const update = await planImportUpdate(context, params.id, options);
      await runWrite(transaction =>
        updateImport(transaction, params.id, update, version),
      );
      return addImportActions(await getImport(context, params.id));
    },
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/imports/{id}',
    operationId: 'deleteImport',
    summary: 'Delete the file, preview and problems of an import',
    changes: ['imports'],
    ...ACCESS,
    params: idParamsSchema,
    handle: (context, { params }) => deleteImport(context, params.id),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/imports/{id}/start',
    operationId: 'startImport',
    summary: 'Start the job that saves all accepted rows or none',
    changes: ['imports'],
    ...ACCESS,
    params: idParamsSchema,
    body: decisionSchema,
    response: importSchema.pick({ id: true, status: true }),
    status: 202,
    handle: (context, { params, body }) =>
      startImport(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/imports/{id}/problems',
    operationId: 'downloadImportProblems',
    summary:
      'Download every problem of an import with its row, column and cause',
    reads: [],
    ...ACCESS,
    params: idParamsSchema,
    query: problemReportQuerySchema,
    response: binaryResponseSchema,
    responseType: 'text/csv',
    async handle(context, { params, query }) {
      const { id } = await getImport(context, params.id);
      return createProblemReport(context, id, query.locale);
    },
  }),
];
