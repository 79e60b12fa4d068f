import { createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listInvoices } from './invoiceList.repository.js';
import {
  instalmentChangesSchema,
  invoiceChangesSchema,
  invoiceDetailSchema,
  invoiceQuerySchema,
  invoiceSchema,
  issueRequestSchema,
  newInvoiceSchema,
} from './invoices.schemas.js';
import {
  createInvoice,
  deleteInvoice,
  getInvoice,
  issueInvoice,
  updateInvoice,
} from './invoices.service.js';

export const invoiceRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/invoices',
    operationId: 'listInvoices',
    summary: 'List invoices, latest first',
    reads: ['invoices', 'patients'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    query: invoiceQuerySchema,
    response: createPageSchema(invoiceSchema),
    handle: ({ db, organisation }, { query }) =>
      listInvoices(db, organisation.id, query),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/invoices',
    operationId: 'createInvoice',
    summary: 'Create a draft invoice, or an issued one',
    changes: ['invoices', 'planItems'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    body: newInvoiceSchema,
    response: invoiceDetailSchema,
    status: 201,
    handle: (context, { body }) => createInvoice(context, body),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/invoices/{id}',
    operationId: 'getInvoice',
    summary: 'Get an invoice with its lines, payments and instalments',
    reads: ['invoices', 'patients', 'members'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: invoiceDetailSchema,
    handle: (context, { params }) => getInvoice(context, params.id),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/invoices/{id}',
    operationId: 'updateInvoice',
    summary: 'Edit a draft, or correct an issued invoice',
    changes: ['invoices', 'planItems'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: invoiceChangesSchema,
    response: invoiceDetailSchema,
    handle: (context, { params, body }) =>
      updateInvoice(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'put',
    path: '/invoices/{id}/instalments',
    operationId: 'replaceInstalments',
    summary:
      'Replace the instalments of an invoice; an empty list removes them',
    changes: ['invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: instalmentChangesSchema,
    response: invoiceDetailSchema,
    handle: (context, { params, body }) =>
      updateInvoice(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/invoices/{id}',
    operationId: 'deleteInvoice',
    summary: 'Delete a draft',
    changes: ['invoices', 'planItems'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => deleteInvoice(context, params.id),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/invoices/{id}/issue',
    operationId: 'issueInvoice',
    summary: 'Issue a draft and give it the next number',
    changes: ['invoices', 'planItems'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: issueRequestSchema,
    response: invoiceDetailSchema,
    handle: (context, { params, body }) =>
      issueInvoice(context, params.id, body.version),
  }),
];
