import type { OrganisationSettings } from '../../accounts/index.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import type { PlanItem, PlanItemValues } from './plans.schemas.js';

const PLAN_ITEM_COLUMNS = sql`
  id, patient_id, tooth, procedure, price, status, done_at, plan_items.version,
  (SELECT invoice_id FROM invoice_lines WHERE plan_item_id = plan_items.id) AS invoice_id`;

/** Planned items come first and cancelled ones last, each in the order in which they were added. */
export function listPlanItems(
  db: Database,
  patientIds: string[],
): Promise<PlanItem[]> {
  return queryRows(
    db,
    sql`
      SELECT ${PLAN_ITEM_COLUMNS} FROM plan_items
      WHERE patient_id = ANY(${patientIds})
      ORDER BY array_position(ARRAY['planned', 'done', 'cancelled'], status), sequence_number`,
  );
}

export async function countPlanItems(
  db: Database,
  patientId: string,
): Promise<number> {
  const { itemCount } = await queryRow<{ itemCount: number }>(
    db,
    sql`SELECT count(*)::integer AS item_count FROM plan_items WHERE patient_id = ${patientId}`,
  );
  return itemCount;
}

export async function lockPlanItem(
  db: Database,
  patient: PatientKey,
  id: string,
): Promise<PlanItem | undefined> {
  const matchingRow = sql`plan_items WHERE clinic_id = ${patient.clinicId} AND patient_id = ${patient.id} AND id = ${id}`;
  // Read in a second statement, so that invoice_id is current after a wait for the lock.
  await executeStatement(db, sql`SELECT 1 FROM ${matchingRow} FOR UPDATE`);
  return queryOptionalRow(
    db,
    sql`SELECT ${PLAN_ITEM_COLUMNS} FROM ${matchingRow}`,
  );
}

export function insertPlanItem(
  db: Database,
  clinic: OrganisationSettings,
  patientId: string,
  { tooth, procedure, price, status, doneAt }: PlanItemValues,
  now: Date,
): Promise<PlanItem> {
  return queryRow(
    db,
    sql`
      INSERT INTO plan_items (clinic_id, patient_id, tooth, procedure, price, amount_currency, status, done_at, created_at)
      VALUES (${clinic.id}, ${patientId}, ${tooth}, ${procedure}, ${price}, ${clinic.currency}, ${status}, ${doneAt}, ${now})
      RETURNING ${PLAN_ITEM_COLUMNS}`,
  );
}

export function updatePlanItem(
  db: Database,
  id: string,
  { tooth, procedure, price, status, doneAt }: PlanItemValues,
): Promise<PlanItem> {
  return queryRow(
    db,
    sql`
      UPDATE plan_items SET
        tooth = ${tooth}, procedure = ${procedure}, price = ${price}, status = ${status}, done_at = ${doneAt}
      WHERE id = ${id}
      RETURNING ${PLAN_ITEM_COLUMNS}`,
  );
}

export async function deletePlanItem(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM plan_items WHERE id = ${id}`);
}
