import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { dateSchema, idSchema, instantSchema } from '../../shared/schemas.js';
import { appointmentSchema } from '../appointments/appointments.schemas.js';
import { workingPeriodSchema } from '../workingHours/workingHours.schemas.js';

export const scheduleQuerySchema = z.object({
  date: dateSchema,
  dentistUserId: idSchema.optional(),
});

const intervalSchema = z
  .object({ start: instantSchema, end: instantSchema })
  .meta({ id: 'Interval' });

const scheduleDentistSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    busyElsewhere: z
      .array(intervalSchema)
      .meta({ description: 'Time booked at other clinics.' }),
    workingPeriods: z.array(workingPeriodSchema),
  })
  .meta({ id: 'ScheduleDentist' });

export const dayScheduleSchema = createPageSchema(appointmentSchema)
  .extend({
    dentists: z.array(scheduleDentistSchema),
    unassignedCount: z.int().meta({
      description: 'Future appointments, on any day, that have no dentist.',
    }),
  })
  .meta({ id: 'DaySchedule' });

export const hasHealthAlertSchema = z.boolean().meta({
  description:
    'Whether the patient has an allergy, a condition or a medication.',
});

export const bookingSchema = appointmentSchema
  .extend({
    clinicName: z.string(),
    timeZone: z.string(),
    hasHealthAlert: hasHealthAlertSchema,
  })
  .meta({ id: 'Booking' });

export type ScheduleQuery = z.output<typeof scheduleQuerySchema>;
export type ScheduleDentist = z.output<typeof scheduleDentistSchema>;
export type DaySchedule = z.output<typeof dayScheduleSchema>;
export type Booking = z.output<typeof bookingSchema>;
