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
import { buildPatientAge } from './patientAge.js';
import { buildPatientBalance } from './patientBalance.js';
import type {
  Patient,
  PatientDetail,
  PatientKey,
  PatientRecord,
  PatientValues,
} from './patients.schemas.js';

export const PATIENT_COLUMNS = sql`id, clinic_id, name, phone, birth_date, file_number, archived, patients.version`;

/** Returns the fields of a `PatientRecord`, with the age on `today`. */
export function buildRecordColumns(today: string): Sql {
  return sql`${PATIENT_COLUMNS}, ${buildPatientAge(today)} AS age, sex, address, national_id, note`;
}

export interface DetailFormat {
  today: string;
  fractionDigits: number;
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

function selectPatientDetails(
  clinicId: string,
  { today, fractionDigits }: DetailFormat,
): Sql {
  return sql`
    SELECT ${buildRecordColumns(today)}, former_file_numbers, allergies,
      coalesce(conditions, '{}') AS conditions, coalesce(medications, '{}') AS medications,
      ${buildPatientBalance(sql`patients.id`, fractionDigits)} AS balance
    FROM patients
    LEFT JOIN (SELECT patient_id, allergies, conditions, medications FROM health_files) alerts ON patient_id = id
    WHERE clinic_id = ${clinicId}`;
}

export function findPatientDetail(
  db: Database,
  { id, clinicId }: PatientKey,
  format: DetailFormat,
): Promise<PatientDetail | undefined> {
  return queryOptionalRow(
    db,
    sql`${selectPatientDetails(clinicId, format)} AND id = ${id}`,
  );
}

export function listPatientDetails(
  db: Database,
  clinicId: string,
  ids: string[],
  format: DetailFormat,
): Promise<PatientDetail[]> {
  return queryRows(
    db,
    sql`${selectPatientDetails(clinicId, format)} AND id = ANY(${ids}) ORDER BY id`,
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

/** Matches the patient who has one of `fileNumbers`, or into whom such a file was merged. */
export function buildFileNumberMatch(fileNumbers: string[]): Sql {
  return sql`(file_number = ANY(${fileNumbers}) OR former_file_numbers && ${fileNumbers})`;
}

export function findPatientByFileNumber(
  db: Database,
  clinicId: string,
  fileNumber: string,
): Promise<Patient | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${PATIENT_COLUMNS} FROM patients WHERE clinic_id = ${clinicId} AND ${buildFileNumberMatch([fileNumber])}`,
  );
}

export function findHighestFileNumber(
  db: Database,
  clinicId: string,
): Promise<{ fileNumber: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT file_number FROM (
        (
          SELECT file_number FROM patients
          WHERE clinic_id = ${clinicId} AND parse_file_sequence_number(file_number) IS NOT NULL
          ORDER BY parse_file_sequence_number(file_number) DESC
          LIMIT 1
        )
        UNION ALL
        SELECT unnest(former_file_numbers) FROM patients WHERE clinic_id = ${clinicId} AND former_file_numbers IS NOT NULL
      ) numbers
      WHERE parse_file_sequence_number(file_number) IS NOT NULL
      ORDER BY parse_file_sequence_number(file_number) DESC
      LIMIT 1`,
  );
}

export function getPatientValues(
  db: Database,
  id: string,
): Promise<PatientValues> {
  return queryRow(
    db,
    sql`
      SELECT name, phone, birth_date, estimated_birth_date, file_number, sex, address, national_id, note, archived
      FROM patients WHERE id = ${id}`,
  );
}

export function insertPatient(
  db: Database,
  clinicId: string,
  { phone, ...values }: PatientValues,
  today: string,
): Promise<PatientRecord> {
  return queryRow(
    db,
    sql`
      INSERT INTO patients (
        clinic_id, name, phone, national_phone, birth_date, estimated_birth_date, file_number,
        sex, address, national_id, note
      ) VALUES (
        ${clinicId}, ${values.name}, ${phone}, ${phone && getNationalDigits(phone)},
        ${values.birthDate}, ${values.estimatedBirthDate}, ${values.fileNumber},
        ${values.sex}, ${values.address}, ${values.nationalId}, ${values.note}
      )
      RETURNING ${buildRecordColumns(today)}`,
  );
}

export function updatePatient(
  db: Database,
  id: string,
  { phone, ...values }: PatientValues,
  today: string,
): Promise<PatientRecord> {
  return queryRow(
    db,
    sql`
      UPDATE patients SET
        name = ${values.name}, phone = ${phone}, national_phone = ${phone && getNationalDigits(phone)},
        birth_date = ${values.birthDate}, estimated_birth_date = ${values.estimatedBirthDate},
        former_file_numbers = nullif(array_remove(former_file_numbers, ${values.fileNumber}), '{}'),
        file_number = ${values.fileNumber}, sex = ${values.sex}, address = ${values.address},
        national_id = ${values.nationalId}, note = ${values.note}, archived = ${values.archived}
      WHERE id = ${id}
      RETURNING ${buildRecordColumns(today)}`,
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
