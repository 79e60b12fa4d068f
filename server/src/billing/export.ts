import type { OrganisationSettings } from '../accounts/index.js';
import {
  buildLinkedCondition,
  buildUserName,
  CLINIC_COLUMN,
  DENTIST_COLUMN,
  PATIENT_NAME_COLUMNS,
} from '../db/exportColumns.js';
import { sql } from '../db/query.js';
import type { ExportPart } from '../domain.js';

const INVOICE_NUMBER_COLUMN = sql`(SELECT number FROM invoices WHERE invoices.id = invoice_id) AS invoice_number`;

export function buildOrganisationExport({
  id,
  type,
}: OrganisationSettings): ExportPart {
  if (type !== 'clinic') {
    return { tables: {} };
  }
  return {
    tables: {
      invoices: sql`
      SELECT id, number, ${PATIENT_NAME_COLUMNS}, appointment_id, ${DENTIST_COLUMN}, status, currency,
        subtotal, discount, total, paid_total, created_at, issued_at, voided_at, write_off_total
      FROM invoices WHERE clinic_id = ${id} ORDER BY number, id`,
      invoice_lines: sql`
      SELECT invoice_id, number AS invoice_number, description, qty, unit_price, plan_item_id,
        ${buildUserName(sql`invoice_lines.dentist_user_id`)} AS dentist
      FROM invoices JOIN invoice_lines ON invoice_id = id
      WHERE invoices.clinic_id = ${id} ORDER BY number, id, line_index`,
      payments: sql`
      SELECT id, invoice_id, ${INVOICE_NUMBER_COLUMN}, ${PATIENT_NAME_COLUMNS}, amount, method, paid_at,
        reason AS refund_reason, still_owed, recorded_at, ${buildUserName(sql`recorded_by_user_id`)} AS recorded_by,
        receipt_number, is_deposit, note
      FROM payments WHERE clinic_id = ${id} ORDER BY paid_at, id`,
      allocations: sql`
      SELECT payment_id, invoice_id, ${INVOICE_NUMBER_COLUMN}, amount, allocated_at
      FROM allocations WHERE clinic_id = ${id} ORDER BY allocated_at, sequence_number`,
      write_offs: sql`
      SELECT id, invoice_id, ${INVOICE_NUMBER_COLUMN}, amount, reason, written_off_at, refund_id
      FROM write_offs WHERE clinic_id = ${id} ORDER BY sequence_number`,
      instalments: sql`
      SELECT instalments.id, invoice_id, invoices.number AS invoice_number, ${PATIENT_NAME_COLUMNS},
        instalments.number, due_date, amount, amount_due, paid_at
      FROM invoices JOIN instalments ON invoice_id = invoices.id
      WHERE invoices.clinic_id = ${id} ORDER BY invoices.number, instalments.number`,
      expenses: sql`
      SELECT id, date, category, amount, note, partner_payment_id, payout_id
      FROM expenses WHERE clinic_id = ${id} ORDER BY date, id`,
    },
  };
}

/** Exports the data that a linked user can read in the app: no drafts, void invoices or refund reasons. */
export function buildUserExport(userId: string): ExportPart {
  const isVisibleInvoice = sql`${buildLinkedCondition(userId)} AND status NOT IN ('draft', 'void')`;
  return {
    tables: {
      invoices: sql`
      SELECT id, number, ${PATIENT_NAME_COLUMNS}, ${CLINIC_COLUMN}, status, currency, discount, total, paid_total, issued_at
      FROM invoices WHERE ${isVisibleInvoice} ORDER BY issued_at, id`,
      invoice_lines: sql`
      SELECT invoice_id, number AS invoice_number, description, qty, unit_price
      FROM invoices JOIN invoice_lines ON invoice_id = id
      WHERE ${isVisibleInvoice} ORDER BY issued_at, id, line_index`,
      payments: sql`
      SELECT invoice_id, ${INVOICE_NUMBER_COLUMN}, amount, method, paid_at, ${PATIENT_NAME_COLUMNS}, receipt_number, is_deposit
      FROM payments WHERE ${buildLinkedCondition(userId)} ORDER BY paid_at, id`,
      instalments: sql`
      SELECT invoice_id, invoices.number AS invoice_number, due_date, amount, amount_due
      FROM invoices JOIN instalments ON invoice_id = invoices.id
      WHERE ${isVisibleInvoice} ORDER BY due_date, instalments.id`,
    },
  };
}
