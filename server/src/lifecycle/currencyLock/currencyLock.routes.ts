import {
  addPhoto,
  getProfile,
  profileChangesSchema,
} from '../../accounts/index.js';
import { defineMemberRoute } from '../../http/route.js';
import { fileReferenceSchema } from '../../platform/index.js';
import { profileResponseSchema } from './currencyLock.schemas.js';
import {
  addCurrencyLock,
  updateProfileAndCurrency,
} from './currencyLock.service.js';

/** The routes that return a profile, whose `isCurrencyFixed` depends on every domain. */
export const currencyLockRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '',
    operationId: 'getOrganisation',
    summary: 'Get an organisation with its description and photos',
    reads: ['organisations'],
    permission: 'records.read',
    response: profileResponseSchema,
    handle: async context =>
      addCurrencyLock(context, await getProfile(context)),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '',
    operationId: 'updateOrganisation',
    summary: "Update an organisation's profile or publish switch",
    changes: ['organisations'],
    permission: 'operations.manage',
    body: profileChangesSchema,
    response: profileResponseSchema,
    handle: (context, { body }) => updateProfileAndCurrency(context, body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/photos',
    operationId: 'addOrganisationPhoto',
    summary: 'Add an uploaded image to the photos',
    changes: ['organisations'],
    permission: 'operations.manage',
    body: fileReferenceSchema,
    response: profileResponseSchema,
    status: 201,
    handle: async (context, { body }) =>
      addCurrencyLock(context, await addPhoto(context, body.fileId)),
  }),
];
