import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';

/** Locks the patient's items among `planItemIds` that are not cancelled, and returns their ids. */
export async function lockBillablePlanItems(
  db: Database,
  patientId: string | null,
  planItemIds: string[],
): Promise<string[]> {
  // Lock rows in id order so that concurrent invoices cannot deadlock.
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT id FROM plan_items
      WHERE patient_id = ${patientId} AND id = ANY(${planItemIds}) AND status <> 'cancelled'
      ORDER BY id
      FOR NO KEY UPDATE`,
  );
  return rows.map(row => row.id);
}

export async function isAnyPlanItemOnOtherInvoice(
  db: Database,
  invoiceId: string,
  planItemIds: string[],
): Promise<boolean> {
  const line = await queryOptionalRow(
    db,
    sql`SELECT 1 FROM invoice_lines WHERE plan_item_id = ANY(${planItemIds}) AND invoice_id <> ${invoiceId}`,
  );
  return line !== undefined;
}

export async function isTreatingMember(
  db: Database,
  clinicId: string,
  userId: string,
): Promise<boolean> {
  const membership = await queryOptionalRow(
    db,
    sql`SELECT 1 FROM memberships WHERE organisation_id = ${clinicId} AND user_id = ${userId} AND treats_patients`,
  );
  return membership !== undefined;
}
