import { z } from 'zod';
import { seenVersionSchema } from '../../http/versions.js';
import {
  createRequiredTextSchema,
  idParamsSchema,
  idSchema,
  positiveAmountInputSchema,
} from '../../shared/schemas.js';

export const writeOffParamsSchema = idParamsSchema.extend({
  writeOffId: idSchema,
});

export const newWriteOffSchema = z.object({
  amount: positiveAmountInputSchema,
  reason: createRequiredTextSchema(200),
  version: seenVersionSchema,
});

export const writeOffChangesSchema = newWriteOffSchema.partial();

export type WriteOffParams = z.output<typeof writeOffParamsSchema>;
export type NewWriteOff = z.output<typeof newWriteOffSchema>;
export type WriteOffChanges = z.output<typeof writeOffChangesSchema>;
