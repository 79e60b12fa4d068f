import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import type { ToothFinding, ToothFindingValues } from './toothChart.schemas.js';

const FINDING_COLUMNS = sql`id, patient_id, tooth, type, surfaces, date, version`;

export function listToothFindings(
  db: Database,
  patientIds: string[],
): Promise<ToothFinding[]> {
  return queryRows(
    db,
    sql`
      SELECT ${FINDING_COLUMNS} FROM tooth_findings
      WHERE patient_id = ANY(${patientIds}) ORDER BY tooth, date, sequence_number`,
  );
}

export function lockToothFinding(
  db: Database,
  patient: PatientKey,
  id: string,
): Promise<ToothFinding | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${FINDING_COLUMNS} FROM tooth_findings
      WHERE clinic_id = ${patient.clinicId} AND patient_id = ${patient.id} AND id = ${id} FOR UPDATE`,
  );
}

export function insertToothFinding(
  db: Database,
  patient: PatientKey,
  { tooth, type, surfaces, date }: ToothFindingValues,
  recordedByUserId: string,
): Promise<ToothFinding> {
  return queryRow(
    db,
    sql`
      INSERT INTO tooth_findings (clinic_id, patient_id, tooth, type, surfaces, date, recorded_by_user_id)
      VALUES (${patient.clinicId}, ${patient.id}, ${tooth}, ${type}, ${surfaces}, ${date}, ${recordedByUserId})
      RETURNING ${FINDING_COLUMNS}`,
  );
}

export function updateToothFinding(
  db: Database,
  id: string,
  { tooth, type, surfaces, date }: ToothFindingValues,
): Promise<ToothFinding> {
  return queryRow(
    db,
    sql`
      UPDATE tooth_findings SET tooth = ${tooth}, type = ${type}, surfaces = ${surfaces}, date = ${date}
      WHERE id = ${id}
      RETURNING ${FINDING_COLUMNS}`,
  );
}

export async function deleteToothFinding(
  db: Database,
  id: string,
): Promise<void> {
  await executeStatement(db, sql`DELETE FROM tooth_findings WHERE id = ${id}`);
}
