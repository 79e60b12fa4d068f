import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { defineMemberRoute } from '../../http/route.js';
import { pdfQuerySchema } from '../../platform/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { createReceiptPdfResponse } from './receipts.service.js';

export const receiptRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/payments/{id}/receipt',
    operationId: 'downloadReceiptPdf',
    summary:
      'Download the receipt of a payment, with the other payments of its checkout',
    reads: [],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    query: pdfQuerySchema,
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    handle: (context, { params, query }) =>
      createReceiptPdfResponse(
        context,
        { clinicId: context.organisation.id, paymentId: params.id },
        query.locale,
      ),
  }),
];
