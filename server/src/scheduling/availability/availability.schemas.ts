import { z } from 'zod';
import { dateSchema, idSchema } from '../../shared/schemas.js';
import {
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
  slotSchema,
} from './slot.schemas.js';

export const availableSlotsQuerySchema = z.object({
  date: dateSchema,
  durationMin: z.coerce
    .number()
    .int()
    .min(MIN_DURATION_MIN)
    .max(MAX_DURATION_MIN)
    .default(30),
  dentistUserId: idSchema.optional(),
});

export const availableSlotSchema = slotSchema
  .extend({ dentistName: z.string() })
  .meta({ id: 'AvailableSlot' });

export type AvailableSlotsQuery = z.output<typeof availableSlotsQuerySchema>;
export type AvailableSlot = z.output<typeof availableSlotSchema>;
