import { z } from 'zod';
import {
  createActionsSchema,
  type WithoutActions,
} from '../../http/allowedActions.js';
import {
  familyMemberSchema,
  patientClinicSchema,
} from '../../records/index.js';
import {
  appointmentDetailSchema,
  type Appointment,
} from '../appointments/appointments.schemas.js';

/** Has no field of the patient record, because a grant shows an appointment without a link to its record. */
export const myAppointmentSchema = appointmentDetailSchema
  .pick({
    id: true,
    clinicId: true,
    dentistUserId: true,
    dentistName: true,
    start: true,
    durationMin: true,
    reason: true,
    prepNotes: true,
    status: true,
    patientConfirmed: true,
    version: true,
  })
  .extend({
    ...familyMemberSchema.shape,
    clinic: patientClinicSchema,
    isMoveRequested: z.boolean().meta({
      description: "Whether the user's request to move it is pending.",
    }),
    allowedActions: createActionsSchema('MyAppointmentAction', [
      'confirm',
      'cancel',
      'requestMove',
    ]),
  })
  .meta({ id: 'MyAppointment' });

export type MyAppointment = WithoutActions<typeof myAppointmentSchema> &
  Pick<Appointment, 'arrivedAt'>;
