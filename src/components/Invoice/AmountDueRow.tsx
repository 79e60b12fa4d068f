import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Invoice } from '../../services/api/generated';
import { formatMoney } from '../../utils/money';
import { InfoRow } from '../common';

/** Shows what is still due, or the credit. Renders nothing for a settled, draft or void invoice. */
export function AmountDueRow({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const amountDue = new Big(invoice.amountDue);
  if (
    amountDue.eq(0) ||
    invoice.status === 'draft' ||
    invoice.status === 'void'
  ) {
    return null;
  }
  const isCredit = amountDue.lt(0);
  return (
    <InfoRow
      label={isCredit ? t('money.credit') : t('money.due')}
      value={formatMoney(amountDue.abs(), organisation)}
      valueColor={isCredit ? 'success' : 'warning'}
    />
  );
}
