import type { Invoice } from '../../services/api/generated';
import { StatusBadge } from '../common';
import { formatInvoiceStatus, getInvoiceTone } from './invoiceText';

export function InvoiceBadge({
  invoice,
}: {
  invoice: Pick<Invoice, 'status' | 'isRefunded'>;
}) {
  return (
    <StatusBadge
      label={formatInvoiceStatus(invoice)}
      tone={getInvoiceTone(invoice)}
    />
  );
}
