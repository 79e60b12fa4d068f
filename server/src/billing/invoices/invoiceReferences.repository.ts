import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { PlanItem } from '../../records/index.js';

export type BilledPlanItem = Pick<
  PlanItem,
  'id' | 'status' | 'dentistUserId' | 'version'
>;

/** Locks the patient's items among `planItemIds` that are not cancelled. */
export function lockBillablePlanItems(
  db: Database,
  patientId: string | null,
  planItemIds: string[],
): Promise<BilledPlanItem[]> {
  // Lock rows in id order so that concurrent invoices cannot deadlock.
  return queryRows(
    db,
    sql`
      SELECT id, status, dentist_user_id, version FROM plan_items
      WHERE patient_id = ${patientId} AND id = ANY(${planItemIds}) AND status <> 'cancelled'
      ORDER BY id
      FOR NO KEY UPDATE`,
  );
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
