import {
  executeStatement,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { getNationalDigits } from '../../shared/phone.js';
import { estimateBirthDate } from './patientAge.js';
import type { PatientRecord } from './patients.schemas.js';

export type ListedValues = Pick<PatientRecord, 'id'> & Partial<PatientRecord>;

const LISTED_COLUMNS = sql`
  id, name, phone, national_phone, birth_date, estimated_birth_date, file_number, sex, address, national_id, note, archived`;

function buildListedRows(patients: ListedValues[], today: string): Sql {
  return sql`
    unnest(
      ${patients.map(patient => patient.id)}::uuid[],
      ${patients.map(patient => patient.name)}::text[],
      ${patients.map(patient => patient.phone)}::text[],
      ${patients.map(({ phone }) => phone && getNationalDigits(phone))}::text[],
      ${patients.map(patient => patient.birthDate)}::date[],
      ${patients.map(({ age }) => (typeof age === 'number' ? estimateBirthDate(age, today) : null))}::date[],
      ${patients.map(patient => patient.fileNumber)}::text[],
      ${patients.map(patient => patient.sex)}::text[],
      ${patients.map(patient => patient.address)}::text[],
      ${patients.map(patient => patient.nationalId)}::text[],
      ${patients.map(patient => patient.note)}::text[],
      ${patients.map(patient => patient.archived)}::boolean[]
    ) AS listed (${LISTED_COLUMNS})`;
}

export async function insertPatients(
  db: Database,
  clinicId: string,
  patients: ListedValues[],
  { now, today }: { now: Date; today: string },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO patients (clinic_id, created_at, ${LISTED_COLUMNS})
      SELECT ${clinicId}, ${now}, * FROM ${buildListedRows(patients, today)}`,
  );
}

export async function fillEmptyValues(
  db: Database,
  clinicId: string,
  patients: ListedValues[],
  today: string,
): Promise<void> {
  // Bounds the join when the planner's statistics predate a large import.
  const ids = patients.map(patient => patient.id);
  await executeStatement(
    db,
    sql`
      UPDATE patients SET
        phone = coalesce(patients.phone, listed.phone),
        national_phone = coalesce(patients.national_phone, listed.national_phone),
        birth_date = coalesce(patients.birth_date, listed.birth_date),
        estimated_birth_date = CASE WHEN coalesce(patients.birth_date, listed.birth_date) IS NULL
          THEN coalesce(patients.estimated_birth_date, listed.estimated_birth_date) END,
        file_number = coalesce(patients.file_number, listed.file_number),
        sex = coalesce(patients.sex, listed.sex),
        address = coalesce(patients.address, listed.address),
        national_id = coalesce(patients.national_id, listed.national_id),
        note = coalesce(patients.note, listed.note)
      FROM ${buildListedRows(patients, today)}
      WHERE clinic_id = ${clinicId} AND patients.id = listed.id AND patients.id = ANY(${ids})`,
  );
}

export async function lockPatients(
  db: Database,
  clinicId: string,
  ids: string[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      SELECT count(*) FROM (
        SELECT FROM patients WHERE clinic_id = ${clinicId} AND id = ANY(${ids}) ORDER BY id FOR NO KEY UPDATE
      ) locked`,
  );
}
