import { z } from 'zod';
import { amountSchema, idSchema, instantSchema } from '../../shared/schemas.js';
import { newPriceListItemSchema } from '../priceList/priceList.schemas.js';
import { toothSchema } from './teeth.js';

const planItemStatusSchema = z
  .enum(['planned', 'done', 'cancelled'])
  .meta({ id: 'PlanItemStatus' });

export const planItemSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    tooth: toothSchema.nullable(),
    procedure: z.string(),
    price: amountSchema,
    status: planItemStatusSchema,
    doneAt: instantSchema.nullable(),
    invoiceId: idSchema
      .nullable()
      .meta({ description: "The item's invoice, unless it is void." }),
  })
  .meta({ id: 'PlanItem' });

export const newPlanItemSchema = newPriceListItemSchema.extend({
  tooth: toothSchema.nullish(),
  status: planItemStatusSchema.optional(),
});

export const planItemChangesSchema = newPlanItemSchema.partial();

export const planItemParamsSchema = z.object({
  id: idSchema,
  itemId: idSchema,
});

export type PlanItem = z.output<typeof planItemSchema>;
export type PlanItemValues = Omit<PlanItem, 'id' | 'patientId' | 'invoiceId'>;
export type NewPlanItem = z.output<typeof newPlanItemSchema>;
export type PlanItemChanges = z.output<typeof planItemChangesSchema>;
