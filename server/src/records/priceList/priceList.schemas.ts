import { z } from 'zod';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  amountInputSchema,
  amountSchema,
  createRequiredTextSchema,
  idSchema,
} from '../../shared/schemas.js';

export const procedureMarkSchema = z
  .enum(['extraction', 'filling', 'crown', 'bridge', 'implant', 'root_filling'])
  .meta({
    id: 'ProcedureMark',
    description: 'How the tooth chart draws a procedure.',
  });

export const priceListItemSchema = z
  .object({
    id: idSchema,
    procedure: z.string(),
    price: amountSchema,
    mark: procedureMarkSchema.nullable(),
    version: versionSchema,
  })
  .meta({ id: 'PriceListItem' });

export const newPriceListItemSchema = z.object({
  procedure: createRequiredTextSchema(150),
  price: amountInputSchema,
  mark: procedureMarkSchema.nullish(),
});

export const priceListItemChangesSchema = createChangesSchema(
  newPriceListItemSchema,
);

export type PriceListItem = z.output<typeof priceListItemSchema>;
export type NewPriceListItem = z.output<typeof newPriceListItemSchema>;
export type PriceListItemChanges = z.output<typeof priceListItemChangesSchema>;
