import { z } from 'zod';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  countrySchema,
  idSchema,
  instantSchema,
  localeSchema,
  nameSchema,
} from '../../shared/schemas.js';
import { membershipSchema } from '../organisations/organisations.schemas.js';

const userSchema = z.object({
  id: idSchema,
  phone: z.string().nullable(),
  email: z.string().nullable(),
  displayName: z
    .string()
    .meta({ description: 'Empty until the user has given a name.' }),
  locale: localeSchema,
  country: z.string(),
  lockEnabled: z.boolean(),
  deletionRequestedAt: instantSchema.nullable(),
  version: versionSchema,
});

export const accountSchema = userSchema
  .extend({
    memberships: z.array(membershipSchema),
    hasEarnings: z.boolean().meta({
      description:
        'A clinic has set commission terms for the user, or recorded a payout to them.',
    }),
  })
  .meta({ id: 'Account' });

export const userChangesSchema = createChangesSchema(
  z.object({
    displayName: nameSchema,
    locale: localeSchema,
    country: countrySchema,
    lockEnabled: z.boolean(),
  }),
);

export type User = z.output<typeof userSchema>;
export type Account = z.output<typeof accountSchema>;
export type UserChanges = z.output<typeof userChangesSchema>;
