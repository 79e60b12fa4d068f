import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { defineMemberRoute, defineUserRoute } from '../../http/route.js';
import { fileReferenceSchema, photoQuerySchema } from '../../platform/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  newOrganisationSchema,
  organisationSchema,
} from './organisations.schemas.js';
import { createOrganisation } from './organisations.service.js';
import {
  createPhotoResponse,
  removePhoto,
  setCoverPhoto,
} from './profiles.service.js';

export const organisationRoutes = [
  defineUserRoute({
    method: 'post',
    path: '/organisations',
    operationId: 'createOrganisation',
    summary: 'Create an organisation owned by the signed-in user',
    changes: ['organisations', 'account'],
    body: newOrganisationSchema,
    response: organisationSchema,
    status: 201,
    handle: (context, { body }) => createOrganisation(context, body),
  }),
  defineMemberRoute({
    method: 'put',
    path: '/cover-photo',
    operationId: 'setOrganisationCoverPhoto',
    summary: 'Move one of the photos to the front',
    changes: ['organisations'],
    permission: 'operations.manage',
    body: fileReferenceSchema,
    handle: (context, { body }) => setCoverPhoto(context, body.fileId),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/photos/{id}',
    operationId: 'removeOrganisationPhoto',
    summary: 'Remove a photo and delete its file',
    changes: ['organisations'],
    permission: 'operations.manage',
    params: idParamsSchema,
    handle: (context, { params }) => removePhoto(context, params.id),
  }),
  defineUserRoute({
    method: 'get',
    path: '/organisation-photos/{id}',
    operationId: 'downloadOrganisationPhoto',
    summary:
      "Download a photo of a published organisation, or of one of the user's own",
    reads: [],
    params: idParamsSchema,
    query: photoQuerySchema,
    response: binaryResponseSchema,
    responseType: 'image/jpeg',
    handle: (context, { params, query }) =>
      createPhotoResponse(context, params.id, query.variant),
  }),
];
