import { raw } from 'sql-template-tag';
import type { OrganisationSettings } from '../accounts/index.js';
import {
  buildLinkedCondition,
  buildUserName,
  CLINIC_COLUMN,
  DENTIST_COLUMN,
  DEPENDANT_COLUMN,
  LAST_UPDATE_COLUMNS,
  PATIENT_NAME_COLUMNS,
  RECORD_ID_COLUMN,
} from '../db/exportColumns.js';
import { sql } from '../db/query.js';
import type { ExportPart } from '../domain.js';
import { getLocalDate } from '../shared/time.js';
import { buildPatientAge } from './patients/patientAge.js';
import { buildPatientBalance } from './patients/patientBalance.js';

const SURFACES_COLUMN = sql`array_to_string(surfaces, '') AS surfaces`;
const RECORDER_COLUMN = sql`${buildUserName(sql`recorded_by_user_id`)} AS recorded_by`;
const ESTIMATE_COLUMNS = sql`
  amount_currency AS currency, subtotal, discount, discount_percent, subtotal - discount AS total, created_at, accepted_at`;
const ESTIMATE_LINE_COLUMNS = sql`estimate_id, plan_item_id, phase, tooth, ${SURFACES_COLUMN}, procedure, price`;
const CONSENT_COLUMNS = sql`title, text, signer_name, signer_role, signed_at, file_id`;

export function buildOrganisationExport(
  { id, type, fractionDigits, timeZone }: OrganisationSettings,
  now: Date,
): ExportPart {
  if (type !== 'clinic') {
    return { tables: {} };
  }
  return {
    tables: {
      patients: sql`
      SELECT id AS ${raw(RECORD_ID_COLUMN)}, name, phone, birth_date, file_number, allergies,
        ${buildPatientBalance(sql`patients.id`, fractionDigits)} AS balance, archived, created_at,
        CASE WHEN birth_date IS NULL THEN ${buildPatientAge(getLocalDate(now, timeZone))} END AS approximate_age,
        sex, address, national_id, note,
        nullif(conditions, '{}') AS conditions, nullif(medications, '{}') AS medications, former_file_numbers
      FROM patients LEFT JOIN health_files ON patient_id = id
      WHERE patients.clinic_id = ${id} ORDER BY search_text, id`,
      health_files: sql`
      SELECT ${PATIENT_NAME_COLUMNS}, allergies, conditions, medications, ${LAST_UPDATE_COLUMNS}
      FROM health_files WHERE clinic_id = ${id} ORDER BY patient, patient_id`,
      health_file_attachments: sql`
      SELECT ${PATIENT_NAME_COLUMNS}, file_id, attached_at
      FROM health_file_attachments WHERE clinic_id = ${id} ORDER BY attached_at, file_id`,
      plan_items: sql`
      SELECT id, ${PATIENT_NAME_COLUMNS}, tooth, procedure, price, status, created_at, done_at,
        ${SURFACES_COLUMN}, mark, phase, ${DENTIST_COLUMN}, discount, estimate_id
      FROM plan_items WHERE clinic_id = ${id} ORDER BY sequence_number`,
      tooth_findings: sql`
      SELECT id, ${PATIENT_NAME_COLUMNS}, tooth, type, ${SURFACES_COLUMN}, date, ${RECORDER_COLUMN}
      FROM tooth_findings WHERE clinic_id = ${id} ORDER BY sequence_number`,
      estimates: sql`
      SELECT id, ${PATIENT_NAME_COLUMNS}, ${ESTIMATE_COLUMNS}
      FROM estimates WHERE clinic_id = ${id} ORDER BY sequence_number`,
      estimate_lines: sql`
      SELECT ${ESTIMATE_LINE_COLUMNS} FROM estimates JOIN estimate_lines ON estimate_id = id
      WHERE estimates.clinic_id = ${id} ORDER BY sequence_number, line_index`,
      consent_templates: sql`
      SELECT id, title, text FROM consent_templates WHERE clinic_id = ${id} ORDER BY title, id`,
      consents: sql`
      SELECT id, ${PATIENT_NAME_COLUMNS}, ${CONSENT_COLUMNS}, ${RECORDER_COLUMN}
      FROM consents WHERE clinic_id = ${id} ORDER BY sequence_number`,
      price_list: sql`
      SELECT id, procedure, price, mark FROM price_list_items WHERE clinic_id = ${id} ORDER BY search_text`,
      patient_links: sql`
      SELECT links.id, ${PATIENT_NAME_COLUMNS}, display_name AS account, coalesce(phone, email) AS contact,
        dependant_id IS NOT NULL AS is_guardian, links.created_at
      FROM active_patient_links links JOIN users ON users.id = user_id
      WHERE clinic_id = ${id} ORDER BY links.created_at, links.id`,
    },
    fileIds: sql`
      SELECT file_id FROM health_file_attachments WHERE clinic_id = ${id}
      UNION ALL SELECT file_id FROM consents WHERE clinic_id = ${id}`,
  };
}

/** Exports the data that a linked user can read in the app. */
export function buildUserExport(userId: string): ExportPart {
  const isLinked = buildLinkedCondition(userId);
  return {
    tables: {
      dependants: sql`
      SELECT id, name, birth_date, relation FROM dependants WHERE user_id = ${userId} ORDER BY name, id`,
      patient_links: sql`
      SELECT ${PATIENT_NAME_COLUMNS}, ${CLINIC_COLUMN}, ${DEPENDANT_COLUMN}, created_at
      FROM active_patient_links WHERE user_id = ${userId} ORDER BY created_at, id`,
      health_files: sql`
      SELECT ${PATIENT_NAME_COLUMNS}, ${CLINIC_COLUMN}, allergies, conditions, medications, updated_at
      FROM health_files WHERE ${isLinked} ORDER BY patient, clinic`,
      health_file_attachments: sql`
      SELECT ${PATIENT_NAME_COLUMNS}, ${CLINIC_COLUMN}, file_id, attached_at
      FROM health_file_attachments WHERE ${isLinked} ORDER BY attached_at, file_id`,
      plan_items: sql`
      SELECT id, ${PATIENT_NAME_COLUMNS}, ${CLINIC_COLUMN}, tooth, procedure, price, status, done_at,
        ${SURFACES_COLUMN}, phase, ${DENTIST_COLUMN}, discount
      FROM plan_items WHERE ${isLinked} ORDER BY sequence_number`,
      tooth_findings: sql`
      SELECT ${PATIENT_NAME_COLUMNS}, ${CLINIC_COLUMN}, tooth, type, ${SURFACES_COLUMN}, date
      FROM tooth_findings WHERE ${isLinked} ORDER BY sequence_number`,
      estimates: sql`
      SELECT id, ${PATIENT_NAME_COLUMNS}, ${CLINIC_COLUMN}, ${ESTIMATE_COLUMNS}
      FROM estimates WHERE ${isLinked} ORDER BY sequence_number`,
      estimate_lines: sql`
      SELECT ${ESTIMATE_LINE_COLUMNS} FROM estimates JOIN estimate_lines ON estimate_id = id
      WHERE ${isLinked} ORDER BY sequence_number, line_index`,
      consents: sql`
      SELECT ${PATIENT_NAME_COLUMNS}, ${CLINIC_COLUMN}, ${CONSENT_COLUMNS}
      FROM consents WHERE ${isLinked} ORDER BY sequence_number`,
    },
    fileIds: sql`
      SELECT file_id FROM health_file_attachments WHERE ${isLinked}
      UNION ALL SELECT file_id FROM consents WHERE ${isLinked}`,
  };
}
