import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  invoiceDetailSchema,
  paymentSchema,
  voidRequestSchema,
} from '../invoices/invoices.schemas.js';
import { getInvoice } from '../invoices/invoices.service.js';
import { takeAppointmentPayment } from './appointmentPayment.service.js';
import { applyDepositToInvoice } from './deposits.service.js';
import {
  correctPayment,
  deletePayment,
  lockInvoicePayment,
} from './paymentCorrections.service.js';
import {
  appointmentPaymentSchema,
  depositApplicationSchema,
  newInvoiceRefundSchema,
  newPaymentSchema,
  paymentChangesSchema,
  paymentParamsSchema,
  refundChangesSchema,
} from './payments.schemas.js';
import { createPayment, createRefund } from './payments.service.js';
import { voidInvoiceAndSettle } from './voidSettlement.service.js';

export const paymentRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/invoices/{id}/payments',
    operationId: 'listInvoicePayments',
    summary: 'List the payments and refunds of an invoice, earliest first',
    reads: ['invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: createPageSchema(paymentSchema),
    async handle(context, { params }) {
      const { payments } = await getInvoice(context, params.id);
      return buildWholePage(payments);
    },
  }),
  defineMemberRoute({
    method: 'post',
    path: '/invoices/{id}/payments',
    operationId: 'createPayment',
    summary:
      'Record a payment that covers this invoice first; any excess is credit',
    changes: ['invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newPaymentSchema,
    response: paymentSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createPayment(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/invoices/{id}/payments/{paymentId}',
    operationId: 'updatePayment',
    summary:
      'Correct a payment; after the day it was recorded, only an owner may',
    changes: ['invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: paymentParamsSchema,
    body: paymentChangesSchema,
    response: paymentSchema,
    handle: async (context, { params, body }) =>
      correctPayment(
        context,
        await lockInvoicePayment(context, 'payment', params),
        body,
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/invoices/{id}/payments/{paymentId}',
    operationId: 'deletePayment',
    summary:
      'Delete a payment; after the day it was recorded, only an owner may',
    changes: ['invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: paymentParamsSchema,
    handle: async (context, { params }) =>
      deletePayment(
        context,
        await lockInvoicePayment(context, 'payment', params),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/invoices/{id}/refunds',
    operationId: 'createRefund',
    summary: 'Record a refund, which is stored as a negative payment',
    changes: ['invoices'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newInvoiceRefundSchema,
    response: paymentSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createRefund(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/invoices/{id}/refunds/{paymentId}',
    operationId: 'updateRefund',
    summary: 'Correct a refund and its write-off',
    changes: ['invoices'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: paymentParamsSchema,
    body: refundChangesSchema,
    response: paymentSchema,
    handle: async (context, { params, body }) =>
      correctPayment(
        context,
        await lockInvoicePayment(context, 'refund', params),
        body,
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/invoices/{id}/refunds/{paymentId}',
    operationId: 'deleteRefund',
    summary: 'Delete a refund and its write-off',
    changes: ['invoices'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: paymentParamsSchema,
    handle: async (context, { params }) =>
      deletePayment(
        context,
        await lockInvoicePayment(context, 'refund', params),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/appointments/{id}/payment',
    operationId: 'takeAppointmentPayment',
    summary: 'Create, issue and pay an invoice for an appointment',
    changes: ['appointments', 'invoices', 'planItems'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: appointmentPaymentSchema,
    response: invoiceDetailSchema,
    status: 201,
    handle: (context, { params, body }) =>
      takeAppointmentPayment(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/invoices/{id}/apply-deposit',
    operationId: 'applyDeposit',
    summary: "Cover an invoice from the patient's deposit",
    changes: ['invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: depositApplicationSchema,
    response: invoiceDetailSchema,
    handle: (context, { params, body }) =>
      applyDepositToInvoice(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/invoices/{id}/void',
    operationId: 'voidInvoice',
    summary: 'Void an issued invoice, and keep, release or refund its payments',
    changes: ['invoices', 'planItems', 'appointments'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: voidRequestSchema,
    response: invoiceDetailSchema,
    handle: (context, { params, body }) =>
      voidInvoiceAndSettle(context, params.id, body),
  }),
];
