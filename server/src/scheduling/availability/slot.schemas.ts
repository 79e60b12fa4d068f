import { z } from 'zod';
import { idSchema, instantSchema } from '../../shared/schemas.js';

export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 480;

export const slotSchema = z.object({
  dentistUserId: idSchema,
  start: instantSchema,
  durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN),
});

export type Slot = z.output<typeof slotSchema>;
