import { z } from 'zod';
import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema, localeSchema } from '../../shared/schemas.js';
import { getInvoicePdf } from './invoicePdf.service.js';

export const invoicePdfRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/invoices/{id}/pdf',
    operationId: 'downloadInvoicePdf',
    summary: 'Download an invoice with its payments and instalments',
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    query: z.object({ locale: localeSchema.default('en') }),
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    handle: (context, { params, query }) =>
      getInvoicePdf(context, params.id, query.locale),
  }),
];
