import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { FILE_SUMMARY_JSON } from '../../platform/index.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import {
  buildRevisionColumns,
  type NewRevision,
} from '../patients/revisions.js';
import type { HealthFile } from './healthFiles.schemas.js';

function selectHealthFiles(clinicId: string): Sql {
  return sql`
    SELECT patients.id AS patient_id, allergies, coalesce(conditions, '{}') AS conditions,
      coalesce(medications, '{}') AS medications, ${buildRevisionColumns(sql`health_files`)},
      (
        SELECT coalesce(json_agg(${FILE_SUMMARY_JSON} ORDER BY attached_at DESC, file_id), '[]')
        FROM health_file_attachments attachments JOIN files ON files.id = file_id
        WHERE attachments.patient_id = patients.id
      ) AS files
    FROM (SELECT id FROM patients WHERE clinic_id = ${clinicId}) patients
    LEFT JOIN health_files ON health_files.patient_id = patients.id`;
}

/** Returns undefined only when the patient does not exist. */
export function findHealthFile(
  db: Database,
  patient: PatientKey,
): Promise<HealthFile | undefined> {
  return queryOptionalRow(
    db,
    sql`${selectHealthFiles(patient.clinicId)} WHERE patients.id = ${patient.id}`,
  );
}

export function listHealthFiles(
  db: Database,
  clinicId: string,
  patientIds: string[],
): Promise<HealthFile[]> {
  return queryRows(
    db,
    sql`${selectHealthFiles(clinicId)} WHERE patients.id = ANY(${patientIds})`,
  );
}

export async function upsertHealthFile(
  db: Database,
  patient: PatientKey,
  { allergies, conditions, medications }: HealthFile,
  { version, updatedAt, updatedByUserId }: NewRevision,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO health_files (
        patient_id, clinic_id, allergies, conditions, medications, version, updated_at, updated_by_user_id
      ) VALUES (
        ${patient.id}, ${patient.clinicId}, ${allergies}, ${conditions}, ${medications},
        ${version}, ${updatedAt}, ${updatedByUserId}
      )
      ON CONFLICT (patient_id) DO UPDATE SET
        allergies = excluded.allergies, conditions = excluded.conditions, medications = excluded.medications,
        version = excluded.version, updated_at = excluded.updated_at,
        updated_by_user_id = excluded.updated_by_user_id`,
  );
}

export async function hasAttachment(
  db: Database,
  patient: PatientKey,
  fileId: string,
): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    db,
    sql`
      SELECT EXISTS (
        SELECT FROM health_file_attachments
        WHERE clinic_id = ${patient.clinicId} AND patient_id = ${patient.id} AND file_id = ${fileId}
      )`,
  );
  return exists;
}

/** Returns false when the file was already attached. */
export async function insertAttachment(
  db: Database,
  patient: PatientKey,
  fileId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO health_file_attachments (clinic_id, patient_id, file_id, attached_at)
      VALUES (${patient.clinicId}, ${patient.id}, ${fileId}, ${now})
      ON CONFLICT DO NOTHING`,
  );
  return rowCount === 1;
}

/** Returns whether the file was attached. */
export async function deleteAttachment(
  db: Database,
  patient: PatientKey,
  fileId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      DELETE FROM health_file_attachments
      WHERE clinic_id = ${patient.clinicId} AND patient_id = ${patient.id} AND file_id = ${fileId}`,
  );
  return rowCount === 1;
}
