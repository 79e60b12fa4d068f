import type { Context, MemberContext } from '../context.js';
import { deleteInBatches } from '../db/deleteInBatches.js';
import { executeStatements, sql } from '../db/query.js';
import { ConflictError } from '../http/errors.js';
import { eraseStoredResponses } from '../http/idempotency.js';
import { lockLedger } from './ledger/ledger.service.js';
import { getCredit, getDeposit } from './ledger/ledgerFigures.js';

/** Void invoices and payments keep their amounts, without the patient or any text that could identify them. */
export async function erasePatient(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  const ledger = await lockLedger(context, patientId);
  if (ledger.invoices.some(invoice => !invoice.isVoid)) {
    throw new ConflictError(
      'patient_has_invoices',
      `patient ${patientId} has invoices that are not void`,
    );
  }
  if (getCredit(ledger).plus(getDeposit(ledger)).gt(0)) {
    throw new ConflictError(
      'patient_has_credit',
      `patient ${patientId} has credit or a deposit that must be refunded`,
    );
  }
  const invoiceIds = ledger.invoices.map(invoice => invoice.id);
  await eraseStoredResponses(context, invoiceIds);
  await executeStatements(context.db, [
    sql`UPDATE invoice_lines SET description = '' WHERE invoice_id = ANY(${invoiceIds})`,
    sql`UPDATE write_offs SET reason = '' WHERE invoice_id = ANY(${invoiceIds})`,
    sql`UPDATE payments SET reason = NULL, note = '' WHERE patient_id = ${patientId}`,
  ]);
}

export async function eraseOrganisation(
  { db }: Context,
  id: string,
): Promise<void> {
  await deleteInBatches(db, sql`payments`, sql`clinic_id = ${id}`);
  await deleteInBatches(db, sql`invoices`, sql`clinic_id = ${id}`);
  await executeStatements(db, [
    sql`DELETE FROM invoice_counters WHERE clinic_id = ${id}`,
    sql`DELETE FROM receipt_counters WHERE clinic_id = ${id}`,
    sql`DELETE FROM expenses WHERE clinic_id = ${id}`,
  ]);
}
