import Big from 'big.js';
import { clampAmount, sumAmounts } from '../../shared/money.js';
import type {
  InstalmentSchedule,
  InstalmentValues,
} from './instalments.schemas.js';

export interface DatedAmount {
  amount: string;
  paidAt: string;
}

function sumAmountsBefore(items: { amount: string }[], index: number): Big {
  return sumAmounts(items.slice(0, index).map(item => item.amount));
}

/** Adds an increase to the last instalment, and takes a decrease from the end, dropping the instalments that it uses up. */
export function fitScheduleToTotal(
  schedule: InstalmentSchedule,
  total: string,
  fractionDigits: number,
): InstalmentSchedule {
  return schedule.flatMap(({ dueDate, amount }, index) => {
    const remainder = new Big(total).minus(sumAmountsBefore(schedule, index));
    if (remainder.lte(0)) {
      return [];
    }
    const isLast = index === schedule.length - 1 || remainder.lt(amount);
    return {
      dueDate,
      amount: isLast ? remainder.toFixed(fractionDigits) : amount,
    };
  });
}

/** Covers the oldest instalment first. `schedule` and `payments` are in chronological order. */
export function allocatePayments(
  schedule: InstalmentSchedule,
  payments: DatedAmount[],
  fractionDigits: number,
): InstalmentValues[] {
  const paidTotal = sumAmounts(payments.map(payment => payment.amount));
  const paidTotalsBefore = payments.map((_payment, index) =>
    sumAmountsBefore(payments, index),
  );
  return schedule.map(({ dueDate, amount }, index) => {
    const cumulativeAmount = sumAmountsBefore(schedule, index + 1);
    const amountDue = clampAmount(cumulativeAmount.minus(paidTotal), amount);
    // A refund can reopen an instalment, so the last payment that reached its amount is the one that settled it.
    const settlingPayment =
      payments[
        paidTotalsBefore.findLastIndex(paidBefore =>
          paidBefore.lt(cumulativeAmount),
        )
      ];
    return {
      dueDate,
      amount,
      amountDue: amountDue.toFixed(fractionDigits),
      paidAt:
        amountDue.eq(0) && settlingPayment ? settlingPayment.paidAt : null,
    };
  });
}
