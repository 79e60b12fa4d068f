import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { getOrganisation } from './organisations.repository.js';
import {
  newOrganisationSchema,
  organisationSchema,
} from './organisations.schemas.js';
import { createOrganisation } from './organisations.service.js';

export const organisationRoutes = [
  defineUserRoute({
    method: 'post',
    path: '/organisations',
    operationId: 'createOrganisation',
    summary: 'Create an organisation owned by the signed-in user',
    body: newOrganisationSchema,
    response: organisationSchema,
    status: 201,
    handle: (context, { body }) => createOrganisation(context, body),
  }),
  defineMemberRoute({
    method: 'get',
    path: '',
    operationId: 'getOrganisation',
    summary: 'Get an organisation',
    permission: 'records.read',
    response: organisationSchema,
    handle: ({ db, organisation }) => getOrganisation(db, organisation.id),
  }),
];
