import type { OrganisationSettings } from '../../accounts/index.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import type { PlanItem, PlanItemValues } from './plans.schemas.js';

const PLAN_ITEM_COLUMNS = sql`
  id, patient_id, tooth, surfaces, procedure, mark, phase, dentist_user_id, price, status, done_at, plan_items.version,
  round(discount, scale(price)) AS discount,
  (SELECT display_name FROM users WHERE users.id = plan_items.dentist_user_id) AS dentist_name,
  (SELECT invoice_id FROM invoice_lines WHERE plan_item_id = plan_items.id) AS invoice_id,
  (
    SELECT json_build_object('id', cases.id, 'status', cases.status) FROM lab_cases cases
    WHERE cases.plan_item_id = plan_items.id AND cases.status <> 'cancelled'
    ORDER BY cases.created_at DESC, cases.number DESC LIMIT 1
  ) AS lab_case`;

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
  values: PlanItemValues,
  now: Date,
): Promise<PlanItem> {
  return queryRow(
    db,
    sql`
      INSERT INTO plan_items (
        clinic_id, patient_id, tooth, surfaces, procedure, mark, phase, dentist_user_id, price, amount_currency,
        status, done_at, created_at
      ) VALUES (
        ${clinic.id}, ${patientId}, ${values.tooth}, ${values.surfaces}, ${values.procedure}, ${values.mark},
        ${values.phase}, ${values.dentistUserId}, ${values.price}, ${clinic.currency}, ${values.status},
        ${values.doneAt}, ${now}
      )
      RETURNING ${PLAN_ITEM_COLUMNS}`,
  );
}

/** Returns the dentist to whom the income of the item's invoice line belongs, if any. */
export async function findBilledDentistId(
  db: Database,
  id: string,
): Promise<string | null> {
  const line = await queryOptionalRow<{ dentistUserId: string | null }>(
    db,
    sql`
      SELECT coalesce(invoice_lines.dentist_user_id, invoices.dentist_user_id) AS dentist_user_id
      FROM invoice_lines JOIN invoices ON invoices.id = invoice_id WHERE plan_item_id = ${id}`,
  );
  return line?.dentistUserId ?? null;
}

/** The trigger copy_dentist_to_invoice_line passes a new dentist on to the item's invoice line. */
export function updatePlanItem(
  db: Database,
  id: string,
  values: PlanItemValues,
): Promise<PlanItem> {
  return queryRow(
    db,
    sql`
      UPDATE plan_items SET
        tooth = ${values.tooth}, surfaces = ${values.surfaces}, procedure = ${values.procedure}, mark = ${values.mark},
        phase = ${values.phase}, dentist_user_id = ${values.dentistUserId}, price = ${values.price},
        discount = ${values.discount}, status = ${values.status}, done_at = ${values.doneAt}
      WHERE id = ${id}
      RETURNING ${PLAN_ITEM_COLUMNS}`,
  );
}

export async function deletePlanItem(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM plan_items WHERE id = ${id}`);
}

export function listDentistUserIds(
  db: Database,
  clinicId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT user_id FROM active_memberships WHERE organisation_id = ${clinicId} AND treats_patients`,
  );
}

export async function hasTreatedAtClinic(
  db: Database,
  clinicId: string,
  dentistUserId: string,
): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    db,
    sql`SELECT EXISTS (SELECT FROM appointments WHERE clinic_id = ${clinicId} AND dentist_user_id = ${dentistUserId})`,
  );
  return exists;
}
