import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { addTime, type TimeRange } from '../../shared/time.js';
import type {
  AppointmentDetail,
  NewAppointment,
} from './appointments.schemas.js';

/** The fields of `Appointment`, from `appointments` joined with APPOINTMENT_JOINS. */
export const APPOINTMENT_COLUMNS = sql`
  appointments.id, appointments.clinic_id, appointments.patient_id, patients.name AS patient_name,
  appointments.dentist_user_id, dentists.display_name AS dentist_name,
  appointments.starts_at AS start, appointments.duration_min, appointments.reason,
  appointments.status, appointments.patient_confirmed, appointments.arrived_at, appointments.seated_at,
  appointments.is_walk_in`;

export const APPOINTMENT_JOINS = sql`
  JOIN patients ON patients.id = appointments.patient_id
  LEFT JOIN users dentists ON dentists.id = appointments.dentist_user_id`;

const DETAIL_COLUMNS = sql`
  ${APPOINTMENT_COLUMNS}, appointments.prep_notes, appointments.version, appointments.checked_out_at,
  patients.phone AS patient_phone,
  (SELECT id FROM invoices WHERE appointment_id = appointments.id AND voided_at IS NULL) AS invoice_id,
  appointments.was_attended OR (SELECT count(*) > 0 FROM visit_notes WHERE appointment_id = appointments.id)
    AS has_clinical_history,
  (
    SELECT count(*)::integer FROM appointments later
    WHERE later.series_id = appointments.series_id AND later.starts_at > appointments.starts_at AND later.status = 'confirmed'
      AND later.id <> appointments.id
  ) AS later_series_count`;

export interface AppointmentValues extends Omit<
  NewAppointment,
  'dentistUserId'
> {
  dentistUserId: string | null;
  seriesId?: string;
  /** Also sets `arrivedAt` to `start`. */
  isWalkIn?: boolean;
}

export function findAppointment(
  db: Database,
  clinicId: string,
  id: string,
): Promise<AppointmentDetail | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${DETAIL_COLUMNS} FROM appointments ${APPOINTMENT_JOINS}
      WHERE appointments.clinic_id = ${clinicId} AND appointments.id = ${id}`,
  );
}

export function listAppointmentDetails(
  db: Database,
  clinicId: string,
  ids: string[],
): Promise<AppointmentDetail[]> {
  return queryRows(
    db,
    sql`
      SELECT ${DETAIL_COLUMNS} FROM appointments ${APPOINTMENT_JOINS}
      WHERE appointments.clinic_id = ${clinicId} AND appointments.id = ANY(${ids})`,
  );
}

export async function lockAppointment(
  db: Database,
  clinicId: string,
  id: string,
): Promise<AppointmentDetail | undefined> {
  // Patients are locked before appointments. A notification's foreign key would lock the patient afterwards.
  await executeStatement(
    db,
    sql`
      SELECT FROM patients
      WHERE id = (SELECT patient_id FROM appointments WHERE clinic_id = ${clinicId} AND id = ${id})
      FOR KEY SHARE`,
  );
  // Read in a separate statement, so that the joined rows are current after a wait for the lock.
  await executeStatement(
    db,
    sql`SELECT 1 FROM appointments WHERE clinic_id = ${clinicId} AND id = ${id} FOR NO KEY UPDATE`,
  );
  return findAppointment(db, clinicId, id);
}

export interface InsertedAppointment {
  appointment: AppointmentDetail;
  /** Saves a booking the query for its viewers when the patient has none. */
  isPatientLinked: boolean;
}

/** Returns undefined when `patientId` is not a patient of `clinicId`, or when `condition` is false. */
export async function insertAppointment(
  db: Database,
  clinicId: string,
  input: AppointmentValues,
  condition: Sql = sql`true`,
): Promise<InsertedAppointment | undefined> {
  const {
    patientId,
    dentistUserId,
    start,
    durationMin,
    reason = '',
    prepNotes = '',
    seriesId = null,
    isWalkIn = false,
  } = input;
  const row = await queryOptionalRow<
    AppointmentDetail & { isPatientLinked: boolean }
  >(
    db,
    sql`
      WITH inserted AS (
        INSERT INTO appointments (
          clinic_id, patient_id, dentist_user_id, starts_at, duration_min, ends_at, reason, prep_notes,
          series_id, is_walk_in, arrived_at
        )
        SELECT clinic_id, id, ${dentistUserId}, ${start}, ${durationMin},
          ${addTime(start, { minutes: durationMin })}, ${reason}, ${prepNotes},
          ${seriesId}, ${isWalkIn}, ${isWalkIn ? start : null}
        FROM patients WHERE clinic_id = ${clinicId} AND id = ${patientId} AND ${condition}
        RETURNING *
      )
      SELECT ${DETAIL_COLUMNS},
        EXISTS (SELECT FROM active_patient_links WHERE patient_id = appointments.patient_id) AS is_patient_linked
      FROM inserted appointments ${APPOINTMENT_JOINS}`,
  );
  if (!row) {
    return undefined;
  }
  const { isPatientLinked, ...appointment } = row;
  return { appointment, isPatientLinked };
}

export function updateAppointment(
  db: Database,
  appointment: AppointmentDetail,
): Promise<AppointmentDetail> {
  const { start, durationMin } = appointment;
  return queryRow(
    db,
    sql`
      WITH updated AS (
        UPDATE appointments SET
          dentist_user_id = ${appointment.dentistUserId},
          starts_at = ${start},
          duration_min = ${durationMin},
          ends_at = ${addTime(start, { minutes: durationMin })},
          reason = ${appointment.reason},
          prep_notes = ${appointment.prepNotes},
          status = ${appointment.status},
          patient_confirmed = ${appointment.patientConfirmed},
          arrived_at = ${appointment.arrivedAt},
          seated_at = ${appointment.seatedAt},
          is_walk_in = ${appointment.isWalkIn},
          checked_out_at = ${appointment.checkedOutAt},
          precedes_waiting_room = precedes_waiting_room AND starts_at = ${start},
          was_attended = was_attended OR 'attended' IN (status, ${appointment.status})
        WHERE id = ${appointment.id}
        RETURNING *
      )
      SELECT ${DETAIL_COLUMNS} FROM updated appointments ${APPOINTMENT_JOINS}`,
  );
}

export async function deleteAppointment(
  db: Database,
  id: string,
): Promise<void> {
  await executeStatement(db, sql`DELETE FROM appointments WHERE id = ${id}`);
}

export async function clearFutureDentist(
  db: Database,
  clinicId: string,
  dentistUserId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE appointments SET dentist_user_id = NULL
      WHERE clinic_id = ${clinicId} AND dentist_user_id = ${dentistUserId} AND status <> 'attended'
        AND (starts_at > ${now} OR (is_walk_in AND status = 'confirmed' AND seated_at IS NULL))`,
  );
}

/** Marks the confirmed appointments that start within `range` as reminded, and returns the ids of those that were not. */
export function claimReminders(
  db: Database,
  range: TimeRange,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      UPDATE appointments SET reminded_start = starts_at
      WHERE id IN (
        SELECT id FROM appointments
        WHERE status = 'confirmed' AND starts_at >= ${range.start} AND starts_at < ${range.end}
          AND reminded_start IS DISTINCT FROM starts_at AND NOT is_walk_in
        FOR NO KEY UPDATE SKIP LOCKED
      )
      RETURNING id`,
  );
}
