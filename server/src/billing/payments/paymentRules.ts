import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { ForbiddenError, InvalidFieldError } from '../../http/errors.js';
import { parseAmountField, sumAmounts } from '../../shared/money.js';
import { getDayRange, getLocalDate } from '../../shared/time.js';
import type { Payment } from '../invoices/invoices.schemas.js';
import { hasPermission } from '../../http/permissions.js';

export type PaymentKind = 'payment' | 'refund';

/** Requests state a refund's amount as a positive number; it is stored as a negative one. */
export function parseSignedAmount(
  { organisation }: MemberContext,
  kind: PaymentKind,
  input: string,
): string {
  const amount = parseAmountField('amount', input, organisation.fractionDigits);
  return kind === 'refund' ? `-${amount}` : amount;
}

export function isRefund({ amount }: Pick<Payment, 'amount'>): boolean {
  return new Big(amount).lt(0);
}

/** The cash of an earlier day has been counted, so only an owner may change that day's payments. */
export function assertDayWritable(
  { now, role, organisation }: MemberContext,
  instant: string,
): void {
  const date = getLocalDate(instant, organisation.timeZone);
  const isEarlierDay = date < getLocalDate(now, organisation.timeZone);
  if (
    isEarlierDay &&
    !hasPermission(role, organisation.type, 'organisation.administer')
  ) {
    throw new ForbiddenError(
      `role ${role} cannot change the payments of the earlier day ${date}`,
    );
  }
}

export function assertPaidAtAllowed(
  context: MemberContext,
  paidAt: string,
): void {
  if (new Date(paidAt) > context.now) {
    throw new InvalidFieldError(
      'paidAt',
      'in_future',
      `paidAt must not be in the future, received ${paidAt}`,
    );
  }
  assertDayWritable(context, paidAt);
}

/** Throws a 422 when the refunds among an invoice's `payments` exceed the others, now or at the end of an earlier day. */
export function assertNetPaymentsNotNegative(
  payments: Pick<Payment, 'amount' | 'paidAt'>[],
  timeZone: string,
): void {
  const netTotal = sumAmounts(payments.map(payment => payment.amount));
  if (netTotal.lt(0)) {
    throw new InvalidFieldError(
      'amount',
      'refunds_exceed_payments',
      `net payments must not be negative, and would be ${netTotal.toFixed()}`,
    );
  }
  for (const refund of payments.filter(isRefund)) {
    const date = getLocalDate(refund.paidAt, timeZone);
    const endOfDay = getDayRange(date, timeZone).end.toISOString();
    const earlierPayments = payments.filter(
      payment => payment.paidAt < endOfDay,
    );
    if (sumAmounts(earlierPayments.map(payment => payment.amount)).lt(0)) {
      throw new InvalidFieldError(
        'paidAt',
        'refund_before_payment',
        `net payments would be negative at the end of ${date}`,
      );
    }
  }
}
