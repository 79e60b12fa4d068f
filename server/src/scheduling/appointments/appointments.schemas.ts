import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import { createChangesSchema, versionSchema } from '../../http/versions.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../shared/schemas.js';
import { slotSchema } from '../availability/slot.schemas.js';

const appointmentStatusSchema = z
  .enum(['confirmed', 'attended', 'no_show', 'cancelled'])
  .meta({ id: 'AppointmentStatus' });

export const appointmentSchema = z
  .object({
    id: idSchema,
    clinicId: idSchema,
    patientId: idSchema,
    patientName: z.string(),
    dentistUserId: idSchema.nullable(),
    dentistName: z.string().nullable(),
    start: instantSchema,
    durationMin: z.int(),
    reason: z.string(),
    status: appointmentStatusSchema,
    patientConfirmed: z.boolean(),
    arrivedAt: instantSchema.nullable(),
    seatedAt: instantSchema.nullable(),
    isWalkIn: z.boolean().meta({
      description: 'A walk-in starts at its arrival and reserves no time.',
    }),
  })
  .meta({ id: 'Appointment' });

export const appointmentDetailSchema = appointmentSchema
  .extend({
    prepNotes: z.string(),
    patientPhone: z.string().nullable(),
    checkedOutAt: instantSchema.nullable(),
    invoiceId: idSchema
      .nullable()
      .meta({ description: "The appointment's invoice, unless it is void." }),
    hasClinicalHistory: z.boolean().meta({
      description: 'Whether the visit was ever marked attended or had a note.',
    }),
    laterSeriesCount: z.int().meta({
      description: 'The booked visits that follow this one in its series.',
    }),
    version: versionSchema,
    allowedActions: createActionsSchema('AppointmentAction', [
      'edit',
      'rebook',
      'setPatientConfirmed',
      'markArrived',
      'seat',
      'markAttended',
      'markNoShow',
      'restore',
      'cancel',
      'cancelSeries',
      'checkOut',
      'delete',
    ]),
  })
  .meta({ id: 'AppointmentDetail' });

export const newAppointmentSchema = slotSchema.extend({
  patientId: idSchema,
  reason: createTextSchema(200).optional(),
  prepNotes: createTextSchema(2000).optional(),
});

export const newWalkInSchema = newAppointmentSchema
  .pick({ patientId: true, reason: true })
  .extend({
    dentistUserId: idSchema
      .nullish()
      .meta({ description: 'Without it, the patient waits for any dentist.' }),
  });

export const appointmentChangesSchema = createChangesSchema(
  newAppointmentSchema.omit({ patientId: true }).extend({
    dentistUserId: idSchema
      .nullable()
      .meta({ description: 'Null makes a walk-in wait for any dentist.' }),
    status: appointmentStatusSchema,
    patientConfirmed: z
      .boolean()
      .meta({ description: 'Records a confirmation given outside the app.' }),
    arrived: z.boolean().meta({ description: 'Sets or clears arrivedAt.' }),
    seated: z.boolean().meta({
      description: 'Sets or clears seatedAt. Setting it implies arrived.',
    }),
  }),
);

export type AppointmentStatus = z.output<typeof appointmentStatusSchema>;
export type Appointment = z.output<typeof appointmentSchema>;
export type AppointmentDetail = WithoutActions<typeof appointmentDetailSchema>;

export type NewAppointment = z.output<typeof newAppointmentSchema>;
export type NewWalkIn = z.output<typeof newWalkInSchema>;
export type AppointmentChanges = z.output<typeof appointmentChangesSchema>;
