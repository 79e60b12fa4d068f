import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  invoiceDetailSchema,
  paymentSchema,
} from '../invoices/invoices.schemas.js';
import {
  appointmentPaymentSchema,
  newPaymentSchema,
} from './payments.schemas.js';
import { createPayment, takeAppointmentPayment } from './payments.service.js';

export const paymentRoutes = [
  defineMemberRoute({
    method: 'post',
    path: '/invoices/{id}/payments',
    operationId: 'createPayment',
    summary: 'Record a payment on an issued invoice',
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
    method: 'post',
    path: '/appointments/{id}/payment',
    operationId: 'takeAppointmentPayment',
    summary: 'Create, issue and pay an invoice for an appointment',
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: appointmentPaymentSchema,
    response: invoiceDetailSchema,
    status: 201,
    handle: (context, { params, body }) =>
      takeAppointmentPayment(context, params.id, body),
  }),
];
