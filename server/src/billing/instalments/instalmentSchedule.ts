import Big from 'big.js';
import { clampAmount, sumAmounts } from '../../shared/money.js';
import type {
  InstalmentSchedule,
  InstalmentValues,
} from './instalments.schemas.js';

interface DatedAmount {
  amount: Big.BigSource;
  allocatedAt: string;
}

function sumAmountsBefore(
  items: { amount: Big.BigSource }[],
  index: number,
): Big {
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

/** Covers the oldest instalment first. `schedule` and `allocations` are in chronological order. */
export function coverInstalments(
  schedule: InstalmentSchedule,
  allocations: DatedAmount[],
  fractionDigits: number,
): InstalmentValues[] {
  const paidTotal = sumAmounts(
    allocations.map(allocation => allocation.amount),
  );
  const paidTotalsBefore = allocations.map((_allocation, index) =>
    sumAmountsBefore(allocations, index),
  );
  return schedule.map(({ dueDate, amount }, index) => {
    const cumulativeAmount = sumAmountsBefore(schedule, index + 1);
    const amountDue = clampAmount(cumulativeAmount.minus(paidTotal), amount);
    // A refund can reopen an instalment, so the last allocation that reached its amount is the one that settled it.
    const settlingAllocation =
      allocations[
        paidTotalsBefore.findLastIndex(paidBefore =>
          paidBefore.lt(cumulativeAmount),
        )
      ];
    return {
      dueDate,
      amount,
      amountDue: amountDue.toFixed(fractionDigits),
      paidAt:
        amountDue.eq(0) && settlingAllocation
          ? settlingAllocation.allocatedAt
          : null,
    };
  });
}

/** Adds each of `additions` to the instalment with its due date, or as a new instalment. */
export function addToSchedule(
  schedule: InstalmentSchedule,
  additions: InstalmentSchedule,
  fractionDigits: number,
): InstalmentSchedule {
  const result = schedule.map(instalment => ({ ...instalment }));
  for (const addition of additions) {
    const instalment = result.find(
      ({ dueDate }) => dueDate === addition.dueDate,
    );
    if (instalment) {
      instalment.amount = new Big(instalment.amount)
        .plus(addition.amount)
        .toFixed(fractionDigits);
    } else {
      result.push({ ...addition });
    }
  }
  return result.sort((first, second) =>
    first.dueDate.localeCompare(second.dueDate),
  );
}
