import { z } from 'zod';
import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { definePublicRoute, defineUserRoute } from '../../http/route.js';
import { photoQuerySchema } from '../../platform/index.js';
import { idSchema } from '../../shared/schemas.js';
import { languageQuerySchema } from './pageLocale.js';
import { createAssetResponse, createRobotsResponse } from './pageResponses.js';
import {
  createPagePhotoResponse,
  createPageResponse,
  createPreviewUrl,
  findPreviewPage,
  findPublishedPage,
} from './publicPages.service.js';
import { getSitemap, getSitemapPart } from './sitemap.service.js';

// The limit of one index in the sitemap protocol.
const MAX_SITEMAP_PART_COUNT = 50_000;

// Accepts a malformed slug, so that a mistyped URL gets the not-found page instead of a 422.
const urlPartSchema = z.string().max(500);

const slugParamsSchema = z.object({ slug: urlPartSchema });
const tokenParamsSchema = z.object({ token: urlPartSchema });
const sitemapQuerySchema = z.object({
  part: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_SITEMAP_PART_COUNT)
    .optional()
    .meta({ description: 'A part that the sitemap index lists.' }),
});

export const publicPageRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/d/{slug}',
    operationId: 'getPublicPage',
    summary: "Get a dentist's published page",
    params: slugParamsSchema,
    query: languageQuerySchema,
    response: binaryResponseSchema,
    responseType: 'text/html',
    async handle(context, input) {
      const page = await findPublishedPage(context, input.params.slug);
      return createPageResponse(context, page, input);
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/d/{slug}/photos/{fileId}',
    operationId: 'getPublicPagePhoto',
    summary: 'Get a photo of a published page, without its metadata',
    params: slugParamsSchema.extend({ fileId: idSchema }),
    query: photoQuerySchema,
    response: binaryResponseSchema,
    responseType: 'image/jpeg',
    async handle(context, { params: { slug, fileId }, query, response }) {
      // Link previews and image search embed these photos on other origins.
      response.set('Cross-Origin-Resource-Policy', 'cross-origin');
      const page = await findPublishedPage(context, slug);
      return createPagePhotoResponse(context, page, fileId, query.variant);
    },
  }),
  defineUserRoute({
    method: 'get',
    path: '/me/dentist-profile/preview',
    operationId: 'getPagePreviewLink',
    summary:
      "Get an address that shows the user's page for 30 minutes, published or not",
    reads: [],
    response: z.object({ url: z.string() }),
    handle: context => Promise.resolve({ url: createPreviewUrl(context) }),
  }),
  definePublicRoute({
    method: 'get',
    path: '/page-previews/{token}',
    operationId: 'getPagePreview',
    summary: "Get the preview of a dentist's page",
    params: tokenParamsSchema,
    query: languageQuerySchema,
    response: binaryResponseSchema,
    responseType: 'text/html',
    async handle(context, input) {
      const page = await findPreviewPage(context, input.params.token);
      return createPageResponse(context, page, input);
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/page-previews/{token}/photos/{fileId}',
    operationId: 'getPagePreviewPhoto',
    summary: 'Get a photo of a previewed page, without its metadata',
    params: tokenParamsSchema.extend({ fileId: idSchema }),
    query: photoQuerySchema,
    response: binaryResponseSchema,
    responseType: 'image/jpeg',
    async handle(context, { params: { token, fileId }, query }) {
      const page = await findPreviewPage(context, token);
      return createPagePhotoResponse(context, page, fileId, query.variant);
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/assets/{name}',
    operationId: 'getPublicPageAsset',
    summary: 'Get the style sheet, logo or a font of the public pages',
    params: z.object({ name: urlPartSchema }),
    response: binaryResponseSchema,
    responseType: '*/*',
    handle: (_context, { params }) => createAssetResponse(params.name),
  }),
  definePublicRoute({
    method: 'get',
    path: '/sitemap.xml',
    operationId: 'getSitemap',
    summary: 'List the published pages for search engines',
    query: sitemapQuerySchema,
    response: binaryResponseSchema,
    responseType: 'application/xml',
    handle: (context, { query: { part } }) =>
      part === undefined ? getSitemap(context) : getSitemapPart(context, part),
  }),
  definePublicRoute({
    method: 'get',
    path: '/robots.txt',
    operationId: 'getRobots',
    summary: 'Direct search engines to the published pages only',
    response: binaryResponseSchema,
    responseType: 'text/plain',
    handle: ({ dependencies }) =>
      Promise.resolve(createRobotsResponse(dependencies.config.PUBLIC_URL)),
  }),
];
