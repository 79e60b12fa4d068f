import { z } from 'zod';
import { normalizeDigits } from '../../shared/digits.js';
import {
  countrySchema,
  createRequiredTextSchema,
  localeSchema,
} from '../../shared/schemas.js';
import { accountSchema } from '../users/users.schemas.js';

export const channelSchema = z
  .enum(['phone', 'whatsapp', 'email'])
  .meta({ id: 'Channel' });

export const destinationSchema = createRequiredTextSchema(254);

const codeSchema = z
  .string()
  .max(20)
  .overwrite(code => normalizeDigits(code).replace(/\s/g, ''))
  .regex(/^\d{6}$/);

const deviceRegionShape = {
  country: countrySchema.optional().meta({
    description: 'The country in which a national phone number is read.',
  }),
  locale: localeSchema.optional(),
};

export const codeRequestSchema = z.object({
  channel: channelSchema,
  destination: destinationSchema,
  ...deviceRegionShape,
});

export const signInRequestSchema = z.object({
  destination: destinationSchema,
  code: codeSchema,
  ...deviceRegionShape,
});

export const signInResultSchema = z.object({
  token: z.string(),
  user: accountSchema,
  isDeletionCancelled: z
    .boolean()
    .meta({ description: "This sign-in cancelled the account's deletion." }),
});

export const destinationChangeSchema = signInRequestSchema.omit({
  locale: true,
});

export type Channel = z.output<typeof channelSchema>;
export type CodeRequest = z.output<typeof codeRequestSchema>;
export type SignInRequest = z.output<typeof signInRequestSchema>;
export type SignInResult = z.output<typeof signInResultSchema>;
