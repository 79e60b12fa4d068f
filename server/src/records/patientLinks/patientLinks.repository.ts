import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { FamilyMember } from '../dependants/dependants.schemas.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import type { LinkedAccount, PatientLink } from './patientLinks.schemas.js';
import { PATIENT_CLINIC_JSON } from './patientLinks.sql.js';

const SELECT_LINKS = sql`
  SELECT links.id, links.patient_id, patients.name AS patient_name,
    links.dependant_id, dependants.name AS dependant_name, ${PATIENT_CLINIC_JSON} AS clinic
  FROM active_patient_links links
  JOIN patients ON patients.id = links.patient_id
  JOIN organisations clinics ON clinics.id = links.clinic_id
  LEFT JOIN dependants ON dependants.id = links.dependant_id`;

export function listPatientLinks(
  db: Database,
  userId: string,
): Promise<PatientLink[]> {
  return queryRows(
    db,
    sql`
      ${SELECT_LINKS} WHERE links.user_id = ${userId}
      ORDER BY dependants.birth_date NULLS FIRST, links.dependant_id, clinics.name, links.id`,
  );
}

export function findPatientLink(
  db: Database,
  userId: string,
  id: string,
): Promise<PatientLink | undefined> {
  return queryOptionalRow(
    db,
    sql`${SELECT_LINKS} WHERE links.user_id = ${userId} AND links.id = ${id}`,
  );
}

export function listLinkedAccounts(
  db: Database,
  patientId: string,
): Promise<LinkedAccount[]> {
  return queryRows(
    db,
    sql`
      SELECT links.id, users.display_name, coalesce(users.phone, users.email) AS destination,
        dependants.relation, links.created_at
      FROM active_patient_links links
      JOIN users ON users.id = links.user_id
      LEFT JOIN dependants ON dependants.id = links.dependant_id
      WHERE links.patient_id = ${patientId}
      ORDER BY links.created_at, links.id`,
  );
}

export function insertPatientLink(
  db: Database,
  patient: PatientKey,
  { userId, dependantId }: FamilyMember,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO patient_links (clinic_id, patient_id, user_id, dependant_id, created_at)
      VALUES (${patient.clinicId}, ${patient.id}, ${userId}, ${dependantId}, ${now})
      RETURNING id`,
  );
}

export function deletePatientLink(
  db: Database,
  id: string,
): Promise<
  { clinicId: string; patientId: string; userId: string } | undefined
> {
  return queryOptionalRow(
    db,
    sql`DELETE FROM patient_links WHERE id = ${id} RETURNING clinic_id, patient_id, user_id`,
  );
}

export async function deleteAppointmentGrants(
  db: Database,
  userId: string,
  patientId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      DELETE FROM appointment_grants grants USING appointments
      WHERE grants.user_id = ${userId} AND appointments.id = grants.appointment_id
        AND appointments.patient_id = ${patientId}`,
  );
}
