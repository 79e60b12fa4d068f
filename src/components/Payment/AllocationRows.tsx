import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Payment } from '../../services/api/generated';
import { formatMoney } from '../../utils/money';
import { InfoRow } from '../common';

/** The invoices that a payment covers, each with its part of the amount. */
export function AllocationRows({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  return payment.allocations.map(({ invoiceId, invoiceNumber, amount }) => (
    <InfoRow
      key={invoiceId}
      icon="document-text-outline"
      label={t('money.invoiceNumber', { number: invoiceNumber })}
      value={formatMoney(amount, organisation)}
    />
  ));
}
