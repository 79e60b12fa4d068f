import type { OrganisationSettings } from '../../accounts/index.js';
import {
  executeStatement,
  executeStatements,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import type { Estimate, EstimateAmounts } from './estimates.schemas.js';

function selectEstimates(patient: PatientKey): Sql {
  return sql`
    SELECT id, patient_id, lines, subtotal, discount, discount_percent, subtotal - discount AS total,
      has_invoiced_items, created_at, accepted_at, version,
      CASE
        WHEN accepted_at IS NOT NULL THEN CASE WHEN is_superseded THEN 'superseded' ELSE 'accepted' END
        WHEN has_changed_items OR has_invoiced_items THEN 'outdated'
        ELSE 'open'
      END AS status
    FROM estimates, LATERAL (
      SELECT
        json_agg(json_build_object(
          'planItemId', lines.plan_item_id, 'tooth', lines.tooth, 'surfaces', lines.surfaces,
          'procedure', lines.procedure, 'mark', lines.mark, 'phase', lines.phase, 'price', lines.price::text
        ) ORDER BY lines.line_index) AS lines,
        bool_or(
          items.id IS NULL OR items.status = 'cancelled'
          OR (items.tooth, items.procedure, items.price) IS DISTINCT FROM (lines.tooth, lines.procedure, lines.price)
        ) AS has_changed_items,
        bool_or(invoice_lines.invoice_id IS NOT NULL) AS has_invoiced_items,
        bool_or(items.id IS NOT NULL AND items.estimate_id IS DISTINCT FROM estimates.id) AS is_superseded
      FROM estimate_lines lines
      LEFT JOIN plan_items items ON items.id = lines.plan_item_id
      LEFT JOIN invoice_lines ON invoice_lines.plan_item_id = items.id
      WHERE lines.estimate_id = estimates.id
    ) content
    WHERE clinic_id = ${patient.clinicId} AND patient_id = ${patient.id}`;
}

export function listEstimates(
  db: Database,
  patient: PatientKey,
): Promise<Estimate[]> {
  return queryRows(
    db,
    sql`${selectEstimates(patient)} ORDER BY sequence_number DESC`,
  );
}

export function findEstimate(
  db: Database,
  patient: PatientKey,
  id: string,
): Promise<Estimate | undefined> {
  return queryOptionalRow(db, sql`${selectEstimates(patient)} AND id = ${id}`);
}

export async function countEstimates(
  db: Database,
  patientId: string,
): Promise<number> {
  const { estimateCount } = await queryRow<{ estimateCount: number }>(
    db,
    sql`SELECT count(*)::integer AS estimate_count FROM estimates WHERE patient_id = ${patientId}`,
  );
  return estimateCount;
}

export function insertEstimate(
  db: Database,
  clinic: OrganisationSettings,
  patientId: string,
  { subtotal, discount, discountPercent }: EstimateAmounts,
  now: Date,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO estimates (clinic_id, patient_id, amount_currency, subtotal, discount, discount_percent, created_at)
      VALUES (${clinic.id}, ${patientId}, ${clinic.currency}, ${subtotal}, ${discount}, ${discountPercent}, ${now})
      RETURNING id`,
  );
}

export async function updateEstimateAmounts(
  db: Database,
  id: string,
  { subtotal, discount, discountPercent }: EstimateAmounts,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE estimates SET subtotal = ${subtotal}, discount = ${discount}, discount_percent = ${discountPercent}
      WHERE id = ${id}`,
  );
}

export function replaceEstimateLines(
  db: Database,
  id: string,
  planItemIds: string[],
): Promise<void> {
  return executeStatements(db, [
    sql`DELETE FROM estimate_lines WHERE estimate_id = ${id}`,
    sql`
      INSERT INTO estimate_lines (clinic_id, estimate_id, line_index, plan_item_id, tooth, surfaces, procedure, mark, phase, price)
      SELECT clinic_id, ${id}, row_number() OVER (ORDER BY phase, sequence_number), id, tooth, surfaces, procedure, mark, phase, price
      FROM plan_items WHERE id = ANY(${planItemIds})`,
  ]);
}

/** `lineDiscounts` has one amount for each line, in the same order. */
export function markEstimateAccepted(
  db: Database,
  { id, lines }: Estimate,
  lineDiscounts: string[],
  now: Date,
): Promise<void> {
  return executeStatements(db, [
    sql`UPDATE estimates SET accepted_at = ${now} WHERE id = ${id}`,
    sql`
      UPDATE plan_items SET discount = shares.discount, estimate_id = ${id}
      FROM unnest(${lines.map(line => line.planItemId)}::uuid[], ${lineDiscounts}::numeric[]) shares (id, discount)
      WHERE plan_items.id = shares.id`,
  ]);
}

export function deleteEstimate(db: Database, id: string): Promise<void> {
  return executeStatements(db, [
    sql`UPDATE plan_items SET discount = 0, estimate_id = NULL WHERE estimate_id = ${id}`,
    sql`DELETE FROM estimates WHERE id = ${id}`,
  ]);
}
