import { z } from 'zod';
import type { FieldErrorCode } from '../../http/errorCodes.js';
import {
  createChangesSchema,
  seenVersionSchema,
  versionSchema,
} from '../../http/versions.js';
import { normalizeDigits } from '../../shared/digits.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';

export const slugSchema = z
  .string()
  .trim()
  .max(60)
  .toLowerCase()
  .overwrite(normalizeDigits)
  .refine(slug => slug.length >= 3 && /^[a-z0-9]+(-[a-z0-9]+)*$/.test(slug), {
    error:
      'must be 3 to 60 Latin letters and digits, with single hyphens between them',
    params: { code: 'invalid_slug' satisfies FieldErrorCode },
  });

export const dentistProfileValuesSchema = z.object({
  slug: slugSchema,
  bio: createTextSchema(2000),
  skills: z
    .array(createRequiredTextSchema(60))
    .max(20)
    .overwrite(skills => [...new Set(skills)]),
  photoFileId: idSchema.nullable().default(null),
  published: z.boolean(),
  version: seenVersionSchema,
});

export const profileCaseSchema = z
  .object({
    id: idSchema,
    caption: z.string(),
    beforeFileId: idSchema,
    afterFileId: idSchema,
    consentConfirmedAt: instantSchema,
    version: versionSchema,
  })
  .meta({ id: 'ProfileCase' });

export const newProfileCaseSchema = z.object({
  caption: createRequiredTextSchema(300),
  beforeFileId: idSchema,
  afterFileId: idSchema,
  consentConfirmed: z.boolean().meta({
    description: 'Must be true to add a case or to replace one of its photos.',
  }),
});

export const profileCaseChangesSchema =
  createChangesSchema(newProfileCaseSchema);

export const dentistProfileSchema = z
  .object({
    slug: z.string(),
    bio: z.string(),
    skills: z.array(z.string()),
    photoFileId: idSchema.nullable(),
    published: z.boolean(),
    url: z.string(),
    cases: z.array(profileCaseSchema),
    version: versionSchema.meta({ description: '0 until the first save.' }),
  })
  .meta({ id: 'DentistProfile' });

export type DentistProfile = z.output<typeof dentistProfileSchema>;
export type DentistProfileValues = z.output<typeof dentistProfileValuesSchema>;
export type ProfileCase = z.output<typeof profileCaseSchema>;
export type NewProfileCase = z.output<typeof newProfileCaseSchema>;
export type ProfileCaseChanges = z.output<typeof profileCaseChangesSchema>;
