import type { z } from 'zod';
import {
  familyMemberSchema,
  patientClinicSchema,
} from '../../records/index.js';
import { appointmentDetailSchema } from '../appointments/appointments.schemas.js';

/** Has no field of the patient record, because a grant shows an appointment without a link to its record. */
export const myAppointmentSchema = appointmentDetailSchema
  .pick({
    id: true,
    clinicId: true,
    dentistName: true,
    start: true,
    durationMin: true,
    reason: true,
    prepNotes: true,
    status: true,
    patientConfirmed: true,
  })
  .extend({ ...familyMemberSchema.shape, clinic: patientClinicSchema })
  .meta({ id: 'MyAppointment' });

export type MyAppointment = z.output<typeof myAppointmentSchema>;
