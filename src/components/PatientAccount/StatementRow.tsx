import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type {
  StatementEntry,
  StatementEntryType,
} from '../../services/api/generated';
import { formatInstantDate } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import {
  formatAmount,
  isPositiveAmount,
  type CurrencyFormat,
} from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { DenseRow, type DenseRowProps } from '../common';
import { formatReceiptNumber } from '../Payment/paymentText';

const ENTRY_STYLES: Record<
  StatementEntryType,
  Pick<DenseRowProps, 'icon' | 'iconColor' | 'valueColor'>
> = {
  invoice: { icon: 'document-text-outline' },
  kept_on_void: { icon: 'ban-outline', iconColor: 'textSecondary' },
  payment: {
    icon: 'arrow-down-circle-outline',
    iconColor: 'success',
    valueColor: 'success',
  },
  deposit: { icon: 'lock-closed-outline', valueColor: 'primary' },
  deposit_applied: {
    icon: 'lock-open-outline',
    iconColor: 'success',
    valueColor: 'success',
  },
  deposit_refund: { icon: 'arrow-undo-outline', valueColor: 'primary' },
  write_off: { icon: 'remove-circle-outline', iconColor: 'textSecondary' },
  refund: {
    icon: 'arrow-undo-outline',
    iconColor: 'danger',
    valueColor: 'danger',
  },
};

interface StatementRowProps extends Pick<DenseRowProps, 'action' | 'onPress'> {
  entry: StatementEntry;
  clinic: CurrencyFormat & { timeZone: string };
}

function formatTitle({
  type,
  description,
  method,
  note,
}: StatementEntry): string {
  if (type === 'invoice') {
    return description;
  }
  const kind =
    type === 'payment'
      ? method && i18n.t(`patientAccount.paymentsBy.${method}`)
      : i18n.t(`patientAccount.entries.${type}`);
  return joinDetails(kind, note);
}

function formatRunningBalance(
  { type, balance }: StatementEntry,
  currencyFormat: CurrencyFormat,
): string | undefined {
  if (balance === null) {
    return type === 'deposit' ? i18n.t('patientAccount.held') : undefined;
  }
  if (new Big(balance).eq(0)) {
    return i18n.t('patients.balance.settled');
  }
  return i18n.t(
    isPositiveAmount(balance)
      ? 'patients.balance.owed'
      : 'patients.balance.credit',
    {
      amount: formatAmount(new Big(balance).abs(), currencyFormat),
    },
  );
}

export function StatementRow({
  entry,
  clinic,
  ...rowProps
}: StatementRowProps) {
  const { t } = useTranslation();
  const { type, method, invoiceNumber } = entry;
  return (
    <DenseRow
      {...rowProps}
      {...ENTRY_STYLES[type]}
      title={formatTitle(entry)}
      subtitle={joinDetails(
        formatInstantDate(entry.occurredAt, clinic.timeZone, 'dayAndMonth'),
        type !== 'payment' && method && t(`money.methods.${method}`),
        invoiceNumber && t('money.invoiceNumber', { number: invoiceNumber }),
        formatReceiptNumber(entry.receiptNumber),
      )}
      value={formatAmount(entry.amount, clinic)}
      caption={formatRunningBalance(entry, clinic)}
    />
  );
}
