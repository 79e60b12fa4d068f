import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { getPatient, getPatientKey } from '../patients/patients.service.js';
import {
  consentDetailSchema,
  consentParamsSchema,
  consentSchema,
  newConsentSchema,
} from './consents.schemas.js';
import {
  createConsentPdfResponse,
  deleteConsent,
  listConsents,
  readConsent,
  renderConsent,
  saveConsent,
} from './consents.service.js';

export const consentRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/consents',
    operationId: 'listConsents',
    summary: "List all of a patient's signed consents, latest first",
    reads: ['healthFiles'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: createPageSchema(consentSchema),
    handle: async (context, { params }) =>
      buildWholePage(
        await listConsents(context, await getPatient(context, params.id)),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/consents',
    operationId: 'createConsent',
    summary: 'Record a signed consent, which cannot be changed afterwards',
    changes: ['healthFiles'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newConsentSchema,
    response: consentSchema,
    status: 201,
    managesTransaction: true,
    async handle(context, { params, body, runWrite }) {
      const rendered = await renderConsent(context, params.id, body);
      return runWrite(transaction =>
        saveConsent(transaction, params.id, rendered, body.version),
      );
    },
  }),
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/consents/{consentId}',
    operationId: 'getConsent',
    summary: 'Get a consent with its text and signature; the read is audited',
    reads: ['healthFiles'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: consentParamsSchema,
    response: consentDetailSchema,
    async handle(context, { params }) {
      const patient = getPatientKey(context, params.id);
      const { consent } = await readConsent(context, patient, params.consentId);
      return consent;
    },
  }),
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/consents/{consentId}/pdf',
    operationId: 'downloadConsentPdf',
    summary: 'Download the PDF that was stored at signing; the read is audited',
    reads: [],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: consentParamsSchema,
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    handle: (context, { params }) =>
      createConsentPdfResponse(
        context,
        getPatientKey(context, params.id),
        params.consentId,
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/patients/{id}/consents/{consentId}',
    operationId: 'deleteConsent',
    summary: 'Delete a consent and its PDF; the deletion is audited',
    changes: ['healthFiles'],
    permission: 'organisation.administer',
    organisationTypes: ['clinic'],
    params: consentParamsSchema,
    handle: (context, { params }) =>
      deleteConsent(context, params.id, params.consentId),
  }),
];
