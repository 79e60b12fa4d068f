import { z } from 'zod';
import { organisationSchema } from '../../accounts/index.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { shiftSchema } from '../../scheduling/index.js';
import { organisationTypeSchema } from '../../shared/roles.js';
import {
  countrySchema,
  idSchema,
  searchQuerySchema,
} from '../../shared/schemas.js';

const latSchema = z.coerce.number().min(-90).max(90);
const lngSchema = z.coerce.number().min(-180).max(180);

const boundsQuerySchema = z.object({
  south: latSchema,
  north: latSchema,
  west: lngSchema.meta({
    description: 'Greater than `east` when the bounds cross the antimeridian.',
  }),
  east: lngSchema,
});

function hasAllOrNone(values: unknown[]): boolean {
  return new Set(values.map(value => value === undefined)).size === 1;
}

export const exploreFiltersSchema = z.object({
  country: countrySchema
    .optional()
    .meta({ description: "The user's country by default." }),
  type: organisationTypeSchema.optional(),
  query: searchQuerySchema.optional(),
});

export const listingQuerySchema = exploreFiltersSchema
  .extend({
    ...pageQuerySchema.shape,
    ...boundsQuerySchema.partial().shape,
    lat: latSchema.optional().meta({
      description: 'With `lng`, sorts by the distance from this position.',
    }),
    lng: lngSchema.optional(),
  })
  .refine(({ lat, lng }) => hasAllOrNone([lat, lng]), {
    path: ['lat'],
    error: 'lat and lng must be given together',
  })
  .refine(
    ({ south, north, west, east }) => hasAllOrNone([south, north, west, east]),
    {
      path: ['south'],
      error: 'south, north, west and east must be given together',
    },
  );

export const clusterQuerySchema = exploreFiltersSchema.extend(
  boundsQuerySchema.shape,
);

export const mapBoundsSchema = z
  .object({
    south: z.number(),
    north: z.number(),
    west: z.number(),
    east: z.number(),
  })
  .meta({ id: 'MapBounds' });

export const mapClusterSchema = z
  .object({
    id: z.string(),
    name: z.string().meta({ description: 'The name of one organisation.' }),
    organisationCount: z.int(),
    lat: z.number(),
    lng: z.number(),
    bounds: mapBoundsSchema,
  })
  .meta({ id: 'MapCluster' });

const publicFieldsSchema = organisationSchema.pick({
  id: true,
  type: true,
  name: true,
  country: true,
  city: true,
  address: true,
  lat: true,
  lng: true,
  phone: true,
});

const photoFileIdsSchema = z
  .array(idSchema)
  .meta({ description: 'The cover photo comes first.' });

const isOpenSchema = z
  .boolean()
  .nullable()
  .meta({ description: 'Null until the organisation saves its hours.' });

export const listingSchema = publicFieldsSchema
  .extend({
    photoFileIds: photoFileIdsSchema,
    distanceKm: z.number().nullable(),
    isOpen: isOpenSchema,
    acceptsNewPatients: z.boolean(),
  })
  .meta({ id: 'Listing' });

const listingDentistSchema = z
  .object({
    name: z.string(),
    slug: z.string(),
    url: z.string(),
    skills: z.array(z.string()),
    photoFileId: idSchema.nullable(),
  })
  .meta({ id: 'ListingDentist' });

export const listingDetailSchema = publicFieldsSchema
  .extend({
    description: z.string(),
    shifts: z
      .array(shiftSchema)
      .meta({ description: 'Empty until the organisation saves its hours.' }),
    isOpen: isOpenSchema,
    acceptsNewPatients: z.boolean(),
    photoFileIds: photoFileIdsSchema,
    dentists: z.array(listingDentistSchema),
  })
  .meta({ id: 'ListingDetail' });

export type ExploreFilters = z.output<typeof exploreFiltersSchema>;
export type ListingQuery = z.output<typeof listingQuerySchema>;
export type ClusterQuery = z.output<typeof clusterQuerySchema>;
export type MapBounds = z.output<typeof mapBoundsSchema>;
export type MapCluster = z.output<typeof mapClusterSchema>;
export type Listing = z.output<typeof listingSchema>;
export type ListingDentist = z.output<typeof listingDentistSchema>;
export type ListingDetail = z.output<typeof listingDetailSchema>;
