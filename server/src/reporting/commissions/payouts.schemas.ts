import { z } from 'zod';
import { memberParamsSchema } from '../../accounts/index.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  amountSchema,
  dateSchema,
  idSchema,
  positiveAmountInputSchema,
} from '../../shared/schemas.js';

export const payoutSchema = z
  .object({
    id: idSchema,
    amount: amountSchema,
    date: dateSchema,
    version: versionSchema,
  })
  .meta({ id: 'Payout' });

export const newPayoutSchema = z.object({
  amount: positiveAmountInputSchema,
  date: dateSchema,
});

export const payoutChangesSchema = createChangesSchema(newPayoutSchema);

export const payoutParamsSchema = memberParamsSchema.extend({ id: idSchema });

export type Payout = z.output<typeof payoutSchema>;
export type NewPayout = z.output<typeof newPayoutSchema>;
export type PayoutChanges = z.output<typeof payoutChangesSchema>;
export type PayoutParams = z.output<typeof payoutParamsSchema>;
