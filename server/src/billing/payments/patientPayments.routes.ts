import { requireFound } from '../../http/errors.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { paymentSchema } from '../invoices/invoices.schemas.js';
import {
  correctPayment,
  deletePayment,
  lockPatientPayment,
} from './paymentCorrections.service.js';
import { findPayment } from './payments.repository.js';
import {
  newPatientPaymentSchema,
  newPatientRefundSchema,
  paymentChangesSchema,
  paymentParamsSchema,
  refundChangesSchema,
} from './payments.schemas.js';
import {
  createPatientPayment,
  createPatientRefund,
} from './payments.service.js';

export const patientPaymentRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/payments/{id}',
    operationId: 'getPayment',
    summary: 'Get a payment or a refund, with the invoices that it covers',
    reads: ['invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: paymentSchema,
    handle: async ({ db, organisation }, { params }) =>
      requireFound(
        await findPayment(db, organisation.id, params.id),
        'payment',
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/payments',
    operationId: 'createPatientPayment',
    summary: "Record a payment or a deposit; version is the account's",
    changes: ['patientAccounts', 'invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newPatientPaymentSchema,
    response: paymentSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createPatientPayment(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/refunds',
    operationId: 'createPatientRefund',
    summary: "Refund credit, and then the deposit; version is the account's",
    changes: ['patientAccounts', 'invoices'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newPatientRefundSchema,
    response: paymentSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createPatientRefund(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/patients/{id}/payments/{paymentId}',
    operationId: 'updatePatientPayment',
    summary: "Correct a patient's payment",
    changes: ['patientAccounts', 'invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: paymentParamsSchema,
    body: paymentChangesSchema,
    response: paymentSchema,
    handle: async (context, { params, body }) =>
      correctPayment(
        context,
        await lockPatientPayment(context, 'payment', params),
        body,
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/patients/{id}/payments/{paymentId}',
    operationId: 'deletePatientPayment',
    summary: "Delete a patient's payment",
    changes: ['patientAccounts', 'invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: paymentParamsSchema,
    handle: async (context, { params }) =>
      deletePayment(
        context,
        await lockPatientPayment(context, 'payment', params),
      ),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/patients/{id}/refunds/{paymentId}',
    operationId: 'updatePatientRefund',
    summary: "Correct a patient's refund",
    changes: ['patientAccounts', 'invoices'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: paymentParamsSchema,
    body: refundChangesSchema,
    response: paymentSchema,
    handle: async (context, { params, body }) =>
      correctPayment(
        context,
        await lockPatientPayment(context, 'refund', params),
        body,
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/patients/{id}/refunds/{paymentId}',
    operationId: 'deletePatientRefund',
    summary: "Delete a patient's refund",
    changes: ['patientAccounts', 'invoices'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: paymentParamsSchema,
    handle: async (context, { params }) =>
      deletePayment(
        context,
        await lockPatientPayment(context, 'refund', params),
      ),
  }),
];
