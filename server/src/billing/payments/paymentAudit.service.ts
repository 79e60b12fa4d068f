import { recordAuditEntry, type NewAuditEntry } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import type { Payment } from '../invoices/invoices.schemas.js';

export function recordPaymentAuditEntry(
  context: MemberContext,
  { invoiceId, patientId }: Payment,
  entry: Pick<NewAuditEntry, 'action' | 'oldAmount' | 'newAmount'>,
): Promise<void> {
  return recordAuditEntry(context, {
    ...entry,
    organisationId: context.organisation.id,
    invoiceId: invoiceId ?? undefined,
    patientId,
  });
}
