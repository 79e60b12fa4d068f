import { IANAZone } from 'luxon';
import { z } from 'zod';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import { fileSummarySchema } from '../../platform/index.js';
import {
  organisationTypeSchema,
  permissionSchema,
  roleSchema,
} from '../../shared/roles.js';
import {
  countrySchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  phoneInputSchema,
} from '../../shared/schemas.js';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
// Excludes names such as AET and IST, which PostgreSQL rejects or reads differently from Node.
const TIME_ZONE_NAME =
  /^(UTC|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Etc|Europe|Indian|Pacific)\/.+)$/;

export const organisationSchema = z
  .object({
    id: idSchema,
    type: organisationTypeSchema,
    name: z.string(),
    country: z.string(),
    city: z.string(),
    address: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    phone: z.string().nullable(),
    timeZone: z.string(),
    currency: z.string(),
    fractionDigits: z.int(),
    published: z.boolean(),
  })
  .meta({ id: 'Organisation' });

export const newOrganisationSchema = z.object({
  type: organisationTypeSchema,
  name: nameSchema,
  country: countrySchema,
  city: nameSchema,
  address: createRequiredTextSchema(300),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  phone: phoneInputSchema.nullish(),
  timeZone: z
    .string()
    .max(64)
    .refine(
      zone => TIME_ZONE_NAME.test(zone) && IANAZone.isValidZone(zone),
      'must be an IANA time zone name',
    ),
  currency: z
    .string()
    .length(3)
    .toUpperCase()
    .refine(currency => CURRENCIES.has(currency), 'must be an ISO 4217 code'),
  published: z.boolean().optional(),
  treatsPatients: z.boolean().optional().meta({
    description:
      'Whether the owner of a clinic can be booked; true by default.',
  }),
});

export const organisationProfileSchema = z.object({
  ...organisationSchema.shape,
  description: z.string(),
  acceptsNewPatients: z.boolean(),
  photos: z
    .array(fileSummarySchema)
    .meta({ description: 'The cover photo comes first.' }),
  chairCount: z.int().nullable(),
  version: versionSchema,
});

export const profileChangesSchema = createChangesSchema(
  newOrganisationSchema.omit({ type: true, treatsPatients: true }).extend({
    chairCount: z.int().min(1).max(100).nullable().meta({
      description:
        'A booking beyond this many visits at once gets the warning `no_free_chair`.',
    }),
    acceptsNewPatients: z.boolean().meta({
      description: 'Lets anyone ask a published clinic for a first visit.',
    }),
    description: createTextSchema(2000),
  }),
);

export const membershipSchema = z
  .object({
    orgId: idSchema,
    organisation: organisationSchema,
    role: roleSchema,
    treatsPatients: z.boolean(),
    permissions: z.array(permissionSchema),
    paysCommission: z.boolean().meta({
      description:
        'The user owns the clinic, and one of its dentists has commission terms or payouts.',
    }),
  })
  .meta({ id: 'Membership' });

export type Organisation = z.output<typeof organisationSchema>;
export type NewOrganisation = z.output<typeof newOrganisationSchema>;
export type OrganisationProfile = z.output<typeof organisationProfileSchema>;
export type ProfileChanges = z.output<typeof profileChangesSchema>;

/** The fields that every member route receives in its context. */
export type OrganisationSettings = Pick<
  Organisation,
  | 'id'
  | 'type'
  | 'name'
  | 'country'
  | 'timeZone'
  | 'currency'
  | 'fractionDigits'
>;
