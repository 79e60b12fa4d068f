import { useTranslation } from 'react-i18next';
import type { InvoiceStatus } from '../../services/api/generated';
import type { Tone } from '../../styles';
import { StatusBadge } from '../common';

const INVOICE_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  issued: 'info',
  partly_paid: 'warning',
  paid: 'success',
  void: 'danger',
};

export function InvoiceBadge({ status }: { status: InvoiceStatus }) {
  const { t } = useTranslation();
  return (
    <StatusBadge
      label={t(`money.statuses.${status}`)}
      tone={INVOICE_TONES[status]}
    />
  );
}
