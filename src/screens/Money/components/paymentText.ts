import type { TFunction } from 'i18next';
import type { Payment } from '../../../services/api/generated';
import { formatInstantTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { isRefund } from './paymentForm';

/** Example: `Cash`, or `Refund · Cash`. */
export function formatPaymentKind(t: TFunction, payment: Payment): string {
  return joinDetails(
    isRefund(payment) && t('money.refund'),
    t(`money.methods.${payment.method}`),
  );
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
