import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  dentistProfileSchema,
  dentistProfileValuesSchema,
  newProfileCaseSchema,
  profileCaseChangesSchema,
  profileCaseSchema,
} from './dentistProfiles.schemas.js';
import {
  deleteDentistProfile,
  getDentistProfile,
  saveDentistProfile,
} from './dentistProfiles.service.js';
import { listProfileCases } from './profileCases.repository.js';
import {
  createProfileCase,
  deleteProfileCase,
  getProfileCase,
  updateProfileCase,
} from './profileCases.service.js';

export const dentistProfileRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me/dentist-profile',
    operationId: 'getDentistProfile',
    summary:
      "Get the user's public profile, or an empty draft with a free slug",
    reads: ['dentistProfile'],
    response: dentistProfileSchema,
    handle: getDentistProfile,
  }),
  defineUserRoute({
    method: 'put',
    path: '/me/dentist-profile',
    operationId: 'saveDentistProfile',
    summary: 'Save the public profile of a user who treats patients',
    changes: ['dentistProfile'],
    body: dentistProfileValuesSchema,
    response: dentistProfileSchema,
    handle: (context, { body }) => saveDentistProfile(context, body),
  }),
  defineUserRoute({
    method: 'delete',
    path: '/me/dentist-profile',
    operationId: 'deleteDentistProfile',
    summary: "Delete the user's public profile with its cases and photos",
    changes: ['dentistProfile'],
    handle: context => deleteDentistProfile(context),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/profile-cases',
    operationId: 'listProfileCases',
    summary: "List the user's before and after cases, newest first",
    reads: ['dentistProfile'],
    response: createPageSchema(profileCaseSchema),
    handle: async ({ db, userId }) =>
      buildWholePage(await listProfileCases(db, userId)),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/profile-cases',
    operationId: 'createProfileCase',
    summary: "Add a before and after case, and record the patient's consent",
    changes: ['dentistProfile'],
    body: newProfileCaseSchema,
    response: profileCaseSchema,
    status: 201,
    handle: (context, { body }) => createProfileCase(context, body),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/profile-cases/{id}',
    operationId: 'getProfileCase',
    summary: 'Get a before and after case',
    reads: ['dentistProfile'],
    params: idParamsSchema,
    response: profileCaseSchema,
    handle: (context, { params }) => getProfileCase(context, params.id),
  }),
  defineUserRoute({
    method: 'patch',
    path: '/me/profile-cases/{id}',
    operationId: 'updateProfileCase',
    summary: 'Update a before and after case',
    changes: ['dentistProfile'],
    params: idParamsSchema,
    body: profileCaseChangesSchema,
    response: profileCaseSchema,
    handle: (context, { params, body }) =>
      updateProfileCase(context, params.id, body),
  }),
  defineUserRoute({
    method: 'delete',
    path: '/me/profile-cases/{id}',
    operationId: 'deleteProfileCase',
    summary: 'Delete a before and after case with its photos',
    changes: ['dentistProfile'],
    params: idParamsSchema,
    handle: (context, { params }) => deleteProfileCase(context, params.id),
  }),
];
