import { z } from 'zod';
import {
  amountInputSchema,
  amountSchema,
  createRequiredTextSchema,
  idSchema,
} from '../../shared/schemas.js';

export const priceListItemSchema = z
  .object({ id: idSchema, procedure: z.string(), price: amountSchema })
  .meta({ id: 'PriceListItem' });

export const newPriceListItemSchema = z.object({
  procedure: createRequiredTextSchema(150),
  price: amountInputSchema,
});

export const priceListItemChangesSchema = newPriceListItemSchema.partial();

export type PriceListItem = z.output<typeof priceListItemSchema>;
export type NewPriceListItem = z.output<typeof newPriceListItemSchema>;
export type PriceListItemChanges = z.output<typeof priceListItemChangesSchema>;
