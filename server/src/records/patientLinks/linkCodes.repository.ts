import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import type { LinkPreview } from './patientLinks.schemas.js';

export const MAX_FAILURE_COUNT = 5;

export interface LinkAttempt {
  codeHash: string;
  birthDate: string;
  now: Date;
}

function buildUsableCondition(now: Date): Sql {
  return sql`codes.expires_at > ${now} AND codes.failure_count < ${MAX_FAILURE_COUNT}`;
}

export async function insertLinkCode(
  db: Database,
  patient: PatientKey,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO patient_link_codes (code_hash, clinic_id, patient_id, expires_at)
      VALUES (${codeHash}, ${patient.clinicId}, ${patient.id}, ${expiresAt})`,
  );
}

export async function countUsableLinkCodes(
  db: Database,
  patientId: string,
  now: Date,
): Promise<number> {
  const { codeCount } = await queryRow<{ codeCount: number }>(
    db,
    sql`
      SELECT count(*)::integer AS code_count FROM patient_link_codes codes
      WHERE codes.patient_id = ${patientId} AND ${buildUsableCondition(now)}`,
  );
  return codeCount;
}

/** Returns the new count when the code is usable and the birth date is wrong, and undefined otherwise. */
export function recordWrongBirthDate(
  db: Database,
  { codeHash, birthDate, now }: LinkAttempt,
): Promise<{ failureCount: number } | undefined> {
  return queryOptionalRow(
    db,
    sql`
      UPDATE patient_link_codes codes SET failure_count = failure_count + 1
      FROM patients
      WHERE codes.code_hash = ${codeHash} AND ${buildUsableCondition(now)}
        AND patients.id = codes.patient_id AND patients.birth_date IS DISTINCT FROM ${birthDate}
      RETURNING failure_count`,
  );
}

/** Returns undefined unless the code is usable and the birth date is right. */
export function findCodePatient(
  db: Database,
  { codeHash, birthDate, now }: LinkAttempt,
): Promise<Pick<LinkPreview, 'patientName' | 'clinicName'> | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT patients.name AS patient_name, clinics.name AS clinic_name
      FROM patient_link_codes codes
      JOIN patients ON patients.id = codes.patient_id
      JOIN organisations clinics ON clinics.id = codes.clinic_id
      WHERE codes.code_hash = ${codeHash} AND ${buildUsableCondition(now)} AND patients.birth_date = ${birthDate}`,
  );
}

/** Deletes the code and returns its patient when the code is usable and the birth date is right. */
export function consumeLinkCode(
  db: Database,
  { codeHash, birthDate, now }: LinkAttempt,
): Promise<(PatientKey & { name: string }) | undefined> {
  return queryOptionalRow(
    db,
    sql`
      DELETE FROM patient_link_codes codes
      USING patients
      WHERE codes.code_hash = ${codeHash} AND ${buildUsableCondition(now)}
        AND patients.id = codes.patient_id AND patients.birth_date = ${birthDate}
      RETURNING patients.id, patients.clinic_id, patients.name`,
  );
}

export async function deleteLinkCodes(
  db: Database,
  patientId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM patient_link_codes WHERE patient_id = ${patientId}`,
  );
}

export async function deleteExpiredLinkCodes(
  db: Database,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM patient_link_codes WHERE expires_at <= ${now}`,
  );
}
