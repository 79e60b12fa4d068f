import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { decisionSchema } from '../../http/versions.js';
import { pdfQuerySchema } from '../../platform/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { getPatient } from '../patients/patients.service.js';
import { createEstimatePdfResponse } from './estimatePdf.service.js';
import { addEstimateActions } from './estimateRules.js';
import {
  estimateChangesSchema,
  estimateParamsSchema,
  estimateSchema,
  newEstimateSchema,
} from './estimates.schemas.js';
import {
  acceptEstimate,
  createEstimate,
  deleteEstimate,
  listEstimates,
  updateEstimate,
} from './estimates.service.js';

export const estimateRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/estimates',
    operationId: 'listEstimates',
    summary: "List all of a patient's estimates, latest first",
    reads: ['planItems'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: createPageSchema(estimateSchema),
    async handle(context, { params }) {
      const patient = await getPatient(context, params.id);
      const estimates = await listEstimates(context, patient);
      return buildWholePage(
        estimates.map(estimate => addEstimateActions(context, estimate)),
      );
    },
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/estimates',
    operationId: 'createEstimate',
    summary: 'Make an estimate of plan items; nothing is owed',
    changes: ['planItems'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newEstimateSchema,
    response: estimateSchema,
    status: 201,
    handle: async (context, { params, body }) =>
      addEstimateActions(
        context,
        await createEstimate(context, params.id, body),
      ),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/patients/{id}/estimates/{estimateId}',
    operationId: 'updateEstimate',
    summary:
      "Update an estimate that is not accepted, at its items' current prices",
    changes: ['planItems'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: estimateParamsSchema,
    body: estimateChangesSchema,
    response: estimateSchema,
    handle: async (context, { params, body }) =>
      addEstimateActions(
        context,
        await updateEstimate(context, params.id, params.estimateId, body),
      ),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/estimates/{estimateId}/accept',
    operationId: 'acceptEstimate',
    summary:
      "Record the patient's acceptance, and spread the discount over the items",
    changes: ['planItems'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: estimateParamsSchema,
    body: decisionSchema,
    response: estimateSchema,
    handle: async (context, { params, body }) =>
      addEstimateActions(
        context,
        await acceptEstimate(
          context,
          params.id,
          params.estimateId,
          body.version,
        ),
      ),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/patients/{id}/estimates/{estimateId}',
    operationId: 'deleteEstimate',
    summary: 'Delete an estimate, and remove its discount from the items',
    changes: ['planItems'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: estimateParamsSchema,
    handle: (context, { params }) =>
      deleteEstimate(context, params.id, params.estimateId),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/estimates/{estimateId}/pdf',
    operationId: 'downloadEstimatePdf',
    summary: 'Download an estimate with the tooth chart',
    reads: [],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: estimateParamsSchema,
    query: pdfQuerySchema,
    response: binaryResponseSchema,
    responseType: 'application/pdf',
    handle: async (context, { params, query }) =>
      createEstimatePdfResponse(
        context,
        await getPatient(context, params.id),
        params.estimateId,
        query.locale,
      ),
  }),
];
