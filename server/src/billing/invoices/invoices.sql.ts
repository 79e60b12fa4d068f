import { sql, type Sql } from '../../db/query.js';

/** The fields of `Payment`, from `payments`. */
export const PAYMENT_COLUMNS = sql`
  payments.id, payments.patient_id, payments.invoice_id, payments.amount, method, paid_at, recorded_at, reason,
  still_owed, is_deposit, payments.note, receipt_number, payments.version,
  (
    SELECT coalesce(json_agg(json_build_object('invoiceId', id, 'invoiceNumber', number::text, 'amount', net_amount::text) ORDER BY number), '[]')
    FROM (SELECT invoice_id AS id, sum(amount) AS net_amount FROM allocations WHERE payment_id = payments.id GROUP BY 1) totals
    JOIN invoices USING (id)
    WHERE net_amount <> 0
  ) AS allocations`;

/** The `isRefunded` of a row of `invoices`. */
export const IS_INVOICE_REFUNDED = sql`(
  paid_total = 0 AND status IN ('paid', 'void') AND NOT payments_released
  AND EXISTS (SELECT FROM payments WHERE invoice_id = invoices.id AND amount < 0)
)`;

export function selectInvoiceDescription(invoiceId: Sql): Sql {
  return sql`(
    SELECT coalesce(left(string_agg(nullif(description, ''), ' · ' ORDER BY line_index), 200), '')
    FROM invoice_lines WHERE invoice_lines.invoice_id = ${invoiceId}
  )`;
}
