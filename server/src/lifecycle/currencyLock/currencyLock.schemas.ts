import { z } from 'zod';
import { organisationProfileSchema } from '../../accounts/index.js';

export const profileResponseSchema = organisationProfileSchema
  .extend({ isCurrencyFixed: z.boolean() })
  .meta({ id: 'OrganisationProfile' });

export type ProfileResponse = z.output<typeof profileResponseSchema>;
