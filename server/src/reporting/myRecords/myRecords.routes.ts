import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import {
  buildWholePage,
  createPageSchema,
  pageQuerySchema,
} from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import {
  fileParamsSchema,
  fileQuerySchema,
  pdfQuerySchema,
} from '../../platform/index.js';
import {
  consentParamsSchema,
  consentSchema,
  createConsentPdfResponse,
  createEstimatePdfResponse,
  estimateParamsSchema,
  estimateSchema,
  getPatientLink,
  getToothChart,
  healthFileSchema,
  listConsents,
  listEstimates,
  listPatientPlanItems,
  planItemSchema,
  readHealthFile,
  readHealthFileAttachment,
  toothChartSchema,
} from '../../records/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listIssuedInvoices } from './myRecords.repository.js';
import {
  myInvoiceParamsSchema,
  myInvoiceSchema,
  myRecordSchema,
} from './myRecords.schemas.js';
import {
  getLinkedPatient,
  getMyInvoicePdf,
  getMyRecord,
} from './myRecords.service.js';

// No path holds a patient id: each route takes the patient from a link of the user.
export const myRecordRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}',
    operationId: 'getMyRecord',
    summary: 'Get a linked record with its balance',
    reads: ['patientLinks', 'patients', 'invoices', 'organisations', 'account'],
    params: idParamsSchema,
    response: myRecordSchema,
    handle: (context, { params }) => getMyRecord(context, params.id),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/plan-items',
    operationId: 'listMyPlanItems',
    summary: 'List the treatment plan of a linked record',
    reads: ['patientLinks', 'planItems'],
    params: idParamsSchema,
    response: createPageSchema(planItemSchema),
    async handle(context, { params }) {
      const patient = await getLinkedPatient(context, params.id);
      const items = await listPatientPlanItems(context, patient);
      return buildWholePage(
        items.map(item => ({ ...item, labCase: null, allowedActions: [] })),
      );
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/invoices',
    operationId: 'listMyInvoices',
    summary:
      'List the invoices of a linked record, without drafts and void ones',
    reads: ['patientLinks', 'invoices'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(myInvoiceSchema),
    async handle(context, { params, query }) {
      const patient = await getLinkedPatient(context, params.id);
      return listIssuedInvoices(context.db, patient.id, query);
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/invoices/{invoiceId}/pdf',
    operationId: 'downloadMyInvoicePdf',
    summary: 'Download an issued invoice of a linked record',
    reads: [],
    params: myInvoiceParamsSchema,
    query: pdfQuerySchema,
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    handle: (context, { params, query }) =>
      getMyInvoicePdf(context, params.id, params.invoiceId, query.locale),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/health-file',
    operationId: 'getMyHealthFile',
    summary: 'Get the health file of a linked record',
    reads: ['patientLinks', 'healthFiles'],
    params: idParamsSchema,
    response: healthFileSchema,
    handle: async (context, { params }) =>
      readHealthFile(context, await getLinkedPatient(context, params.id)),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/health-file/files/{fileId}',
    operationId: 'downloadMyHealthFileAttachment',
    summary: 'Download a file of the health file of a linked record',
    reads: [],
    params: fileParamsSchema,
    query: fileQuerySchema,
    response: binaryResponseSchema,
    responseType: '*/*',
    async handle(context, { params, query }) {
      const patient = await getLinkedPatient(context, params.id);
      return readHealthFileAttachment(
        context,
        patient,
        params.fileId,
        query.variant,
      );
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/tooth-chart',
    operationId: 'getMyToothChart',
    summary: 'Get the tooth chart of a linked record',
    reads: ['patientLinks', 'planItems'],
    params: idParamsSchema,
    response: toothChartSchema,
    async handle(context, { params }) {
      const { clinic, patientId } = await getPatientLink(context, params.id);
      return getToothChart(
        context,
        { id: patientId, clinicId: clinic.id },
        clinic.timeZone,
      );
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/estimates',
    operationId: 'listMyEstimates',
    summary: 'List the estimates of a linked record',
    reads: ['patientLinks', 'planItems'],
    params: idParamsSchema,
    response: createPageSchema(estimateSchema),
    async handle(context, { params }) {
      const patient = await getLinkedPatient(context, params.id);
      const estimates = await listEstimates(context, patient);
      return buildWholePage(
        estimates.map(estimate => ({ ...estimate, allowedActions: [] })),
      );
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/estimates/{estimateId}/pdf',
    operationId: 'downloadMyEstimatePdf',
    summary: 'Download an estimate of a linked record',
    reads: [],
    params: estimateParamsSchema,
    query: pdfQuerySchema,
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    async handle(context, { params, query }) {
      const { clinic, patientId, patientName } = await getPatientLink(
        context,
        params.id,
      );
      return createEstimatePdfResponse(
        context,
        { id: patientId, clinicId: clinic.id, name: patientName },
        params.estimateId,
        query.locale,
      );
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/consents',
    operationId: 'listMyConsents',
    summary: 'List the signed consents of a linked record',
    reads: ['patientLinks', 'healthFiles'],
    params: idParamsSchema,
    response: createPageSchema(consentSchema),
    async handle(context, { params }) {
      const patient = await getLinkedPatient(context, params.id);
      return buildWholePage(await listConsents(context, patient));
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/consents/{consentId}/pdf',
    operationId: 'downloadMyConsentPdf',
    summary: 'Download a signed consent of a linked record',
    reads: [],
    params: consentParamsSchema,
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    async handle(context, { params }) {
      const patient = await getLinkedPatient(context, params.id);
      return createConsentPdfResponse(context, patient, params.consentId);
    },
  }),
];
