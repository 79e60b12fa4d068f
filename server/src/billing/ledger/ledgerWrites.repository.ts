import type { OrganisationSettings } from '../../accounts/index.js';
import { buildCounterIncrement } from '../../db/counters.js';
import {
  executeStatement,
  executeStatements,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import type { AccountRow, InvoiceRow, PaymentRow } from './ledgerRows.js';

export async function deletePayments(
  db: Database,
  ids: string[],
): Promise<void> {
  await executeStatement(db, sql`DELETE FROM payments WHERE id = ANY(${ids})`);
}

export function savePaymentRow(
  db: Database,
  clinic: OrganisationSettings,
  userId: string,
  row: PaymentRow,
): Promise<void> {
  return executeStatements(db, [
    sql`
      INSERT INTO payments (
        id, clinic_id, amount_currency, patient_id, invoice_id, amount, held_amount, method, paid_at, is_deposit,
        note, reason, still_owed, receipt_number, recorded_at, recorded_by_user_id
      ) VALUES (
        ${row.id}, ${clinic.id}, ${clinic.currency}, ${row.patientId}, ${row.invoiceId}, ${row.amount},
        ${row.heldAmount}, ${row.method}, ${row.paidAt}, ${row.isDeposit},
        ${row.note}, ${row.reason}, ${row.stillOwed}, ${row.receiptNumber}, ${row.recordedAt}, ${userId}
      )
      ON CONFLICT (id) DO UPDATE SET
        amount = excluded.amount, held_amount = excluded.held_amount, method = excluded.method,
        paid_at = excluded.paid_at, is_deposit = excluded.is_deposit, note = excluded.note, reason = excluded.reason,
        still_owed = excluded.still_owed, version = payments.version + 1`,
    sql`DELETE FROM allocations WHERE payment_id = ${row.id}`,
    sql`
      INSERT INTO allocations (clinic_id, payment_id, invoice_id, amount, allocated_at)
      SELECT ${clinic.id}, ${row.id}, *
      FROM json_to_recordset(${JSON.stringify(row.allocations)}) AS rows ("invoiceId" uuid, amount numeric, "allocatedAt" timestamptz)`,
  ]);
}

export function saveInvoiceRow(
  db: Database,
  clinicId: string,
  row: InvoiceRow,
): Promise<void> {
  const writeOffIds = row.writeOffs.map(writeOff => writeOff.id);
  return executeStatements(db, [
    sql`
      UPDATE invoices SET
        subtotal = ${row.subtotal}, discount = ${row.discount}, write_off_total = ${row.writeOffTotal},
        paid_total = ${row.paidTotal}, last_paid_at = ${row.lastPaidAt}, version = version + 1
      WHERE id = ${row.id}`,
    sql`DELETE FROM write_offs WHERE invoice_id = ${row.id} AND id <> ALL(${writeOffIds})`,
    ...row.writeOffs.map(
      ({
        id,
        refundId,
        amount,
        reason,
        writtenOffAt,
        instalmentReductions,
        version,
      }) => sql`
        INSERT INTO write_offs (id, clinic_id, invoice_id, refund_id, amount, reason, written_off_at, instalment_reductions, version)
        VALUES (
          ${id}, ${clinicId}, ${row.id}, ${refundId}, ${amount}, ${reason}, ${writtenOffAt},
          ${JSON.stringify(instalmentReductions)}, ${version}
        )
        ON CONFLICT (id) DO UPDATE SET
          amount = excluded.amount, reason = excluded.reason, written_off_at = excluded.written_off_at,
          instalment_reductions = excluded.instalment_reductions, version = excluded.version`,
    ),
  ]);
}

export async function saveAccountRow(
  db: Database,
  clinicId: string,
  patientId: string,
  row: AccountRow,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO patient_accounts (patient_id, clinic_id, amount_due, credit, deposit, earliest_due_date)
      VALUES (${patientId}, ${clinicId}, ${row.amountDue}, ${row.credit}, ${row.deposit}, ${row.earliestDueDate})
      ON CONFLICT (patient_id) DO UPDATE SET
        amount_due = excluded.amount_due, credit = excluded.credit, deposit = excluded.deposit,
        earliest_due_date = excluded.earliest_due_date, version = patient_accounts.version + 1`,
  );
}

export async function takeReceiptNumber(
  db: Database,
  clinicId: string,
): Promise<number> {
  const { lastNumber } = await queryRow<{ lastNumber: number }>(
    db,
    buildCounterIncrement('receipt', clinicId),
  );
  return lastNumber;
}
