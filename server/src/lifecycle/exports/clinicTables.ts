import { raw } from 'sql-template-tag';
import { sql } from '../../db/query.js';
import { buildPatientBalance } from '../../billing/invoices/patientBalance.js';
import type { OrganisationSettings } from '../../accounts/organisations/organisations.schemas.js';
import { RECORD_ID_COLUMN, type ExportTables } from './exports.schemas.js';
import {
  buildUserName,
  DEPENDANT_COLUMN,
  PATIENT_COLUMNS,
} from '../../db/exportColumns.js';

const DENTIST_COLUMN = sql`${buildUserName(sql`dentist_user_id`)} AS dentist`;
const REVISION_COLUMNS = sql`updated_at, ${buildUserName(sql`updated_by_user_id`)} AS updated_by`;

export function buildRecordTables({
  id,
  fractionDigits,
}: OrganisationSettings): ExportTables {
  return {
    patients: sql`
      SELECT id AS ${raw(RECORD_ID_COLUMN)}, name, phone, birth_date, file_number, allergies,
        ${buildPatientBalance(sql`patients.id`, fractionDigits)} AS balance, archived, created_at
      FROM patients LEFT JOIN health_files ON patient_id = id
      WHERE patients.clinic_id = ${id} ORDER BY search_text, id`,
    health_files: sql`
      SELECT ${PATIENT_COLUMNS}, allergies, conditions, medications, ${REVISION_COLUMNS}
      FROM health_files WHERE clinic_id = ${id} ORDER BY patient, patient_id`,
    health_file_attachments: sql`
      SELECT ${PATIENT_COLUMNS}, file_id, attached_at
      FROM health_file_attachments WHERE clinic_id = ${id} ORDER BY attached_at, file_id`,
    plan_items: sql`
      SELECT id, ${PATIENT_COLUMNS}, tooth, procedure, price, status, created_at, done_at
      FROM plan_items WHERE clinic_id = ${id} ORDER BY sequence_number`,
    price_list: sql`
      SELECT id, procedure, price FROM price_list_items WHERE clinic_id = ${id} ORDER BY search_text`,
    patient_links: sql`
      SELECT links.id, ${PATIENT_COLUMNS}, display_name AS account, coalesce(phone, email) AS contact,
        dependant_id IS NOT NULL AS is_guardian, links.created_at
      FROM patient_links links JOIN users ON users.id = user_id
      WHERE clinic_id = ${id} ORDER BY links.created_at, links.id`,
  };
}

export function buildScheduleTables({
  id,
}: OrganisationSettings): ExportTables {
  return {
    appointments: sql`
      SELECT id, ${PATIENT_COLUMNS}, ${DENTIST_COLUMN}, starts_at, duration_min, reason, prep_notes,
        status, patient_confirmed, arrived_at, created_at
      FROM appointments WHERE clinic_id = ${id} ORDER BY starts_at, id`,
    visit_notes: sql`
      SELECT appointment_id, ${PATIENT_COLUMNS}, starts_at, text, ${REVISION_COLUMNS}
      FROM appointments JOIN visit_notes ON appointment_id = id
      WHERE appointments.clinic_id = ${id} AND text <> '' ORDER BY starts_at, id`,
    follow_up_contacts: sql`
      SELECT appointment_id, ${PATIENT_COLUMNS}, kind, contacted_at
      FROM appointments JOIN follow_up_contacts ON appointment_id = id
      WHERE appointments.clinic_id = ${id} ORDER BY contacted_at, id`,
    booking_requests: sql`
      SELECT requests.id, display_name AS requester, phone AS requester_phone, ${DEPENDANT_COLUMN},
        reason, preferred_date, preferred_start, status, appointment_id, requests.created_at
      FROM booking_requests requests JOIN users ON users.id = user_id
      WHERE clinic_id = ${id} ORDER BY requests.created_at, requests.id`,
    days_off: sql`
      SELECT id, ${DENTIST_COLUMN}, start_date, end_date, note
      FROM days_off WHERE clinic_id = ${id} ORDER BY start_date, id`,
  };
}

export function buildMoneyTables({ id }: OrganisationSettings): ExportTables {
  return {
    invoices: sql`
      SELECT id, number, ${PATIENT_COLUMNS}, appointment_id, ${DENTIST_COLUMN}, status, currency,
        subtotal, discount, total, paid_total, created_at, issued_at, voided_at
      FROM invoices WHERE clinic_id = ${id} ORDER BY number, id`,
    invoice_lines: sql`
      SELECT invoice_id, number AS invoice_number, description, qty, unit_price, plan_item_id
      FROM invoices JOIN invoice_lines ON invoice_id = id
      WHERE invoices.clinic_id = ${id} ORDER BY number, id, line_index`,
    payments: sql`
      SELECT payments.id, invoice_id, number AS invoice_number, ${PATIENT_COLUMNS}, amount, method, paid_at,
        reason AS refund_reason, still_owed, recorded_at, ${buildUserName(sql`recorded_by_user_id`)} AS recorded_by
      FROM payments JOIN invoices ON invoices.id = invoice_id
      WHERE payments.clinic_id = ${id} ORDER BY paid_at, payments.id`,
    instalments: sql`
      SELECT instalments.id, invoice_id, invoices.number AS invoice_number, ${PATIENT_COLUMNS},
        instalments.number, due_date, amount, amount_due, paid_at
      FROM invoices JOIN instalments ON invoice_id = invoices.id
      WHERE invoices.clinic_id = ${id} ORDER BY invoices.number, instalments.number`,
    expenses: sql`
      SELECT id, date, category, amount, note FROM expenses WHERE clinic_id = ${id} ORDER BY date, id`,
  };
}
