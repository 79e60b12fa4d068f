import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { defineMemberRoute } from '../../http/route.js';
import { pdfQuerySchema } from '../../platform/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { getInvoice } from '../invoices/invoices.service.js';
import { createInvoicePdfResponse } from './invoicePdf.service.js';

export const invoicePdfRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/invoices/{id}/pdf',
    operationId: 'downloadInvoicePdf',
    summary: 'Download an invoice with its payments and instalments',
    reads: [],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    query: pdfQuerySchema,
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    handle: async (context, { params, query }) =>
      createInvoicePdfResponse(
        context,
        await getInvoice(context, params.id),
        query.locale,
      ),
  }),
];
