import { z } from 'zod';
import { seenVersionSchema, versionSchema } from '../../http/versions.js';
import {
  createTextSchema,
  dateSchema,
  idSchema,
} from '../../shared/schemas.js';

const MAX_WEEKLY_SHIFT_COUNT = 28;

const timeSchema = z
  .string()
  .max(5)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

export const shiftSchema = z
  .object({
    weekday: z
      .int()
      .min(1)
      .max(7)
      .meta({ description: '1 is Monday and 7 is Sunday.' }),
    start: timeSchema,
    end: timeSchema.meta({
      description: 'On the next day, unless it is after start.',
    }),
  })
  .meta({ id: 'Shift' });

export const weeklyHoursInputSchema = z.object({
  shifts: z.array(shiftSchema).max(MAX_WEEKLY_SHIFT_COUNT),
  version: seenVersionSchema,
});

export const daysOffInputSchema = z.object({
  dentistUserId: idSchema
    .nullable()
    .meta({ description: 'Null closes the whole clinic.' }),
  startDate: dateSchema,
  endDate: dateSchema.meta({ description: 'Inclusive.' }),
  note: createTextSchema(120),
});

export const daysOffChangesSchema = daysOffInputSchema.extend({
  version: seenVersionSchema,
});

export const daysOffSchema = daysOffInputSchema
  .extend({
    id: idSchema,
    dentistName: z.string().nullable(),
    appointmentCount: z.int().meta({
      description: 'Future appointments that are still booked on these days.',
    }),
    version: versionSchema,
  })
  .meta({ id: 'DaysOff' });

const shiftsVersionSchema = versionSchema.meta({
  description: 'The version of `shifts`; 0 until they are saved.',
});

const dentistHoursSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    shifts: z
      .array(shiftSchema)
      .nullable()
      .meta({ description: "Null when the dentist works the clinic's hours." }),
    version: shiftsVersionSchema,
  })
  .meta({ id: 'DentistHours' });

export const workingHoursSchema = z
  .object({
    shifts: z.array(shiftSchema),
    dentists: z.array(dentistHoursSchema),
    daysOff: z
      .array(daysOffSchema)
      .meta({ description: 'Those that have not ended.' }),
    version: shiftsVersionSchema,
  })
  .meta({ id: 'WorkingHours' });

export const workingPeriodSchema = z
  .object({ start: z.string(), end: z.string() })
  .meta({
    id: 'WorkingPeriod',
    description:
      "A shift on a date, as YYYY-MM-DDTHH:mm in the clinic's time zone.",
  });

export type Shift = z.output<typeof shiftSchema>;
export type DaysOffInput = z.output<typeof daysOffInputSchema>;
export type DaysOffChanges = z.output<typeof daysOffChangesSchema>;
export type WeeklyHoursInput = z.output<typeof weeklyHoursInputSchema>;
export type DaysOff = z.output<typeof daysOffSchema>;
export type DentistHours = z.output<typeof dentistHoursSchema>;
export type WorkingHours = z.output<typeof workingHoursSchema>;
export type WorkingPeriod = z.output<typeof workingPeriodSchema>;
