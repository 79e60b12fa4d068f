import Big from 'big.js';
import type { MemberContext } from '../../context.js';
import { ForbiddenError, InvalidFieldError } from '../../http/errors.js';
import { hasPermission } from '../../http/permissions.js';
import { parseAmountField } from '../../shared/money.js';
import { getLocalDate } from '../../shared/time.js';

export type PaymentKind = 'payment' | 'refund';

/** Requests state a refund's amount as a positive number; it is stored as a negative one. */
export function parseSignedAmount(
  { organisation }: MemberContext,
  kind: PaymentKind,
  input: string,
): Big {
  const amount = parseAmountField('amount', input, organisation.fractionDigits);
  return new Big(kind === 'refund' ? `-${amount}` : amount);
}

export function isRefund({ amount }: { amount: Big.BigSource }): boolean {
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
