import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema, searchQuerySchema } from '../../shared/schemas.js';

export const caseSenderSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    isCustomer: z
      .boolean()
      .meta({ description: 'False for a clinic that has joined.' }),
  })
  .meta({ id: 'CaseSender' });

export const caseSenderQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema.optional(),
});

export type CaseSender = z.output<typeof caseSenderSchema>;
export type CaseSenderQuery = z.output<typeof caseSenderQuerySchema>;
