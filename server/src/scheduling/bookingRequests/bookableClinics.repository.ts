import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import {
  PATIENT_CLINIC_JSON,
  type PatientClinic,
} from '../../records/index.js';
import { selectFromBookableDentists } from '../workingHours/workingHours.repository.js';
import { buildPastAppointmentCondition } from './bookingRequests.repository.js';

/** Returns the clinics where the user or a dependant has a past appointment, most recently visited first. */
export function listRebookableClinics(
  db: Database,
  userId: string,
  now: Date,
): Promise<PatientClinic[]> {
  return queryColumn(
    db,
    sql`
      SELECT ${PATIENT_CLINIC_JSON} AS clinic
      FROM appointment_viewers viewers
      JOIN appointments ON appointments.id = viewers.appointment_id
      JOIN organisations clinics ON clinics.id = appointments.clinic_id
      WHERE viewers.user_id = ${userId} AND ${buildPastAppointmentCondition(now)}
      GROUP BY clinics.id
      ORDER BY max(appointments.starts_at) DESC, clinics.id`,
  );
}

export interface ClinicAccess {
  clinic: PatientClinic;
  acceptsNewPatients: boolean;
  hasPastVisit: boolean;
  hasBookedVisit: boolean;
  hasPendingRequest: boolean;
}

export function findClinicAccess(
  db: Database,
  userId: string,
  clinicId: string,
  now: Date,
): Promise<ClinicAccess | undefined> {
  const selectVisits = sql`
    SELECT FROM appointment_viewers viewers JOIN appointments ON appointments.id = viewers.appointment_id
    WHERE viewers.user_id = ${userId} AND appointments.clinic_id = clinics.id`;
  return queryOptionalRow(
    db,
    sql`
      SELECT ${PATIENT_CLINIC_JSON} AS clinic, published AND accepts_new_patients AS accepts_new_patients,
        EXISTS (${selectVisits} AND ${buildPastAppointmentCondition(now)}) AS has_past_visit,
        EXISTS (${selectVisits} AND status = 'confirmed' AND starts_at > ${now}) AS has_booked_visit,
        EXISTS (
          SELECT FROM active_booking_requests WHERE user_id = ${userId} AND clinic_id = clinics.id AND status = 'requested'
        ) AS has_pending_request
      FROM organisations clinics WHERE id = ${clinicId} AND type = 'clinic'`,
  );
}

export function listBookableDentists(
  db: Database,
  clinicId: string,
): Promise<{ userId: string; displayName: string; hasPublicPage: boolean }[]> {
  const columns = sql`
    users.id AS user_id, display_name,
    EXISTS (SELECT FROM public_dentist_profiles profiles WHERE profiles.user_id = users.id) AS has_public_page`;
  return queryRows(
    db,
    sql`${selectFromBookableDentists(clinicId, columns)} ORDER BY display_name, users.id`,
  );
}
