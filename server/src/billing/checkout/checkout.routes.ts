import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  checkoutResultSchema,
  checkoutSchema,
  newCheckoutSchema,
} from './checkout.schemas.js';
import { createCheckout } from './checkout.service.js';
import {
  getAppointmentCheckout,
  getPatientCheckout,
} from './checkoutOffer.service.js';

export const checkoutRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/appointments/{id}/checkout',
    operationId: 'getAppointmentCheckout',
    summary:
      "Get a visit's work to bill, and what the patient and their family owe",
    reads: [
      'appointments',
      'members',
      'patients',
      'patientAccounts',
      'invoices',
      'planItems',
      'priceList',
      'visitNotes',
    ],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: checkoutSchema,
    handle: (context, { params }) => getAppointmentCheckout(context, params.id),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/checkout',
    operationId: 'getPatientCheckout',
    summary:
      'Get what a patient and their family owe, for a payment without a visit',
    reads: ['patients', 'patientAccounts', 'invoices'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: checkoutSchema,
    handle: (context, { params }) => getPatientCheckout(context, params.id),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/checkout',
    operationId: 'createCheckout',
    summary:
      "Finish a visit, invoice its work and take payment; version is the account's",
    changes: ['patientAccounts', 'invoices', 'planItems', 'appointments'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newCheckoutSchema,
    response: checkoutResultSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createCheckout(context, params.id, body),
  }),
];
