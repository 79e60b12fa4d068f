import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  idSchema,
  nameSchema,
  phoneInputSchema,
  searchQuerySchema,
} from '../../shared/schemas.js';

export const customerSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    phone: z.string(),
    version: versionSchema,
  })
  .meta({ id: 'Customer' });

export const newCustomerSchema = z.object({
  name: nameSchema,
  phone: phoneInputSchema,
});

export const customerChangesSchema = createChangesSchema(newCustomerSchema);

export const customerQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema.optional(),
});

export type Customer = z.output<typeof customerSchema>;
export type NewCustomer = z.output<typeof newCustomerSchema>;
export type CustomerChanges = z.output<typeof customerChangesSchema>;
export type CustomerQuery = z.output<typeof customerQuerySchema>;
