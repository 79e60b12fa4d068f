import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../shared/schemas.js';
import {
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
  slotSchema,
} from './slot.schemas.js';

const durationParamSchema = z.coerce
  .number()
  .int()
  .min(MIN_DURATION_MIN)
  .max(MAX_DURATION_MIN);

const movedAppointmentIdSchema = idSchema.optional().meta({
  description: 'The appointment being moved, whose own time counts as free.',
});

export const availableSlotsQuerySchema = z.object({
  date: dateSchema,
  durationMin: durationParamSchema.default(30),
  dentistUserId: idSchema.optional(),
});

export const clinicSlotsQuerySchema = availableSlotsQuerySchema.extend({
  appointmentId: movedAppointmentIdSchema,
});

export const bookingQuerySchema = z.object({
  patientId: idSchema,
  dentistUserId: idSchema,
  start: instantSchema,
  durationMin: durationParamSchema,
  appointmentId: movedAppointmentIdSchema,
});

export const bookingWarningSchema = z
  .object({
    code: z
      .enum(['in_past', 'closed_time', 'patient_overlap', 'no_free_chair'])
      .meta({
        id: 'BookingWarningCode',
        description: '`closed_time` also covers a day off.',
      }),
  })
  .meta({ id: 'BookingWarning' });

export const availableSlotSchema = slotSchema
  .extend({ dentistName: z.string() })
  .meta({ id: 'AvailableSlot' });

export type AvailableSlotsQuery = z.output<typeof clinicSlotsQuerySchema>;
export type BookingQuery = z.output<typeof bookingQuerySchema>;
export type BookingWarning = z.output<typeof bookingWarningSchema>;
export type AvailableSlot = z.output<typeof availableSlotSchema>;
