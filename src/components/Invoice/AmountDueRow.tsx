import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../services/api/generated';
import { formatMoney, type CurrencyFormat } from '../../utils/money';
import { InfoRow } from '../common';

interface AmountDueRowProps {
  invoice: Pick<Invoice, 'status' | 'amountDue'>;
  currencyFormat: CurrencyFormat;
}

/** Shows what is still due, or the credit. Renders nothing for a settled, draft or void invoice. */
export function AmountDueRow({ invoice, currencyFormat }: AmountDueRowProps) {
  const { t } = useTranslation();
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
      value={formatMoney(amountDue.abs(), currencyFormat)}
      valueColor={isCredit ? 'success' : 'warning'}
    />
  );
}
