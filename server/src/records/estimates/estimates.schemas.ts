import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import type { FieldErrorCode } from '../../http/errorCodes.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  amountInputSchema,
  amountSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';
import { surfacesSchema, toothSchema } from '../plans/teeth.js';
import { procedureMarkSchema } from '../priceList/priceList.schemas.js';

const estimateStatusSchema = z
  .enum(['open', 'outdated', 'accepted', 'superseded'])
  .meta({
    id: 'EstimateStatus',
    description:
      'An open estimate is outdated while one of its items is changed, cancelled, deleted or invoiced. An accepted one is superseded when a later one with any of its items is accepted.',
  });

const estimateLineSchema = z
  .object({
    planItemId: idSchema
      .nullable()
      .meta({ description: 'Null once the item has been deleted.' }),
    tooth: toothSchema.nullable(),
    surfaces: surfacesSchema,
    procedure: z.string(),
    mark: procedureMarkSchema.nullable(),
    phase: z.int(),
    price: amountSchema,
  })
  .meta({ id: 'EstimateLine' });

export const estimateSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    status: estimateStatusSchema,
    lines: z
      .array(estimateLineSchema)
      .meta({ description: 'Copies of the plan items, by phase.' }),
    subtotal: amountSchema,
    discount: amountSchema,
    discountPercent: amountSchema.nullable(),
    total: amountSchema,
    hasInvoicedItems: z.boolean(),
    createdAt: instantSchema,
    acceptedAt: instantSchema.nullable(),
    version: versionSchema,
    allowedActions: createActionsSchema('EstimateAction', [
      'edit',
      'accept',
      'delete',
    ]),
  })
  .meta({ id: 'Estimate' });

export const newEstimateSchema = z.object({
  planItemIds: z.array(idSchema).min(1).max(100),
  discount: amountInputSchema.optional(),
  discountPercent: amountInputSchema
    .refine(percent => Number(percent) <= 100, {
      error: 'must be at most 100',
      params: { code: 'too_big' satisfies FieldErrorCode },
    })
    .optional()
    .meta({
      description: 'In place of discount. The amount is rounded half up.',
    }),
});

export const estimateChangesSchema = createChangesSchema(newEstimateSchema);

export const estimateParamsSchema = z.object({
  id: idSchema,
  estimateId: idSchema,
});

export type Estimate = WithoutActions<typeof estimateSchema>;
export type EstimateLine = z.output<typeof estimateLineSchema>;
export type EstimateAmounts = Pick<
  Estimate,
  'subtotal' | 'discount' | 'discountPercent'
>;
export type NewEstimate = z.output<typeof newEstimateSchema>;
export type EstimateDiscount = Omit<NewEstimate, 'planItemIds'>;
export type EstimateChanges = z.output<typeof estimateChangesSchema>;
