import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { pdfQuerySchema } from '../../platform/index.js';
import { getPatient } from '../../records/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { statementEntrySchema } from './statements.schemas.js';
import {
  createStatementPdfResponse,
  listStatementEntries,
} from './statements.service.js';

export const statementRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/statement',
    operationId: 'getPatientStatement',
    summary:
      "List a patient's invoices and payments with a running balance, latest first",
    reads: ['patientAccounts', 'invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: createPageSchema(statementEntrySchema),
    async handle(context, { params }) {
      const patient = await getPatient(context, params.id);
      const entries = await listStatementEntries(
        context,
        context.organisation,
        patient.id,
      );
      return buildWholePage(entries.reverse());
    },
  }),
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/statement/pdf',
    operationId: 'downloadStatementPdf',
    summary: "Download a patient's statement",
    reads: [],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    query: pdfQuerySchema,
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    handle: async (context, { params, query }) =>
      createStatementPdfResponse(
        context,
        await getPatient(context, params.id),
        query.locale,
      ),
  }),
];
