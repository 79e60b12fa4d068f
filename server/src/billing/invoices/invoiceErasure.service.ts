import type { MemberContext } from '../../context.js';
import { eraseFreeText } from './invoices.repository.js';

/** Removes the text that could identify a patient or a treatment from their void invoices. Amounts stay. */
export function erasePatientInvoices(
  { db, organisation }: MemberContext,
  patientId: string,
): Promise<void> {
  return eraseFreeText(db, organisation.id, patientId);
}
