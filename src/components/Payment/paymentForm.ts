import Big from 'big.js';
import type {
  Invoice,
  Organisation,
  Payment,
  PaymentMethod,
} from '../../services/api/generated';
import { getInstant, getLocalDate, getToday } from '../../utils/dates';

export interface PaymentValues {
  amount: string;
  method: PaymentMethod;
  date: string;
}

export function isRefund({ amount }: Pick<Payment, 'amount'>): boolean {
  return new Big(amount).lt(0);
}

/** Returns the values of `payment`, or those of a new one for `suggestedAmount`. */
export function getPaymentValues(
  payment: Payment | undefined,
  suggestedAmount: string,
  { fractionDigits, timeZone }: Organisation,
): PaymentValues {
  if (!payment) {
    return {
      amount: suggestedAmount,
      method: 'cash',
      date: getToday(timeZone),
    };
  }
  return {
    amount: new Big(payment.amount).abs().toFixed(fractionDigits),
    method: payment.method,
    date: getLocalDate(payment.paidAt, timeZone),
  };
}

/** Sends `paidAt` only for a changed date, so that the server's clock dates a new payment and a correction keeps its time. */
export function getPaymentBody(
  { amount, method, date }: PaymentValues,
  initialValues: PaymentValues,
  timeZone: string,
) {
  // Noon today can still be in the future.
  const time = date === getToday(timeZone) ? '00:00' : '12:00';
  return {
    amount,
    method,
    paidAt:
      date === initialValues.date
        ? undefined
        : getInstant(date, time, timeZone),
  };
}

/** Returns the money that the clinic holds and is not owed: a credit, or the net payments of a void invoice. */
export function getOverpaidAmount({
  status,
  paidTotal,
  total,
}: Invoice): Big | undefined {
  const amount = new Big(paidTotal).minus(status === 'void' ? 0 : total);
  return amount.gt(0) ? amount : undefined;
}
