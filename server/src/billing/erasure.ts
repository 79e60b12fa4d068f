import type { Context, MemberContext } from '../context.js';
import { deleteInBatches } from '../db/deleteInBatches.js';
import { executeStatements, queryRows, sql } from '../db/query.js';
import { ConflictError } from '../http/errors.js';
import { eraseStoredResponses } from '../http/idempotency.js';
import { eraseFreeText } from './invoices/invoices.repository.js';

/** Void invoices and their payments keep their amounts, without the patient or any text that could identify them. */
export async function erasePatient(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  const { db, organisation } = context;
  const invoices = await queryRows<{ id: string; status: string }>(
    db,
    sql`SELECT id, status FROM invoices WHERE patient_id = ${patientId}`,
  );
  if (invoices.some(invoice => invoice.status !== 'void')) {
    throw new ConflictError(
      'patient_has_invoices',
      `patient ${patientId} has invoices that are not void`,
    );
  }
  await eraseStoredResponses(
    context,
    invoices.map(invoice => invoice.id),
  );
  await eraseFreeText(db, organisation.id, patientId);
}

export async function eraseOrganisation(
  { db }: Context,
  id: string,
): Promise<void> {
  await deleteInBatches(db, sql`invoices`, sql`clinic_id = ${id}`);
  await executeStatements(db, [
    sql`DELETE FROM invoice_counters WHERE clinic_id = ${id}`,
    sql`DELETE FROM expenses WHERE clinic_id = ${id}`,
  ]);
}
