import type { MemberContext } from '../../context.js';
import type { NewAuditEntry } from '../../accounts/auditLog/auditLog.schemas.js';
import { recordAuditEntry } from '../../accounts/auditLog/auditLog.service.js';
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
