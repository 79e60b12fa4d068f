import Big from 'big.js';
import type {
  InvoiceDetail,
  Organisation,
  Payment,
  PaymentMethod,
} from '../../services/api/generated';
import { getInstant, getLocalDate, getToday } from '../../utils/dates';
import { isPositiveAmount } from '../../utils/money';

export interface PaymentValues {
  amount: string;
  method: PaymentMethod;
  date: string;
}

export function isRefund({ amount }: Pick<Payment, 'amount'>): boolean {
  return new Big(amount).lt(0);
}

export function getNewPaymentValues(
  amount: Big.BigSource,
  { fractionDigits, timeZone }: Organisation,
  method: PaymentMethod = 'cash',
): PaymentValues {
  return {
    amount: isPositiveAmount(amount)
      ? new Big(amount).toFixed(fractionDigits)
      : '',
    method,
    date: getToday(timeZone),
  };
}

export function getPaymentValues(
  payment: Payment,
  { fractionDigits, timeZone }: Organisation,
): PaymentValues {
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

/** A refund defaults to the method of the latest payment. */
export function getRefundMethod({ payments }: InvoiceDetail): PaymentMethod {
  return (
    payments.filter(payment => !isRefund(payment)).at(-1)?.method ?? 'cash'
  );
}
