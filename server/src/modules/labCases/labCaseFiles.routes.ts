import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema, idSchema } from '../../shared/schemas.js';
import { fileQuerySchema } from '../files/files.schemas.js';
import { createCaseFileResponse } from './labCaseFiles.service.js';
import {
  replaceResults,
  saveResultsToHealthFile,
} from './labCaseResults.service.js';
import { labCaseDetailSchema, resultsInputSchema } from './labCases.schemas.js';

export const labCaseFileRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/lab-cases/{id}/files/{fileId}',
    operationId: 'getLabCaseFile',
    summary: "Download an attachment, a result or a comment's file",
    permission: 'records.read',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    params: idParamsSchema.extend({ fileId: idSchema }),
    query: fileQuerySchema,
    response: binaryResponseSchema,
    responseType: '*/*',
    handle: (context, { params, query }) =>
      createCaseFileResponse(context, params.id, params.fileId, query.variant),
  }),
  defineMemberRoute({
    method: 'put',
    path: '/lab-cases/{id}/results',
    operationId: 'replaceLabCaseResults',
    summary: 'Set the files that the provider returns',
    permission: 'records.write',
    organisationTypes: ['lab', 'imaging'],
    params: idParamsSchema,
    body: resultsInputSchema,
    response: labCaseDetailSchema,
    handle: (context, { params, body }) =>
      replaceResults(context, params.id, body.fileIds),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/lab-cases/{id}/results/save',
    operationId: 'saveLabCaseResults',
    summary: "Copy the unsaved results to the patient's health file",
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: labCaseDetailSchema,
    handle: (context, { params }) =>
      saveResultsToHealthFile(context, params.id),
  }),
];
