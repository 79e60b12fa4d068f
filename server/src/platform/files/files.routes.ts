import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { uploadFile } from './fileCreation.service.js';
import { fileQuerySchema, fileSummarySchema } from './files.schemas.js';
import { createUploadedFileResponse } from './files.service.js';

// An upload can take minutes, so it must not hold a transaction open.
export const fileRoutes = [
  defineMemberRoute({
    method: 'post',
    path: '/files',
    operationId: 'uploadOrganisationFile',
    summary: 'Upload a file that the organisation can attach within 24 hours',
    changes: [],
    permission: 'records.write',
    isUpload: true,
    managesTransaction: true,
    response: fileSummarySchema,
    status: 201,
    handle: (context, exchange) =>
      uploadFile(
        context,
        { organisationId: context.organisation.id },
        exchange,
      ),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/files/{id}',
    operationId: 'downloadOrganisationFile',
    summary:
      'Download a file that the signed-in user uploaded to the organisation',
    reads: [],
    permission: 'records.write',
    params: idParamsSchema,
    query: fileQuerySchema,
    response: binaryResponseSchema,
    responseType: '*/*',
    handle: (context, { params, query }) =>
      createUploadedFileResponse(
        context,
        { organisationId: context.organisation.id },
        params.id,
        query.variant,
      ),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/files',
    operationId: 'uploadMyFile',
    summary: 'Upload a file that the signed-in user can attach within 24 hours',
    changes: [],
    isUpload: true,
    managesTransaction: true,
    response: fileSummarySchema,
    status: 201,
    handle: (context, exchange) =>
      uploadFile(context, { userId: context.userId }, exchange),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/files/{id}',
    operationId: 'downloadMyFile',
    summary: "Download one of the signed-in user's own files",
    reads: [],
    params: idParamsSchema,
    query: fileQuerySchema,
    response: binaryResponseSchema,
    responseType: '*/*',
    handle: (context, { params, query }) =>
      createUploadedFileResponse(
        context,
        { userId: context.userId },
        params.id,
        query.variant,
      ),
  }),
];
