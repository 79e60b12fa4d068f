import type { OrganisationSettings } from '../accounts/index.js';
import {
  buildUserName,
  DENTIST_COLUMN,
  DEPENDANT_COLUMN,
  LAST_UPDATE_COLUMNS,
  PATIENT_NAME_COLUMNS,
} from '../db/exportColumns.js';
import { sql } from '../db/query.js';
import type { ExportPart, ExportTables } from '../domain.js';

function buildClinicTables(id: string): ExportTables {
  return {
    appointments: sql`
      SELECT id, ${PATIENT_NAME_COLUMNS}, ${DENTIST_COLUMN}, starts_at, duration_min, reason, prep_notes,
        status, patient_confirmed, arrived_at, created_at, checked_out_at, seated_at, is_walk_in, series_id
      FROM appointments WHERE clinic_id = ${id} ORDER BY starts_at, id`,
    visit_notes: sql`
      SELECT appointment_id, ${PATIENT_NAME_COLUMNS}, starts_at, text, ${LAST_UPDATE_COLUMNS}
      FROM appointments JOIN visit_notes ON appointment_id = id
      WHERE appointments.clinic_id = ${id} AND text <> '' ORDER BY starts_at, id`,
    follow_up_contacts: sql`
      SELECT appointment_id, ${PATIENT_NAME_COLUMNS}, kind, contacted_at
      FROM appointments JOIN follow_up_contacts ON appointment_id = id
      WHERE appointments.clinic_id = ${id} ORDER BY contacted_at, id`,
    planned_work_contacts: sql`
      SELECT plan_item_id, ${PATIENT_NAME_COLUMNS}, contacted_at
      FROM plan_items JOIN planned_work_contacts ON plan_item_id = id
      WHERE planned_work_contacts.clinic_id = ${id} ORDER BY contacted_at, id`,
    booking_requests: sql`
      SELECT requests.id, display_name AS requester, phone AS requester_phone, ${DEPENDANT_COLUMN},
        reason, preferred_date, preferred_start, status, appointment_id, requests.created_at,
        ${DENTIST_COLUMN}, group_id, moved_appointment_id, is_new_patient
      FROM active_booking_requests requests JOIN users ON users.id = user_id
      WHERE clinic_id = ${id} ORDER BY requests.created_at, requests.id`,
    days_off: sql`
      SELECT id, ${DENTIST_COLUMN}, start_date, end_date, note
      FROM active_days_off WHERE clinic_id = ${id} ORDER BY start_date, id`,
  };
}

export function buildOrganisationExport({
  id,
  type,
}: OrganisationSettings): ExportPart {
  return {
    tables: {
      weekly_hours: sql`
      SELECT ${buildUserName(sql`dentist_user_id`)} AS dentist, weekday AS iso_weekday, start, "end"
      FROM active_weekly_hours, json_to_recordset(shifts) AS shift (weekday integer, start time, "end" time)
      WHERE organisation_id = ${id} ORDER BY dentist NULLS FIRST, weekday, start`,
      ...(type === 'clinic' && buildClinicTables(id)),
    },
  };
}

/** Exports the data that a patient can read in the app, which excludes visit notes. */
export function buildUserExport(userId: string): ExportPart {
  return {
    tables: {
      appointments: sql`
      SELECT appointments.id, name AS clinic, ${DEPENDANT_COLUMN}, ${buildUserName(sql`dentist_user_id`)} AS dentist,
        starts_at AT TIME ZONE time_zone AS starts_at, time_zone, duration_min, reason, prep_notes,
        status, patient_confirmed
      FROM appointment_viewers
      JOIN appointments ON appointments.id = appointment_id
      JOIN organisations ON organisations.id = clinic_id
      WHERE user_id = ${userId} ORDER BY appointments.starts_at, appointments.id`,
      booking_requests: sql`
      SELECT requests.id, name AS clinic, ${DEPENDANT_COLUMN}, reason, preferred_date,
        preferred_start AT TIME ZONE time_zone AS preferred_start, time_zone, status, appointment_id,
        ${DENTIST_COLUMN}, group_id, moved_appointment_id
      FROM active_booking_requests requests JOIN organisations ON organisations.id = clinic_id
      WHERE user_id = ${userId} ORDER BY requests.created_at, requests.id`,
    },
  };
}
