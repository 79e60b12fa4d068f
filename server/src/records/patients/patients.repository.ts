import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { getNationalDigits } from '../../shared/phone.js';
import { buildPatientBalance } from './patientBalance.js';
import type {
  Patient,
  PatientDetail,
  PatientKey,
  PatientValues,
} from './patients.schemas.js';

export const PATIENT_COLUMNS = sql`id, clinic_id, name, phone, birth_date, file_number, archived, patients.version`;

/**
 * A patient of the same name is a likely duplicate unless the birth dates differ or, when one is
 * missing, the phone numbers differ.
 */
export function listLikelyDuplicates(
  db: Database,
  clinicId: string,
  values: PatientValues,
): Promise<Patient[]> {
  return queryRows(
    db,
    sql`
      SELECT ${PATIENT_COLUMNS} FROM patients
      WHERE clinic_id = ${clinicId}
        AND name_key = build_search_key(${values.name})
        AND coalesce(birth_date = ${values.birthDate}, phone = ${values.phone}, true)
      ORDER BY created_at DESC
      LIMIT 5`,
  );
}

export function findPatient(
  db: Database,
  clinicId: string,
  id: string,
): Promise<Patient | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${PATIENT_COLUMNS} FROM patients WHERE clinic_id = ${clinicId} AND id = ${id}`,
  );
}

function selectPatientDetails(clinicId: string, fractionDigits: number): Sql {
  return sql`
    SELECT ${PATIENT_COLUMNS},
      (SELECT allergies FROM health_files WHERE patient_id = patients.id) AS allergies,
      ${buildPatientBalance(sql`patients.id`, fractionDigits)} AS balance
    FROM patients WHERE clinic_id = ${clinicId}`;
}

export function findPatientDetail(
  db: Database,
  { id, clinicId }: PatientKey,
  fractionDigits: number,
): Promise<PatientDetail | undefined> {
  return queryOptionalRow(
    db,
    sql`${selectPatientDetails(clinicId, fractionDigits)} AND id = ${id}`,
  );
}

export function listPatientDetails(
  db: Database,
  clinicId: string,
  ids: string[],
  fractionDigits: number,
): Promise<PatientDetail[]> {
  return queryRows(
    db,
    sql`${selectPatientDetails(clinicId, fractionDigits)} AND id = ANY(${ids}) ORDER BY id`,
  );
}

export function lockPatient(
  db: Database,
  clinicId: string,
  id: string,
): Promise<Patient | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${PATIENT_COLUMNS} FROM patients WHERE clinic_id = ${clinicId} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

export function findPatientByFileNumber(
  db: Database,
  clinicId: string,
  fileNumber: string,
): Promise<Patient | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${PATIENT_COLUMNS} FROM patients WHERE clinic_id = ${clinicId} AND file_number = ${fileNumber}`,
  );
}

export function insertPatient(
  db: Database,
  clinicId: string,
  { name, phone, birthDate, fileNumber }: PatientValues,
): Promise<Patient> {
  return queryRow(
    db,
    sql`
      INSERT INTO patients (clinic_id, name, phone, national_phone, birth_date, file_number)
      VALUES (${clinicId}, ${name}, ${phone}, ${phone && getNationalDigits(phone)}, ${birthDate}, ${fileNumber})
      RETURNING ${PATIENT_COLUMNS}`,
  );
}

export function updatePatient(
  db: Database,
  { id, name, phone, birthDate, fileNumber, archived }: Patient,
): Promise<Patient> {
  return queryRow(
    db,
    sql`
      UPDATE patients SET
        name = ${name}, phone = ${phone}, national_phone = ${phone && getNationalDigits(phone)},
        birth_date = ${birthDate}, file_number = ${fileNumber}, archived = ${archived}
      WHERE id = ${id}
      RETURNING ${PATIENT_COLUMNS}`,
  );
}

export async function lockPatientForDeletion(
  db: Database,
  { id, clinicId }: PatientKey,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT 1 FROM patients WHERE clinic_id = ${clinicId} AND id = ${id} FOR UPDATE`,
  );
}

export async function isCurrentOrDeletedPatient(
  db: Database,
  { id, clinicId }: PatientKey,
): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    db,
    sql`
      SELECT EXISTS (
        SELECT FROM patients WHERE clinic_id = ${clinicId} AND id = ${id}
        UNION ALL SELECT FROM deleted_patients WHERE clinic_id = ${clinicId} AND id = ${id}
      )`,
  );
  return exists;
}
