import { sql, type Sql } from '../../db/query.js';
import type { ExportContent, ExportTables } from './exports.schemas.js';
import {
  buildOrganisationName,
  buildUserName,
  DEPENDANT_COLUMN,
  PATIENT_COLUMNS,
} from '../../db/exportColumns.js';

// A user has no time zone. A row with a time_zone column gives its times in that zone instead.
const TIME_ZONE = 'UTC';

const CLINIC_COLUMN = sql`${buildOrganisationName(sql`clinic_id`)} AS clinic`;

function buildLinkedCondition(userId: string): Sql {
  return sql`patient_id IN (SELECT patient_id FROM patient_links WHERE user_id = ${userId})`;
}

function buildAccountTables(userId: string): ExportTables {
  return {
    account: sql`
      SELECT id, display_name AS name, phone, email, locale, country, lock_enabled, created_at
      FROM users WHERE id = ${userId}`,
    memberships: sql`
      SELECT ${buildOrganisationName(sql`organisation_id`)} AS organisation, role, created_at AS joined_at
      FROM memberships WHERE user_id = ${userId} ORDER BY joined_at`,
    devices: sql`
      SELECT name, platform, sessions.created_at AS signed_in_at, last_opened_at
      FROM sessions LEFT JOIN devices ON session_id = sessions.id
      WHERE user_id = ${userId} ORDER BY signed_in_at`,
    // A member's notifications are about the organisation's patients and partners, not about the user.
    notifications: sql`
      SELECT code, params AS details, created_at, read_at
      FROM notifications WHERE user_id = ${userId} AND organisation_id IS NULL ORDER BY created_at`,
    enrolments: sql`
      SELECT enrolments.id, title AS course, name AS academy, starts_at AT TIME ZONE time_zone AS starts_at,
        time_zone, currency, fee, status, paid
      FROM enrolments
      JOIN courses ON courses.id = course_id
      JOIN organisations ON organisations.id = courses.academy_id
      WHERE user_id = ${userId} ORDER BY sequence_number`,
    dentist_profile: sql`
      SELECT slug, bio, skills, photo_file_id, published FROM dentist_profiles WHERE user_id = ${userId}`,
    profile_cases: sql`
      SELECT id, caption, before_file_id, after_file_id, consent_confirmed_at, created_at
      FROM profile_cases WHERE user_id = ${userId} ORDER BY created_at, id`,
  };
}

function buildVisitTables(userId: string): ExportTables {
  return {
    dependants: sql`
      SELECT id, name, birth_date, relation FROM dependants WHERE user_id = ${userId} ORDER BY name, id`,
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
        preferred_start AT TIME ZONE time_zone AS preferred_start, time_zone, status, appointment_id
      FROM booking_requests requests JOIN organisations ON organisations.id = clinic_id
      WHERE user_id = ${userId} ORDER BY requests.created_at, requests.id`,
  };
}

/** Holds what a link shows in the app: no visit notes, drafts, void invoices, refund reasons or lab cases. */
function buildLinkedRecordTables(userId: string): ExportTables {
  const isLinked = buildLinkedCondition(userId);
  const isVisibleInvoice = sql`${isLinked} AND status NOT IN ('draft', 'void')`;
  return {
    patient_links: sql`
      SELECT ${PATIENT_COLUMNS}, ${CLINIC_COLUMN}, ${DEPENDANT_COLUMN}, created_at
      FROM patient_links WHERE user_id = ${userId} ORDER BY created_at, id`,
    health_files: sql`
      SELECT ${PATIENT_COLUMNS}, ${CLINIC_COLUMN}, allergies, conditions, medications, updated_at
      FROM health_files WHERE ${isLinked} ORDER BY patient, clinic`,
    health_file_attachments: sql`
      SELECT ${PATIENT_COLUMNS}, ${CLINIC_COLUMN}, file_id, attached_at
      FROM health_file_attachments WHERE ${isLinked} ORDER BY attached_at, file_id`,
    plan_items: sql`
      SELECT id, ${PATIENT_COLUMNS}, ${CLINIC_COLUMN}, tooth, procedure, price, status, done_at
      FROM plan_items WHERE ${isLinked} ORDER BY sequence_number`,
    invoices: sql`
      SELECT id, number, ${PATIENT_COLUMNS}, ${CLINIC_COLUMN}, status, currency, discount, total, paid_total, issued_at
      FROM invoices WHERE ${isVisibleInvoice} ORDER BY issued_at, id`,
    invoice_lines: sql`
      SELECT invoice_id, number AS invoice_number, description, qty, unit_price
      FROM invoices JOIN invoice_lines ON invoice_id = id
      WHERE ${isVisibleInvoice} ORDER BY issued_at, id, line_index`,
    payments: sql`
      SELECT invoice_id, number AS invoice_number, amount, method, paid_at
      FROM invoices JOIN payments ON invoice_id = invoices.id
      WHERE ${isVisibleInvoice} ORDER BY paid_at, payments.id`,
    instalments: sql`
      SELECT invoice_id, invoices.number AS invoice_number, due_date, amount, amount_due
      FROM invoices JOIN instalments ON invoice_id = invoices.id
      WHERE ${isVisibleInvoice} ORDER BY due_date, instalments.id`,
  };
}

export function buildUserContent(userId: string): ExportContent {
  return {
    tables: {
      ...buildAccountTables(userId),
      ...buildVisitTables(userId),
      ...buildLinkedRecordTables(userId),
    },
    fileIds: sql`
      SELECT photo_file_id FROM dentist_profiles WHERE user_id = ${userId}
      UNION ALL SELECT unnest(ARRAY[before_file_id, after_file_id]) FROM profile_cases WHERE user_id = ${userId}
      UNION ALL SELECT file_id FROM health_file_attachments WHERE ${buildLinkedCondition(userId)}`,
    timeZone: TIME_ZONE,
  };
}
