import Big from 'big.js';
import { clampAmount } from '../../shared/money.js';
import type { Invoice, Payment } from '../invoices/invoices.schemas.js';
import { isRefund } from './paymentRules.js';

/** A correction removes the old payment and adds the new one. */
interface PaymentChange {
  removed?: Payment;
  added?: Pick<Payment, 'amount' | 'stillOwed'>;
}

/**
 * Returns the invoice's discount after `change`, and the part of it that the added payment caused.
 * A refund first uses up the credit. The rest goes to the discount unless it is still owed, so that it creates no debt.
 */
export function calculateDiscount(
  invoice: Invoice,
  { removed, added }: PaymentChange,
  fractionDigits: number,
): { discount: string; addedDiscount: string } {
  if (
    removed &&
    removed.amount === added?.amount &&
    removed.stillOwed === added.stillOwed
  ) {
    return { discount: invoice.discount, addedDiscount: removed.addedDiscount };
  }
  // A correction of the invoice can have lowered the discount since the removed refund raised it.
  const baseDiscount = clampAmount(
    new Big(invoice.discount).minus(removed?.addedDiscount ?? 0),
    invoice.discount,
  );

  let addedDiscount = new Big(0);
  if (
    added &&
    isRefund(added) &&
    !added.stillOwed &&
    invoice.status !== 'void'
  ) {
    const refundAmount = new Big(added.amount).abs();
    const paidTotal = new Big(invoice.paidTotal).minus(removed?.amount ?? 0);
    const credit = paidTotal.minus(invoice.subtotal).plus(baseDiscount);
    addedDiscount = refundAmount.minus(clampAmount(credit, refundAmount));
  }
  return {
    discount: baseDiscount.plus(addedDiscount).toFixed(fractionDigits),
    addedDiscount: addedDiscount.toFixed(fractionDigits),
  };
}
