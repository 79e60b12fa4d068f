import {
  createReceiptPdfResponse,
  createStatementPdfResponse,
  getPatientAccount,
  listPatientInstalments,
  listStatementEntries,
  paymentParamsSchema,
  statementEntrySchema,
} from '../../billing/index.js';
import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { pdfQuerySchema } from '../../platform/index.js';
import { getPatientLink } from '../../records/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { myAccountSchema } from './myRecords.schemas.js';

// No path holds a patient id: each route takes the patient from a link of the user.
export const myAccountRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/account',
    operationId: 'getMyPatientAccount',
    summary: 'Get what a linked record owes, its deposit and its instalments',
    reads: ['patientLinks', 'patientAccounts', 'invoices'],
    params: idParamsSchema,
    response: myAccountSchema,
    async handle(context, { params }) {
      const { clinic, patientId } = await getPatientLink(context, params.id);
      return {
        ...(await getPatientAccount(context, clinic, patientId)),
        instalments: await listPatientInstalments(context, patientId),
      };
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/statement',
    operationId: 'getMyStatement',
    summary:
      "List the statement of a linked record, latest first, without the clinic's notes",
    reads: ['patientLinks', 'patientAccounts', 'invoices'],
    params: idParamsSchema,
    response: createPageSchema(statementEntrySchema),
    async handle(context, { params }) {
      const { clinic, patientId } = await getPatientLink(context, params.id);
      const entries = await listStatementEntries(context, clinic, patientId);
      return buildWholePage(
        entries.reverse().map(entry => ({ ...entry, note: '' })),
      );
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/statement/pdf',
    operationId: 'downloadMyStatementPdf',
    summary: 'Download the statement of a linked record',
    reads: [],
    params: idParamsSchema,
    query: pdfQuerySchema,
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    async handle(context, { params, query }) {
      const { clinic, patientId, patientName } = await getPatientLink(
        context,
        params.id,
      );
      return createStatementPdfResponse(
        context,
        { id: patientId, clinicId: clinic.id, name: patientName },
        query.locale,
      );
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links/{id}/payments/{paymentId}/receipt',
    operationId: 'downloadMyReceiptPdf',
    summary:
      "Download a receipt of a linked record, without other patients' payments",
    reads: [],
    params: paymentParamsSchema,
    query: pdfQuerySchema,
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    async handle(context, { params, query }) {
      const { clinic, patientId } = await getPatientLink(context, params.id);
      return createReceiptPdfResponse(
        context,
        { clinicId: clinic.id, paymentId: params.paymentId, patientId },
        query.locale,
      );
    },
  }),
];
