import { buildCounterIncrement } from '../../db/counters.js';
import { formatJsonInstant } from '../../db/json.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import type { InvoiceDetail, InvoiceLine } from './invoices.schemas.js';

/** Needs `patients` joined to `invoices`. */
export const INVOICE_COLUMNS = sql`
  invoices.id, invoices.clinic_id, patient_id, patients.name AS patient_name, number::text, status, currency,
  subtotal, discount, total, paid_total, total - paid_total AS amount_due, invoices.created_at, issued_at`;

export function findInvoice(
  db: Database,
  clinicId: string,
  id: string,
): Promise<InvoiceDetail | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${INVOICE_COLUMNS}, invoices.version, dentist_user_id,
        (SELECT display_name FROM users WHERE id = dentist_user_id) AS dentist_name,
        (
          SELECT coalesce(json_agg(json_build_object(
            'description', description, 'qty', qty, 'unitPrice', unit_price::text, 'planItemId', plan_item_id
          ) ORDER BY line_index), '[]')
          FROM invoice_lines WHERE invoice_id = invoices.id
        ) AS lines,
        (
          SELECT coalesce(json_agg(json_build_object(
            'id', id, 'invoiceId', invoice_id, 'amount', amount::text, 'method', method,
            'paidAt', ${formatJsonInstant(sql`paid_at`)}, 'recordedAt', ${formatJsonInstant(sql`recorded_at`)},
            'reason', reason, 'stillOwed', still_owed, 'addedDiscount', added_discount::text
          ) ORDER BY paid_at, amount DESC, id), '[]')
          FROM payments WHERE invoice_id = invoices.id
        ) AS payments,
        (
          SELECT coalesce(json_agg(json_build_object(
            'id', id, 'invoiceId', invoice_id, 'dueDate', due_date, 'amount', amount::text,
            'amountDue', amount_due::text, 'paidAt', ${formatJsonInstant(sql`paid_at`)}
          ) ORDER BY number), '[]')
          FROM instalments WHERE invoice_id = invoices.id
        ) AS instalments
      FROM invoices
      LEFT JOIN patients ON patients.id = invoices.patient_id
      WHERE invoices.clinic_id = ${clinicId} AND invoices.id = ${id}`,
  );
}

export async function lockInvoice(
  db: Database,
  clinicId: string,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT 1 FROM invoices WHERE clinic_id = ${clinicId} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

interface DraftValues extends Pick<
  InvoiceDetail,
  | 'clinicId'
  | 'patientId'
  | 'dentistUserId'
  | 'currency'
  | 'subtotal'
  | 'discount'
  | 'paidTotal'
  | 'createdAt'
> {
  appointmentId: string | null;
}

export function insertDraft(
  db: Database,
  values: DraftValues,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO invoices (
        clinic_id, patient_id, appointment_id, dentist_user_id, currency, subtotal, discount, paid_total, created_at
      ) VALUES (
        ${values.clinicId}, ${values.patientId}, ${values.appointmentId}, ${values.dentistUserId},
        ${values.currency}, ${values.subtotal}, ${values.discount}, ${values.paidTotal}, ${values.createdAt}
      )
      RETURNING id`,
  );
}

export async function updateInvoice(
  db: Database,
  {
    id,
    subtotal,
    discount,
    dentistUserId,
  }: Pick<InvoiceDetail, 'id' | 'subtotal' | 'discount' | 'dentistUserId'>,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE invoices
      SET subtotal = ${subtotal}, discount = ${discount}, dentist_user_id = ${dentistUserId}, version = version + 1
      WHERE id = ${id}`,
  );
}

export async function replaceLines(
  db: Database,
  clinicId: string,
  invoiceId: string,
  lines: InvoiceLine[],
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM invoice_lines WHERE invoice_id = ${invoiceId}`,
  );
  await executeStatement(
    db,
    sql`
      INSERT INTO invoice_lines (clinic_id, invoice_id, description, qty, unit_price, plan_item_id, line_index)
      SELECT ${clinicId}, ${invoiceId}, lines.*
      FROM unnest(
        ${lines.map(line => line.description)}::text[],
        ${lines.map(line => line.qty)}::int[],
        ${lines.map(line => line.unitPrice)}::numeric[],
        ${lines.map(line => line.planItemId)}::uuid[]
      ) WITH ORDINALITY AS lines`,
  );
}

export async function markIssued(
  db: Database,
  clinicId: string,
  id: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH counter AS (${buildCounterIncrement('invoice', clinicId)})
      UPDATE invoices SET number = counter.last_number, issued_at = ${now}, version = version + 1
      FROM counter
      WHERE id = ${id}`,
  );
}

export async function markVoid(
  db: Database,
  id: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH released_lines AS (UPDATE invoice_lines SET plan_item_id = NULL WHERE invoice_id = ${id})
      UPDATE invoices SET voided_at = ${now} WHERE id = ${id}`,
  );
}

export async function recalculatePaidTotal(
  db: Database,
  id: string,
  fractionDigits: number,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE invoices SET (paid_total, last_paid_at) = (
        SELECT round(coalesce(sum(amount), 0), ${fractionDigits}), max(paid_at)
        FROM payments WHERE invoice_id = invoices.id
      )
      WHERE id = ${id}`,
  );
}

export async function deleteInvoice(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM invoices WHERE id = ${id}`);
}

export async function eraseFreeText(
  db: Database,
  clinicId: string,
  patientId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH void_invoices AS (
        SELECT id FROM invoices WHERE clinic_id = ${clinicId} AND patient_id = ${patientId} AND voided_at IS NOT NULL
      ), erased_lines AS (
        UPDATE invoice_lines SET description = '' WHERE invoice_id IN (SELECT id FROM void_invoices)
      )
      UPDATE payments SET reason = NULL WHERE invoice_id IN (SELECT id FROM void_invoices)`,
  );
}
