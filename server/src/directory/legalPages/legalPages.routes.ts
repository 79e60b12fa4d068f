import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { definePublicRoute } from '../../http/route.js';
import { languageQuerySchema } from '../publicPages/pageLocale.js';
import { createLegalPageResponse } from './legalPages.service.js';

// The app stores require both pages at public addresses.
export const legalPageRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/privacy',
    operationId: 'getPrivacyPage',
    summary: 'Get the privacy policy',
    query: languageQuerySchema,
    response: binaryResponseSchema,
    responseType: 'text/html',
    handle: (context, input) =>
      Promise.resolve(createLegalPageResponse(context, '/privacy', input)),
  }),
  definePublicRoute({
    method: 'get',
    path: '/account-deletion',
    operationId: 'getAccountDeletionPage',
    summary: 'Get the page that explains how to delete an account',
    query: languageQuerySchema,
    response: binaryResponseSchema,
    responseType: 'text/html',
    handle: (context, input) =>
      Promise.resolve(
        createLegalPageResponse(context, '/account-deletion', input),
      ),
  }),
];
