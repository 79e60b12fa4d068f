import { raw } from 'sql-template-tag';
import type { OrganisationSettings } from '../accounts/index.js';
import {
  buildLinkedCondition,
  CLINIC_COLUMN,
  DEPENDANT_COLUMN,
  LAST_UPDATE_COLUMNS,
  PATIENT_NAME_COLUMNS,
  RECORD_ID_COLUMN,
} from '../db/exportColumns.js';
import { sql } from '../db/query.js';
import type { ExportPart } from '../domain.js';
import { buildPatientBalance } from './patients/patientBalance.js';

export function buildOrganisationExport({
  id,
  type,
  fractionDigits,
}: OrganisationSettings): ExportPart {
  if (type !== 'clinic') {
    return { tables: {} };
  }
  return {
    tables: {
      patients: sql`
      SELECT id AS ${raw(RECORD_ID_COLUMN)}, name, phone, birth_date, file_number, allergies,
        ${buildPatientBalance(sql`patients.id`, fractionDigits)} AS balance, archived, created_at
      FROM patients LEFT JOIN health_files ON patient_id = id
      WHERE patients.clinic_id = ${id} ORDER BY search_text, id`,
      health_files: sql`
      SELECT ${PATIENT_NAME_COLUMNS}, allergies, conditions, medications, ${LAST_UPDATE_COLUMNS}
      FROM health_files WHERE clinic_id = ${id} ORDER BY patient, patient_id`,
      health_file_attachments: sql`
      SELECT ${PATIENT_NAME_COLUMNS}, file_id, attached_at
      FROM health_file_attachments WHERE clinic_id = ${id} ORDER BY attached_at, file_id`,
      plan_items: sql`
      SELECT id, ${PATIENT_NAME_COLUMNS}, tooth, procedure, price, status, created_at, done_at
      FROM plan_items WHERE clinic_id = ${id} ORDER BY sequence_number`,
      price_list: sql`
      SELECT id, procedure, price FROM price_list_items WHERE clinic_id = ${id} ORDER BY search_text`,
      patient_links: sql`
      SELECT links.id, ${PATIENT_NAME_COLUMNS}, display_name AS account, coalesce(phone, email) AS contact,
        dependant_id IS NOT NULL AS is_guardian, links.created_at
      FROM active_patient_links links JOIN users ON users.id = user_id
      WHERE clinic_id = ${id} ORDER BY links.created_at, links.id`,
    },
    fileIds: sql`SELECT file_id FROM health_file_attachments WHERE clinic_id = ${id}`,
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
      SELECT id, ${PATIENT_NAME_COLUMNS}, ${CLINIC_COLUMN}, tooth, procedure, price, status, done_at
      FROM plan_items WHERE ${isLinked} ORDER BY sequence_number`,
    },
    fileIds: sql`SELECT file_id FROM health_file_attachments WHERE ${isLinked}`,
  };
}
