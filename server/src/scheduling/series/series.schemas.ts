import { z } from 'zod';
import { instantSchema } from '../../shared/schemas.js';
import {
  appointmentSchema,
  newAppointmentSchema,
} from '../appointments/appointments.schemas.js';
import {
  bookingQuerySchema,
  bookingWarningSchema,
} from '../availability/availability.schemas.js';

const MAX_VISIT_COUNT = 36;

export const newSeriesSchema = newAppointmentSchema
  .omit({ start: true })
  .extend({
    starts: z.array(instantSchema).min(1).max(MAX_VISIT_COUNT),
  });

export const appointmentSeriesSchema = z
  .object({
    items: z.array(appointmentSchema).meta({ description: 'Earliest first.' }),
  })
  .meta({ id: 'AppointmentSeries' });

export const seriesQuerySchema = bookingQuerySchema
  .omit({ appointmentId: true })
  .extend({
    unit: z.enum(['weeks', 'months']).meta({ id: 'SeriesUnit' }),
    interval: z.coerce.number().int().min(1).max(26).default(1).meta({
      description: 'The number of units from one visit to the next.',
    }),
    count: z.coerce.number().int().min(2).max(MAX_VISIT_COUNT),
  });

export const seriesVisitSchema = z
  .object({
    start: instantSchema,
    hasConflict: z.boolean().meta({
      description: 'Whether the dentist is booked then, at any clinic.',
    }),
    warnings: z.array(bookingWarningSchema),
    nearestFreeStart: instantSchema.nullable().meta({
      description:
        'For a visit with a conflict or a warning, the nearest time within 7 days that has neither.',
    }),
  })
  .meta({ id: 'SeriesVisit' });

export type NewSeries = z.output<typeof newSeriesSchema>;
export type SeriesQuery = z.output<typeof seriesQuerySchema>;
export type SeriesVisit = z.output<typeof seriesVisitSchema>;
