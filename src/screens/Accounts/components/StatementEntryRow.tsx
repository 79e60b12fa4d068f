import { DenseRow } from '../../../components/common';
import {
  formatCaseReference,
  formatChargedWork,
} from '../../../components/LabCase/chargedCaseText';
import type {
  PartnerPaymentStatus,
  PartnerStatementEntry,
} from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';
import { i18n } from '../../../utils/language/i18n';
import {
  formatAmount,
  isPositiveAmount,
  type CurrencyFormat,
} from '../../../utils/money';
import { isolateLtr, joinDetails } from '../../../utils/text';

interface StatementEntryRowProps {
  entry: PartnerStatementEntry;
  currencyFormat: CurrencyFormat;
  paymentStatus?: PartnerPaymentStatus;
  onPress(): void;
}

function formatTitle({
  type,
  labCase,
  order,
  method,
  reason,
}: PartnerStatementEntry): string {
  if (labCase) {
    return formatChargedWork(labCase);
  }
  if (order) {
    return i18n.t('partnerAccounts.order', {
      number: isolateLtr(`#${order.number}`),
    });
  }
  if (method) {
    return i18n.t(`partnerAccounts.paymentsBy.${method}`);
  }
  // The erasure of a provider removes its reasons.
  return (
    reason ||
    i18n.t(`partnerAccounts.${type === 'credit' ? 'credit' : 'charge'}.name`)
  );
}

function formatCaption(
  { type }: PartnerStatementEntry,
  paymentStatus: PartnerPaymentStatus,
): string | undefined {
  if (type === 'charge' || type === 'credit') {
    return i18n.t(`partnerAccounts.${type}.name`);
  }
  if (type === 'price_change') {
    return i18n.t('partnerAccounts.priceChange');
  }
  return paymentStatus === 'confirmed'
    ? undefined
    : i18n.t(`partnerAccounts.statuses.${paymentStatus}`);
}

export function StatementEntryRow({
  entry,
  currencyFormat,
  paymentStatus = 'confirmed',
  onPress,
}: StatementEntryRowProps) {
  const { date, labCase, amount } = entry;
  return (
    <DenseRow
      title={formatTitle(entry)}
      subtitle={joinDetails(
        formatDate(date, 'dayAndMonth'),
        labCase && formatCaseReference(labCase),
      )}
      value={formatAmount(amount, currencyFormat)}
      valueColor={isPositiveAmount(amount) ? 'text' : 'success'}
      caption={formatCaption(entry, paymentStatus)}
      captionColor={paymentStatus === 'disputed' ? 'danger' : undefined}
      onPress={onPress}
    />
  );
}
