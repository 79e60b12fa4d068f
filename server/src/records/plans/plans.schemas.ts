import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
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
    version: versionSchema,
    allowedActions: createActionsSchema('PlanItemAction', [
      'edit',
      'reprice',
      'cancel',
      'delete',
      'invoice',
    ]),
  })
  .meta({ id: 'PlanItem' });

export const newPlanItemSchema = newPriceListItemSchema.extend({
  tooth: toothSchema.nullish(),
  status: planItemStatusSchema.optional(),
});

export const planItemChangesSchema = createChangesSchema(newPlanItemSchema);

export const planItemParamsSchema = z.object({
  id: idSchema,
  itemId: idSchema,
});

export type PlanItem = WithoutActions<typeof planItemSchema>;
export type PlanItemValues = Omit<
  PlanItem,
  'id' | 'patientId' | 'invoiceId' | 'version'
>;
export type NewPlanItem = z.output<typeof newPlanItemSchema>;
export type PlanItemChanges = z.output<typeof planItemChangesSchema>;
