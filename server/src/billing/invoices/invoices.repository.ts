import type { OrganisationSettings } from '../../accounts/index.js';
import { buildCounterIncrement } from '../../db/counters.js';
import { formatJsonInstant } from '../../db/json.js';
import {
  executeStatement,
  queryOptionalRow,
  queryPreparedRows,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import { getLocalDate } from '../../shared/time.js';
import type {
  Invoice,
  InvoiceDetail,
  InvoiceLine,
  Payment,
  StoredInvoice,
} from './invoices.schemas.js';
import {
  IS_INVOICE_REFUNDED,
  PAYMENT_COLUMNS,
  selectInvoiceDescription,
} from './invoices.sql.js';

/** Needs `patients` joined to `invoices`. */
export const INVOICE_COLUMNS = sql`
  invoices.id, invoices.clinic_id, patient_id, number::text, status, currency,
  (SELECT name FROM patients WHERE id = invoices.patient_id) AS patient_name,
  subtotal, discount, write_off_total, total, paid_total, total - least(paid_total, total) AS amount_due,
  ${IS_INVOICE_REFUNDED} AS is_refunded, ${selectInvoiceDescription(sql`invoices.id`)} AS description,
  invoices.created_at, issued_at`;

/** Lists the payments that were recorded on the invoice or have an allocation to it. */
function listInvoicePayments(
  db: Database,
  invoiceId: string,
): Promise<Payment[]> {
  return queryPreparedRows(
    db,
    sql`
      SELECT ${PAYMENT_COLUMNS} FROM payments
      WHERE id IN (
        SELECT id FROM payments WHERE invoice_id = ${invoiceId}
        UNION SELECT payment_id FROM allocations WHERE invoice_id = ${invoiceId}
      )
      ORDER BY paid_at, amount DESC, id`,
  );
}

export async function findInvoice(
  db: Database,
  clinicId: string,
  id: string,
): Promise<StoredInvoice | undefined> {
  const invoice = await queryOptionalRow<Omit<StoredInvoice, 'payments'>>(
    db,
    sql`
      SELECT ${INVOICE_COLUMNS}, invoices.version, dentist_user_id,
        (SELECT display_name FROM users WHERE id = dentist_user_id) AS dentist_name,
        round(coalesce(balances.balance, 0), scale(subtotal)) AS patient_balance,
        round(coalesce(balances.deposit, 0), scale(subtotal)) AS patient_deposit,
        (
          SELECT coalesce(json_agg(json_build_object(
            'description', description, 'qty', qty, 'unitPrice', unit_price::text, 'planItemId', plan_item_id,
            'dentistUserId', invoice_lines.dentist_user_id,
            'dentistName', (SELECT display_name FROM users WHERE id = invoice_lines.dentist_user_id)
          ) ORDER BY line_index), '[]')
          FROM invoice_lines WHERE invoice_id = invoices.id
        ) AS lines,
        (
          SELECT coalesce(json_agg(json_build_object(
            'id', id, 'invoiceId', invoice_id, 'refundId', refund_id, 'amount', amount::text, 'reason', reason,
            'writtenOffAt', ${formatJsonInstant(sql`written_off_at`)}, 'version', version
          ) ORDER BY sequence_number), '[]')
          FROM write_offs WHERE invoice_id = invoices.id
        ) AS write_offs,
        (
          SELECT coalesce(json_agg(json_build_object(
            'id', id, 'invoiceId', invoice_id, 'dueDate', due_date, 'amount', amount::text,
            'amountDue', amount_due::text, 'paidAt', ${formatJsonInstant(sql`paid_at`)}
          ) ORDER BY number), '[]')
          FROM instalments WHERE invoice_id = invoices.id
        ) AS instalments
      FROM invoices
      LEFT JOIN patient_balances balances USING (patient_id)
      WHERE invoices.clinic_id = ${clinicId} AND invoices.id = ${id}`,
  );
  return invoice && { ...invoice, payments: await listInvoicePayments(db, id) };
}

export function findInvoicePatient(
  db: Database,
  clinicId: string,
  id: string,
): Promise<Pick<Invoice, 'patientId'> | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT patient_id FROM invoices WHERE clinic_id = ${clinicId} AND id = ${id}`,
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
  | 'writeOffTotal'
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
        clinic_id, patient_id, appointment_id, dentist_user_id, currency, subtotal, discount, paid_total,
        write_off_total, created_at
      ) VALUES (
        ${values.clinicId}, ${values.patientId}, ${values.appointmentId}, ${values.dentistUserId},
        ${values.currency}, ${values.subtotal}, ${values.discount}, ${values.paidTotal},
        ${values.writeOffTotal}, ${values.createdAt}
      )
      RETURNING id`,
  );
}

export async function updateInvoice(
  db: Database,
  { id, dentistUserId }: Pick<InvoiceDetail, 'id' | 'dentistUserId'>,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE invoices SET dentist_user_id = ${dentistUserId}, version = version + 1 WHERE id = ${id}`,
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
      INSERT INTO invoice_lines (clinic_id, invoice_id, description, qty, unit_price, plan_item_id, dentist_user_id, line_index)
      SELECT ${clinicId}, ${invoiceId}, lines.*
      FROM unnest(
        ${lines.map(line => line.description)}::text[],
        ${lines.map(line => line.qty)}::int[],
        ${lines.map(line => line.unitPrice)}::numeric[],
        ${lines.map(line => line.planItemId)}::uuid[],
        ${lines.map(line => line.dentistUserId)}::uuid[]
      ) WITH ORDINALITY AS lines`,
  );
}

export async function markIssued(
  db: Database,
  clinic: OrganisationSettings,
  id: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH counter AS (${buildCounterIncrement('invoice', clinic.id)})
      UPDATE invoices SET
        number = counter.last_number, issued_at = ${now}, issue_date = ${getLocalDate(now, clinic.timeZone)},
        version = version + 1
      FROM counter
      WHERE id = ${id}`,
  );
}

export async function markVoid(
  db: Database,
  id: string,
  now: Date,
  paymentsReleased: boolean,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH released_lines AS (UPDATE invoice_lines SET plan_item_id = NULL WHERE invoice_id = ${id})
      UPDATE invoices SET voided_at = ${now}, payments_released = ${paymentsReleased}, version = version + 1 WHERE id = ${id}`,
  );
}

export async function deleteInvoice(db: Database, id: string): Promise<void> {
  await executeStatement(db, sql`DELETE FROM invoices WHERE id = ${id}`);
}
