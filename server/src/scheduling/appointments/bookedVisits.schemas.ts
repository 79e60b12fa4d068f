import { z } from 'zod';
import { idSchema, instantSchema } from '../../shared/schemas.js';

/** A confirmed appointment that has not ended. */
export const bookedVisitSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    start: instantSchema,
    durationMin: z.int(),
  })
  .meta({ id: 'BookedVisit' });

export type BookedVisit = z.output<typeof bookedVisitSchema>;
