import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { writeOffSchema } from '../invoices/invoices.schemas.js';
import { getInvoice } from '../invoices/invoices.service.js';
import {
  newWriteOffSchema,
  writeOffChangesSchema,
  writeOffParamsSchema,
} from './writeOffs.schemas.js';
import {
  createWriteOff,
  deleteWriteOff,
  updateWriteOff,
} from './writeOffs.service.js';

export const writeOffRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/invoices/{id}/write-offs',
    operationId: 'listWriteOffs',
    summary: 'List the write-offs of an invoice, earliest first',
    reads: ['invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: createPageSchema(writeOffSchema),
    async handle(context, { params }) {
      const { writeOffs } = await getInvoice(context, params.id);
      return buildWholePage(writeOffs);
    },
  }),
  defineMemberRoute({
    method: 'post',
    path: '/invoices/{id}/write-offs',
    operationId: 'createWriteOff',
    summary:
      "Write off part of an invoice's amount due; version is the invoice's",
    changes: ['invoices'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newWriteOffSchema,
    response: writeOffSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createWriteOff(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/invoices/{id}/write-offs/{writeOffId}',
    operationId: 'updateWriteOff',
    summary: 'Correct a write-off',
    changes: ['invoices'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: writeOffParamsSchema,
    body: writeOffChangesSchema,
    response: writeOffSchema,
    handle: (context, { params, body }) =>
      updateWriteOff(context, params, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/invoices/{id}/write-offs/{writeOffId}',
    operationId: 'deleteWriteOff',
    summary: 'Delete a write-off, so that its amount is due again',
    changes: ['invoices'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: writeOffParamsSchema,
    handle: (context, { params }) => deleteWriteOff(context, params),
  }),
];
