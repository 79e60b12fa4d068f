import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listConsentTemplates } from './consentTemplates.repository.js';
import {
  consentTemplateChangesSchema,
  consentTemplateSchema,
  newConsentTemplateSchema,
} from './consentTemplates.schemas.js';
import {
  createConsentTemplate,
  deleteConsentTemplate,
  updateConsentTemplate,
} from './consentTemplates.service.js';

export const consentTemplateRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/consent-templates',
    operationId: 'listConsentTemplates',
    summary: "List all of the clinic's consent templates by title",
    reads: ['consentTemplates'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    response: createPageSchema(consentTemplateSchema),
    handle: async ({ db, organisation }) =>
      buildWholePage(await listConsentTemplates(db, organisation.id)),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/consent-templates',
    operationId: 'createConsentTemplate',
    summary: 'Add a consent template',
    changes: ['consentTemplates'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    body: newConsentTemplateSchema,
    response: consentTemplateSchema,
    status: 201,
    handle: (context, { body }) => createConsentTemplate(context, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/consent-templates/{id}',
    operationId: 'updateConsentTemplate',
    summary: 'Update a consent template; signed consents keep their text',
    changes: ['consentTemplates'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: consentTemplateChangesSchema,
    response: consentTemplateSchema,
    handle: (context, { params, body }) =>
      updateConsentTemplate(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/consent-templates/{id}',
    operationId: 'deleteConsentTemplate',
    summary: 'Delete a consent template; signed consents remain',
    changes: ['consentTemplates'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => deleteConsentTemplate(context, params.id),
  }),
];
