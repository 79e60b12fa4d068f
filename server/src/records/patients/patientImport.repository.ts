import { executeStatement, sql, type Database } from '../../db/query.js';
import { getNationalDigits } from '../../shared/phone.js';
import type { Patient } from './patients.schemas.js';

export async function insertPatients(
  db: Database,
  clinicId: string,
  patients: Omit<Patient, 'clinicId' | 'version'>[],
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
