import {
  empty,
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { getNationalDigits } from '../../shared/phone.js';
import type { Patient } from './patients.schemas.js';

export interface PatientIdentity extends Pick<
  Patient,
  'phone' | 'birthDate' | 'fileNumber'
> {
  /** Equal for two spellings of one name. */
  nameKey: string;
}

export function listPatientIdentities(
  db: Database,
  clinicId: string,
  { afterId, limit }: { afterId?: string; limit: number },
): Promise<(PatientIdentity & { id: string })[]> {
  return queryRows(
    db,
    sql`
      SELECT id, name_key, phone, birth_date, file_number FROM patients
      WHERE clinic_id = ${clinicId} ${afterId ? sql`AND id > ${afterId}` : empty}
      ORDER BY id
      LIMIT ${limit}`,
  );
}

/** Returns the `name_key` that each of `names` would be stored with. */
export async function listNameKeys(
  db: Database,
  names: string[],
): Promise<string[]> {
  const rows = await queryRows<{ nameKey: string }>(
    db,
    sql`
      SELECT replace(normalize_search_text(name), ' ', '') AS name_key
      FROM unnest(${names}::text[]) WITH ORDINALITY AS names (name, name_index)
      ORDER BY name_index`,
  );
  return rows.map(row => row.nameKey);
}

export async function insertPatients(
  db: Database,
  clinicId: string,
  patients: Omit<Patient, 'clinicId'>[],
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO patients (clinic_id, created_at, id, name, phone, national_phone, birth_date, file_number, archived)
      SELECT ${clinicId}, ${now}, *
      FROM unnest(
        ${patients.map(patient => patient.id)}::uuid[],
        ${patients.map(patient => patient.name)}::text[],
        ${patients.map(patient => patient.phone)}::text[],
        ${patients.map(({ phone }) => phone && getNationalDigits(phone))}::text[],
        ${patients.map(patient => patient.birthDate)}::date[],
        ${patients.map(patient => patient.fileNumber)}::text[],
        ${patients.map(patient => patient.archived)}::boolean[]
      )`,
  );
}
