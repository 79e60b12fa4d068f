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
    version: versionSchema,
    allowedActions: createActionsSchema('AppointmentAction', [
      'edit',
      'setPatientConfirmed',
      'markArrived',
      'markAttended',
      'markNoShow',
      'restore',
      'cancel',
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

export const appointmentChangesSchema = createChangesSchema(
  newAppointmentSchema.omit({ patientId: true }).extend({
    status: appointmentStatusSchema,
    patientConfirmed: z
      .boolean()
      .meta({ description: 'Records a confirmation given outside the app.' }),
    arrived: z.boolean().meta({ description: 'Sets or clears arrivedAt.' }),
  }),
);

export type AppointmentStatus = z.output<typeof appointmentStatusSchema>;
export type Appointment = z.output<typeof appointmentSchema>;
export type AppointmentDetail = WithoutActions<typeof appointmentDetailSchema>;

export type NewAppointment = z.output<typeof newAppointmentSchema>;
export type AppointmentChanges = z.output<typeof appointmentChangesSchema>;
