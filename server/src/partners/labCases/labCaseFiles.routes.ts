import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { defineMemberRoute } from '../../http/route.js';
import {
  fileParamsSchema,
  fileQuerySchema,
  fileReferenceSchema,
} from '../../platform/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { createCaseFileResponse } from './labCaseFiles.service.js';
import {
  addResult,
  removeResult,
  saveResultsToHealthFile,
} from './labCaseResults.service.js';
import { addCaseActions } from './labCaseRules.js';
import { labCaseDetailSchema } from './labCases.schemas.js';

export const labCaseFileRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/lab-cases/{id}/files/{fileId}',
    operationId: 'getLabCaseFile',
    summary: "Download an attachment, a result or a comment's file",
    reads: [],
    permission: 'records.read',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    params: fileParamsSchema,
    query: fileQuerySchema,
    response: binaryResponseSchema,
    responseType: '*/*',
    handle: (context, { params, query }) =>
      createCaseFileResponse(context, params.id, params.fileId, query.variant),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/lab-cases/{id}/results',
    operationId: 'addLabCaseResult',
    summary: 'Return a file to the clinic',
    changes: ['labCases'],
    permission: 'records.write',
    organisationTypes: ['lab', 'imaging'],
    params: idParamsSchema,
    body: fileReferenceSchema,
    response: labCaseDetailSchema,
    status: 201,
    handle: async (context, { params, body }) =>
      addCaseActions(context, await addResult(context, params.id, body.fileId)),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/lab-cases/{id}/results/{fileId}',
    operationId: 'removeLabCaseResult',
    summary: 'Delete a returned file',
    changes: ['labCases'],
    permission: 'records.write',
    organisationTypes: ['lab', 'imaging'],
    params: fileParamsSchema,
    handle: (context, { params }) =>
      removeResult(context, params.id, params.fileId),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/lab-cases/{id}/save-results',
    operationId: 'saveLabCaseResults',
    summary: "Copy the unsaved results to the patient's health file",
    changes: ['labCases', 'healthFiles'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: labCaseDetailSchema,
    handle: async (context, { params }) =>
      addCaseActions(
        context,
        await saveResultsToHealthFile(context, params.id),
      ),
  }),
];
