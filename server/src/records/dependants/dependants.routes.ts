import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listDependants } from './dependants.repository.js';
import {
  dependantChangesSchema,
  dependantSchema,
  newDependantSchema,
} from './dependants.schemas.js';
import {
  createDependant,
  getDependant,
  updateDependant,
} from './dependants.service.js';

export const dependantRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me/dependants',
    operationId: 'listDependants',
    summary: "List the user's dependants, oldest first",
    reads: ['dependants', 'patientLinks'],
    response: createPageSchema(dependantSchema),
    handle: async ({ db, userId }) =>
      buildWholePage(await listDependants(db, userId)),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/dependants',
    operationId: 'createDependant',
    summary: 'Add a dependant',
    changes: ['dependants'],
    body: newDependantSchema,
    response: dependantSchema,
    status: 201,
    handle: (context, { body }) => createDependant(context, body),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/dependants/{id}',
    operationId: 'getDependant',
    summary: 'Get a dependant',
    reads: ['dependants', 'patientLinks'],
    params: idParamsSchema,
    response: dependantSchema,
    handle: (context, { params }) => getDependant(context, params.id),
  }),
  defineUserRoute({
    method: 'patch',
    path: '/me/dependants/{id}',
    operationId: 'updateDependant',
    summary: "Update a dependant; clinics' records do not change",
    changes: ['dependants', 'patientLinks', 'bookingRequests', 'appointments'],
    params: idParamsSchema,
    body: dependantChangesSchema,
    response: dependantSchema,
    handle: (context, { params, body }) =>
      updateDependant(context, params.id, body),
  }),
];
