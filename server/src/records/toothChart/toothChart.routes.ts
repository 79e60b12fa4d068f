import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { getPatient } from '../patients/patients.service.js';
import {
  newToothFindingSchema,
  newToothFindingsSchema,
  toothChartSchema,
  toothFindingChangesSchema,
  toothFindingParamsSchema,
  toothFindingSchema,
} from './toothChart.schemas.js';
import { getToothChart } from './toothChart.service.js';
import {
  createToothFinding,
  createToothFindings,
  deleteToothFinding,
  listToothFindings,
  updateToothFinding,
} from './toothFindings.service.js';

export const toothChartRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/tooth-chart',
    operationId: 'getToothChart',
    summary:
      "Get the marks that a patient's findings and plan put on the teeth",
    reads: ['planItems'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: toothChartSchema,
    handle: async (context, { params }) =>
      getToothChart(
        context,
        await getPatient(context, params.id),
        context.organisation.timeZone,
      ),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/tooth-findings',
    operationId: 'listToothFindings',
    summary: "List all of a patient's findings by tooth",
    reads: ['planItems'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: createPageSchema(toothFindingSchema),
    handle: async (context, { params }) =>
      buildWholePage(await listToothFindings(context, params.id)),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/tooth-findings',
    operationId: 'createToothFinding',
    summary: 'Record what exists on a tooth; a finding is never billed',
    changes: ['planItems'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newToothFindingSchema,
    response: toothFindingSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createToothFinding(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/patients/{id}/tooth-findings/batch',
    operationId: 'createToothFindings',
    summary: 'Record several findings, all or none',
    changes: ['planItems'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: newToothFindingsSchema,
    response: createPageSchema(toothFindingSchema),
    status: 201,
    handle: async (context, { params, body }) =>
      buildWholePage(await createToothFindings(context, params.id, body.items)),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/patients/{id}/tooth-findings/{findingId}',
    operationId: 'updateToothFinding',
    summary: 'Update a finding',
    changes: ['planItems'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: toothFindingParamsSchema,
    body: toothFindingChangesSchema,
    response: toothFindingSchema,
    handle: (context, { params, body }) =>
      updateToothFinding(context, params.id, params.findingId, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/patients/{id}/tooth-findings/{findingId}',
    operationId: 'deleteToothFinding',
    summary: 'Delete a finding',
    changes: ['planItems'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: toothFindingParamsSchema,
    handle: (context, { params }) =>
      deleteToothFinding(context, params.id, params.findingId),
  }),
];
