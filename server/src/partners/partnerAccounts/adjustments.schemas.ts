import { z } from 'zod';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  amountSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  monthSchema,
  positiveAmountInputSchema,
} from '../../shared/schemas.js';

const adjustmentTypeSchema = z
  .enum(['charge', 'credit'])
  .meta({ id: 'AdjustmentType' });

export const adjustmentSchema = z
  .object({
    id: idSchema,
    type: adjustmentTypeSchema,
    amount: amountSchema,
    date: dateSchema,
    reason: z.string(),
    version: versionSchema,
  })
  .meta({ id: 'AccountAdjustment' });

export const newAdjustmentSchema = z.object({
  type: adjustmentTypeSchema,
  amount: positiveAmountInputSchema,
  date: dateSchema,
  reason: createRequiredTextSchema(200),
});

export const adjustmentChangesSchema = createChangesSchema(newAdjustmentSchema);

export const adjustmentQuerySchema = z.object({
  month: monthSchema.optional(),
});

export type Adjustment = z.output<typeof adjustmentSchema>;
export type NewAdjustment = z.output<typeof newAdjustmentSchema>;
export type AdjustmentChanges = z.output<typeof adjustmentChangesSchema>;
