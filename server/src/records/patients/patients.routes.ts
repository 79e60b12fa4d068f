import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  duplicateQuerySchema,
  listedPatientSchema,
  newPatientSchema,
  nextFileNumberSchema,
  patientChangesSchema,
  patientDetailSchema,
  patientQuerySchema,
  patientRecordSchema,
  patientSchema,
} from './patients.schemas.js';
import {
  createPatient,
  getNextFileNumber,
  getPatientDetail,
  listLikelyDuplicates,
  updatePatient,
} from './patients.service.js';
import { listPatients } from './patientSearch.repository.js';

export const patientRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patients',
    operationId: 'listPatients',
    summary:
      'List patients by name, or search names, phone numbers and file numbers',
    reads: ['patients', 'invoices'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: patientQuerySchema,
    response: createPageSchema(listedPatientSchema),
    handle: (context, { query }) => listPatients(context, query),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients',
    operationId: 'createPatient',
    summary: 'Create a patient',
    changes: ['patients'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    body: newPatientSchema,
    response: patientRecordSchema,
    status: 201,
    handle: (context, { body }) => createPatient(context, body),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/patient-duplicates',
    operationId: 'listPatientDuplicates',
    summary:
      'List up to five patients who are likely to be the described person',
    reads: ['patients'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    query: duplicateQuerySchema,
    response: createPageSchema(patientSchema),
    handle: async (context, { query }) =>
      buildWholePage(await listLikelyDuplicates(context, query)),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/next-file-number',
    operationId: 'getNextFileNumber',
    summary: 'Propose a file number for a new patient, without reserving it',
    reads: ['patients'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    response: nextFileNumberSchema,
    handle: async context => ({ fileNumber: await getNextFileNumber(context) }),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}',
    operationId: 'getPatient',
    summary: 'Get a patient with their health alerts and balance',
    reads: ['patients', 'healthFiles', 'invoices'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: patientDetailSchema,
    handle: (context, { params }) => getPatientDetail(context, params.id),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/patients/{id}',
    operationId: 'updatePatient',
    summary: 'Update, archive or restore a patient',
    changes: ['patients', 'labCases'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: patientChangesSchema,
    response: patientRecordSchema,
    handle: (context, { params, body }) =>
      updatePatient(context, params.id, body),
  }),
];
