import {
  empty,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { buildSearchConditions } from '../../db/search.js';
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import { getNationalDigits } from '../../shared/phone.js';
import { textSortKeySchema } from '../../shared/schemas.js';
import { buildPatientBalance } from '../invoices/patientBalance.js';
import type {
  Patient,
  PatientDetail,
  PatientKey,
  PatientQuery,
  PatientValues,
} from './patients.schemas.js';

const PATIENT_COLUMNS = sql`id, clinic_id, name, phone, birth_date, file_number, archived`;

export async function listPatients(
  db: Database,
  clinicId: string,
  { query, status, cursor, limit }: PatientQuery,
): Promise<Page<Patient>> {
  const after = decodeCursor(cursor, textSortKeySchema);
  // The subquery reads only the search index; the table is read for the matches alone.
  const rows = await queryRows<PageRow<Patient>>(
    db,
    sql`
      SELECT ${PATIENT_COLUMNS}, sort_key
      FROM (
        SELECT id, search_text AS sort_key
        FROM patients
        WHERE clinic_id = ${clinicId} AND archived = ${status === 'archived'}
          ${buildSearchConditions(sql`search_text`, query)}
          ${after ? sql`AND (search_text, id) > (${after.sortKey}, ${after.id})` : empty}
        ORDER BY search_text, id
        LIMIT ${limit + 1}
      ) matches
      JOIN patients USING (id)
      ORDER BY sort_key, id`,
  );
  return buildPage(rows, limit);
}

/** A namesake is a likely duplicate unless the birth date or, without a shared one, the phone differs. */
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
        AND name_key = replace(normalize_search_text(${values.name}), ' ', '')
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

export function findPatientDetail(
  db: Database,
  { id, clinicId }: PatientKey,
  fractionDigits: number,
): Promise<PatientDetail | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${PATIENT_COLUMNS},
        (SELECT allergies FROM health_files WHERE patient_id = patients.id) AS allergies,
        ${buildPatientBalance(sql`patients.id`, fractionDigits)} AS balance
      FROM patients WHERE clinic_id = ${clinicId} AND id = ${id}`,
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

/** Also blocks new rows that refer to the patient, such as an invoice. */
export async function lockPatientForDeletion(
  db: Database,
  { id, clinicId }: PatientKey,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT 1 FROM patients WHERE clinic_id = ${clinicId} AND id = ${id} FOR UPDATE`,
  );
}

export async function deletePatient(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM patients WHERE id = ${id}`);
}
