import type { z } from 'zod';
import { appointmentDetailSchema } from '../appointments/appointments.schemas.js';
import { familyMemberSchema } from '../../records/dependants/dependants.schemas.js';
import { patientClinicSchema } from '../../records/patientLinks/patientLinks.schemas.js';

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
