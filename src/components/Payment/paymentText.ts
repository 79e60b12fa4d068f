import type { Payment } from '../../services/api/generated';
import { formatInstantTime } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import { joinDetails } from '../../utils/text';
import { isRefund } from './paymentForm';

/** Example: `Cash`, `Deposit · Card` or `Refund · Cash`. */
export function formatPaymentKind(payment: Payment): string {
  return joinDetails(
    isRefund(payment)
      ? i18n.t('money.refund')
      : payment.isDeposit && i18n.t('patientAccount.deposit'),
    i18n.t(`money.methods.${payment.method}`),
  );
}

/** Returns undefined for a refund, which has no receipt. */
export function formatReceiptNumber(number: number | null): string | undefined {
  return number === null
    ? undefined
    : i18n.t('patientAccount.receiptNumber', { number });
}

/** Returns undefined for a backdated payment, whose time of day nobody entered. */
export function formatPaymentTime(
  { paidAt, recordedAt }: Payment,
  timeZone: string,
): string | undefined {
  return paidAt === recordedAt
    ? formatInstantTime(paidAt, timeZone)
    : undefined;
}
