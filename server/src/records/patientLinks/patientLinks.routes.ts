import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  createLinkCode,
  previewLinkCode,
  recordLinkAttempt,
  redeemLinkCode,
  revokeLinkCodes,
} from './linkCodes.service.js';
import { listPatientLinks } from './patientLinks.repository.js';
import {
  linkCodeSchema,
  linkCredentialsSchema,
  linkedAccountListSchema,
  linkPreviewSchema,
  newPatientLinkSchema,
  patientLinkSchema,
} from './patientLinks.schemas.js';
import { listLinkedAccounts } from './patientLinks.service.js';

export const patientLinkRoutes = [
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/link-codes',
    operationId: 'createPatientLinkCode',
    summary: 'Create a single-use link code, valid for 7 days',
    changes: ['patientLinks'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: linkCodeSchema,
    status: 201,
    handle: (context, { params }) => createLinkCode(context, params.id),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/patients/{id}/link-codes',
    operationId: 'revokePatientLinkCodes',
    summary: "Revoke a patient's unused link codes",
    changes: ['patientLinks'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => revokeLinkCodes(context, params.id),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/links',
    operationId: 'listLinkedAccounts',
    summary: 'List the accounts that are linked to a patient',
    reads: ['patientLinks'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: linkedAccountListSchema,
    handle: (context, { params }) => listLinkedAccounts(context, params.id),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/patient-links',
    operationId: 'listPatientLinks',
    summary: 'List the records of the user and their dependants',
    reads: ['patientLinks', 'patients', 'organisations', 'account'],
    response: createPageSchema(patientLinkSchema),
    handle: async ({ db, userId }) =>
      buildWholePage(await listPatientLinks(db, userId)),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/patient-links/preview',
    operationId: 'previewPatientLink',
    summary:
      "Get whose record a code opens, given the patient's birth date; the code stays usable",
    changes: [],
    body: linkCredentialsSchema,
    response: linkPreviewSchema,
    managesTransaction: true,
    async handle(context, { body }) {
      await recordLinkAttempt(context, body, 'preview');
      return previewLinkCode(context, body);
    },
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/patient-links',
    operationId: 'createPatientLink',
    summary: "Link a record with its code and the patient's birth date",
    changes: ['patientLinks', 'appointments', 'bookingRequests'],
    body: newPatientLinkSchema,
    response: patientLinkSchema,
    status: 201,
    managesTransaction: true,
    async handle(context, { body, runWrite }) {
      await recordLinkAttempt(context, body, 'redeem');
      const link = await runWrite(transaction =>
        redeemLinkCode(transaction, body),
      );
      return patientLinkSchema.parse(link);
    },
  }),
];
