import { organisationSchema } from '../../accounts/index.js';
import type { Resource } from '../../changes/resources.js';
import { OPEN_RECORD_KINDS } from '../../domain.js';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  previewAccountDeletion,
  requestAccountDeletion,
} from './accountDeletion.service.js';
import {
  accountDeletionPreviewSchema,
  deletedOrganisationSchema,
  organisationDeletionPreviewSchema,
  organisationDeletionRequestSchema,
  scheduledDeletionSchema,
} from './deletion.schemas.js';
import { listRestorableOrganisations } from './organisationDeletion.repository.js';
import {
  previewOrganisationDeletion,
  requestOrganisationDeletion,
  restoreOrganisation,
} from './organisationDeletion.service.js';

// Each kind of open record has the name of its resource.
const OPEN_RECORD_RESOURCES: Resource[] = [...OPEN_RECORD_KINDS];

export const deletionRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me/deletion',
    operationId: 'previewAccountDeletion',
    summary: 'Get what deleting the account now would involve',
    reads: ['account', 'organisations', 'members', ...OPEN_RECORD_RESOURCES],
    response: accountDeletionPreviewSchema,
    handle: context => previewAccountDeletion(context),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/deletion',
    operationId: 'requestAccountDeletion',
    summary:
      'Sign out everywhere, and erase the account in 30 days unless the user signs in',
    changes: ['account'],
    response: scheduledDeletionSchema,
    handle: context => requestAccountDeletion(context),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/deletion',
    operationId: 'previewOrganisationDeletion',
    summary:
      'Count the records that deleting the organisation now would cancel',
    reads: OPEN_RECORD_RESOURCES,
    permission: 'organisation.administer',
    response: organisationDeletionPreviewSchema,
    handle: context =>
      previewOrganisationDeletion(context, context.organisation.id),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/deletion',
    operationId: 'requestOrganisationDeletion',
    summary:
      'Hide the organisation, and erase it in 30 days unless it is restored',
    changes: ['organisations', 'account'],
    permission: 'organisation.administer',
    body: organisationDeletionRequestSchema,
    response: scheduledDeletionSchema,
    handle: (context, { body }) =>
      requestOrganisationDeletion(context, body.name),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/deleted-organisations',
    operationId: 'listDeletedOrganisations',
    summary: 'List the deleted organisations that the user can restore',
    reads: ['account', 'organisations'],
    response: createPageSchema(deletedOrganisationSchema),
    handle: async ({ db, now, userId }) =>
      buildWholePage(await listRestorableOrganisations(db, userId, now)),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/deleted-organisations/{id}/restore',
    operationId: 'restoreOrganisation',
    summary: 'Restore a deleted organisation that the user owns',
    changes: ['organisations', 'account'],
    params: idParamsSchema,
    response: organisationSchema,
    handle: (context, { params }) => restoreOrganisation(context, params.id),
  }),
];
