import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type { Patient } from '../../records/index.js';
import { selectInvoiceDescription } from '../invoices/invoices.sql.js';
import {
  MAX_FAMILY_ACCOUNT_COUNT,
  type UnpaidDue,
} from './checkout.schemas.js';

/** Lists the other patients with the same phone number who owe money. */
export function listFamilyDebtorIds(
  db: Database,
  { id, clinicId, phone }: Patient,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      SELECT id FROM patients
      WHERE clinic_id = ${clinicId} AND phone = ${phone} AND id <> ${id}
        AND (SELECT amount_due > 0 FROM patient_accounts WHERE patient_id = patients.id)
      ORDER BY created_at, id
      LIMIT ${MAX_FAMILY_ACCOUNT_COUNT}`,
  );
}

/** Lists the dues in the order of `patientIds`, and each patient's earliest first. */
export function listUnpaidDues(
  db: Database,
  patientIds: string[],
): Promise<UnpaidDue[]> {
  return queryRows(
    db,
    sql`
      SELECT patient_id, invoice_id, invoice_number::text, instalment_number, due_date, amount,
        (SELECT name FROM patients WHERE id = dues.patient_id) AS patient_name,
        (SELECT version FROM patient_accounts WHERE patient_id = dues.patient_id) AS account_version,
        (SELECT count(*)::integer FROM instalments WHERE invoice_id = dues.invoice_id) AS instalment_count,
        ${selectInvoiceDescription(sql`dues.invoice_id`)} AS description
      FROM dues
      WHERE patient_id = ANY(${patientIds})
      ORDER BY array_position(${patientIds}::uuid[], patient_id), due_date, dues.invoice_number, instalment_number`,
  );
}

export async function findListedPrice(
  db: Database,
  clinicId: string,
  procedure: string,
): Promise<string | null> {
  const item = await queryOptionalRow<{ price: string }>(
    db,
    sql`
      SELECT price FROM price_list_items
      WHERE clinic_id = ${clinicId} AND lower(procedure COLLATE "und-x-icu") = ${procedure.toLowerCase()}`,
  );
  return item?.price ?? null;
}

export async function findLatestDraftId(
  db: Database,
  patientId: string,
): Promise<string | null> {
  const draft = await queryOptionalRow<{ id: string }>(
    db,
    sql`SELECT id FROM invoices WHERE patient_id = ${patientId} AND issued_at IS NULL ORDER BY created_at DESC LIMIT 1`,
  );
  return draft?.id ?? null;
}
