import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { defineMemberRoute } from '../../http/route.js';
import {
  fileParamsSchema,
  fileQuerySchema,
  fileReferenceSchema,
} from '../../platform/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { getPatientKey } from '../patients/patients.service.js';
import { healthFileChangesSchema } from './healthFileChanges.schemas.js';
import { healthFileSchema, offlineReadSchema } from './healthFiles.schemas.js';
import {
  attachFileToHealthFile,
  deleteHealthFileAttachment,
  readHealthFile,
  readHealthFileAttachment,
  recordOfflineRead,
  updateHealthFile,
} from './healthFiles.service.js';

export const healthFileRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/health-file',
    operationId: 'getHealthFile',
    summary: "Get a patient's health file; the read is audited",
    reads: ['healthFiles'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: healthFileSchema,
    handle: (context, { params }) =>
      readHealthFile(context, getPatientKey(context, params.id)),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/health-file/reads',
    operationId: 'recordHealthFileRead',
    summary: 'Add an offline read of a health file to the audit log',
    changes: [],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: offlineReadSchema,
    handle: (context, { params, body }) =>
      recordOfflineRead(
        context,
        getPatientKey(context, params.id),
        body.readAt,
      ),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/patients/{id}/health-file',
    operationId: 'updateHealthFile',
    summary: "Update a patient's allergies, conditions or medications",
    changes: ['healthFiles'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: healthFileChangesSchema,
    response: healthFileSchema,
    handle: (context, { params, body }) =>
      updateHealthFile(context, getPatientKey(context, params.id), body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/health-file/files',
    operationId: 'createHealthFileAttachment',
    summary: "Attach one of the clinic's uploaded files to a health file",
    changes: ['healthFiles'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: fileReferenceSchema,
    response: healthFileSchema,
    status: 201,
    async handle(context, { params, body }) {
      const patient = getPatientKey(context, params.id);
      await attachFileToHealthFile(context, patient, body.fileId);
      return readHealthFile(context, patient);
    },
  }),
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/health-file/files/{fileId}',
    operationId: 'downloadHealthFileAttachment',
    summary: 'Download a file of a health file; the read is audited',
    reads: [],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: fileParamsSchema,
    query: fileQuerySchema,
    response: binaryResponseSchema,
    responseType: '*/*',
    handle: (context, { params, query }) =>
      readHealthFileAttachment(
        context,
        getPatientKey(context, params.id),
        params.fileId,
        query.variant,
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/patients/{id}/health-file/files/{fileId}',
    operationId: 'deleteHealthFileAttachment',
    summary: 'Delete a file from a health file',
    changes: ['healthFiles', 'labCases'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: fileParamsSchema,
    handle: (context, { params }) =>
      deleteHealthFileAttachment(
        context,
        getPatientKey(context, params.id),
        params.fileId,
      ),
  }),
];
