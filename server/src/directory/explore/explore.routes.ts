import { z } from 'zod';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineUserRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  clusterQuerySchema,
  exploreFiltersSchema,
  listingDetailSchema,
  listingQuerySchema,
  listingSchema,
  mapBoundsSchema,
  mapClusterSchema,
} from './explore.schemas.js';
import { getListing, listExploreListings } from './listings.service.js';
import { findMapBounds } from './map.repository.js';
import { listMapClusters } from './map.service.js';

export const exploreRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/explore/organisations',
    operationId: 'listExploreListings',
    summary: 'List or search published organisations, by name or by distance',
    reads: ['organisations', 'workingHours'],
    query: listingQuerySchema,
    response: createPageSchema(listingSchema),
    handle: (context, { query }) => listExploreListings(context, query),
  }),
  defineUserRoute({
    method: 'get',
    path: '/explore/organisations/{id}',
    operationId: 'getExploreListing',
    summary: 'Get a published organisation with its hours and dentists',
    reads: ['organisations', 'workingHours', 'members', 'dentistProfile'],
    params: idParamsSchema,
    response: listingDetailSchema,
    handle: (context, { params }) => getListing(context, params.id),
  }),
  defineUserRoute({
    method: 'get',
    path: '/explore/clusters',
    operationId: 'listExploreClusters',
    summary: 'List the map markers of published organisations inside bounds',
    reads: ['organisations'],
    query: clusterQuerySchema,
    response: createPageSchema(mapClusterSchema),
    handle: async (context, { query }) =>
      buildWholePage(await listMapClusters(context, query)),
  }),
  defineUserRoute({
    method: 'get',
    path: '/explore/bounds',
    operationId: 'getExploreBounds',
    summary: 'Get the map bounds that hold every matching organisation',
    reads: ['organisations'],
    query: exploreFiltersSchema,
    response: z.object({ bounds: mapBoundsSchema.nullable() }),
    handle: async ({ db, userId }, { query }) => ({
      bounds: await findMapBounds(db, userId, query),
    }),
  }),
];
