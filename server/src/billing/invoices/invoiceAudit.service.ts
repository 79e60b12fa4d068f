import { recordAuditEntry, type NewAuditEntry } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import type { Invoice } from './invoices.schemas.js';

export function recordInvoiceAuditEntry(
  context: MemberContext,
  { id, clinicId, patientId }: Invoice,
  entry: Pick<NewAuditEntry, 'action' | 'oldAmount' | 'newAmount'>,
): Promise<void> {
  return recordAuditEntry(context, {
    ...entry,
    organisationId: clinicId,
    invoiceId: id,
    patientId,
  });
}
