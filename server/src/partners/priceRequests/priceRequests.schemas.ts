import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { seenVersionSchema, versionSchema } from '../../http/versions.js';
import {
  amountInputSchema,
  amountSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';
import { partnerTypeSchema } from '../partners/partners.schemas.js';

const MAX_PARTNER_COUNT = 10;

const statusSchema = z
  .enum(['open', 'quoted', 'closed'])
  .meta({ id: 'PriceRequestStatus' });

const outcomeSchema = z
  .enum(['accepted', 'declined'])
  .meta({ id: 'PriceRequestOutcome' });

const descriptionSchema = createRequiredTextSchema(2000);

export const priceRequestSchema = z
  .object({
    id: idSchema,
    comparisonId: idSchema,
    fromClinicId: idSchema,
    clinicName: z.string(),
    clinicCity: z.string(),
    clinicPhone: z.string().nullable(),
    toOrgId: idSchema,
    partnerName: z.string(),
    partnerType: partnerTypeSchema,
    description: z.string(),
    status: statusSchema,
    outcome: outcomeSchema.nullable(),
    orderId: idSchema
      .nullable()
      .meta({ description: "The order that a store's accepted quote became." }),
    quotePrice: amountSchema.nullable(),
    leadDays: z.int().nullable(),
    note: z.string(),
    currency: z.string(),
    fractionDigits: z.int(),
    createdAt: instantSchema,
    version: versionSchema,
    allowedActions: createActionsSchema('PriceRequestAction', [
      'quote',
      'accept',
      'decline',
      'withdraw',
      'sendCase',
    ]),
  })
  .meta({ id: 'PriceRequest' });

export const priceComparisonSchema = z
  .object({
    id: idSchema,
    description: z.string(),
    createdAt: instantSchema,
    requests: z.array(priceRequestSchema),
    version: versionSchema,
    allowedActions: createActionsSchema('PriceComparisonAction', [
      'edit',
      'delete',
    ]),
  })
  .meta({ id: 'PriceComparison' });

export const newPriceRequestSchema = z.object({
  toOrgId: idSchema,
  description: descriptionSchema,
});

export const newPriceComparisonSchema = z.object({
  toOrgIds: z.array(idSchema).min(1).max(MAX_PARTNER_COUNT),
  description: descriptionSchema,
});

export const priceComparisonChangesSchema = z.object({
  description: descriptionSchema,
  version: seenVersionSchema,
});

export const quoteInputSchema = z.object({
  quotePrice: amountInputSchema,
  leadDays: z.int().min(0).max(365),
  note: createTextSchema(1000).optional(),
  version: seenVersionSchema,
});

export const acceptanceSchema = quoteInputSchema.partial().meta({
  description:
    'The quote as the clinic saw it. A quote revised since then gets a 409.',
});

export const priceRequestQuerySchema = pageQuerySchema.extend({
  status: statusSchema.optional(),
});

export type PriceRequestStatus = z.output<typeof statusSchema>;
export type PriceRequestOutcome = z.output<typeof outcomeSchema>;
export type PriceRequest = WithoutActions<typeof priceRequestSchema>;
export type PriceComparison = Omit<
  WithoutActions<typeof priceComparisonSchema>,
  'requests'
> & { requests: PriceRequest[] };
export type PriceComparisonChanges = z.output<
  typeof priceComparisonChangesSchema
>;
export type NewPriceRequest = z.output<typeof newPriceRequestSchema>;
export type NewPriceComparison = z.output<typeof newPriceComparisonSchema>;
export type QuoteInput = z.output<typeof quoteInputSchema>;
export type PriceRequestQuery = z.output<typeof priceRequestQuerySchema>;
