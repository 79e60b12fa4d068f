import {
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import type {
  Consent,
  ConsentDetail,
  ConsentValues,
} from './consents.schemas.js';

const CONSENT_COLUMNS = sql`id, patient_id, title, signer_name, signer_role, signed_at`;

function buildPatientCondition({ id, clinicId }: PatientKey): Sql {
  return sql`clinic_id = ${clinicId} AND patient_id = ${id}`;
}

export function listConsents(
  db: Database,
  patient: PatientKey,
): Promise<Consent[]> {
  return queryRows(
    db,
    sql`SELECT ${CONSENT_COLUMNS} FROM consents WHERE ${buildPatientCondition(patient)} ORDER BY sequence_number DESC`,
  );
}

export function findConsent(
  db: Database,
  patient: PatientKey,
  id: string,
): Promise<(ConsentDetail & { fileId: string }) | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${CONSENT_COLUMNS}, text, signature, file_id FROM consents
      WHERE ${buildPatientCondition(patient)} AND id = ${id}`,
  );
}

export function insertConsent(
  db: Database,
  patient: PatientKey,
  values: ConsentValues & { fileId: string; recordedByUserId: string },
): Promise<Consent> {
  return queryRow(
    db,
    sql`
      INSERT INTO consents (
        clinic_id, patient_id, title, text, signer_name, signer_role, signature, signed_at, recorded_by_user_id, file_id
      ) VALUES (
        ${patient.clinicId}, ${patient.id}, ${values.title}, ${values.text}, ${values.signerName}, ${values.signerRole},
        ${values.signature}, ${values.signedAt}, ${values.recordedByUserId}, ${values.fileId}
      )
      RETURNING ${CONSENT_COLUMNS}`,
  );
}

export function deleteConsent(
  db: Database,
  patient: PatientKey,
  id: string,
): Promise<{ fileId: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`DELETE FROM consents WHERE ${buildPatientCondition(patient)} AND id = ${id} RETURNING file_id`,
  );
}
