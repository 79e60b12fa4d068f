import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema, searchQuerySchema } from '../../shared/schemas.js';

export const partnerTypeSchema = z
  .enum(['lab', 'imaging', 'store'])
  .meta({ id: 'PartnerType' });

export const partnerSchema = z
  .object({
    id: idSchema,
    type: partnerTypeSchema,
    name: z.string(),
    city: z.string(),
    phone: z.string().nullable(),
    currency: z.string(),
    fractionDigits: z.int(),
  })
  .meta({ id: 'Partner' });

export const listedPartnerSchema = partnerSchema
  .extend({ isRecent: z.boolean() })
  .meta({ id: 'ListedPartner' });

export const partnerQuerySchema = pageQuerySchema.extend({
  type: partnerTypeSchema.optional(),
  query: searchQuerySchema.optional(),
});

export type PartnerType = z.output<typeof partnerTypeSchema>;
export type Partner = z.output<typeof partnerSchema>;
export type ListedPartner = z.output<typeof listedPartnerSchema>;
export type PartnerQuery = z.output<typeof partnerQuerySchema>;
