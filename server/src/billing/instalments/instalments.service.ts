import { InvalidFieldError } from '../../http/errors.js';
import { parseAmountField, sumAmounts } from '../../shared/money.js';
import type { InstalmentSchedule } from './instalments.schemas.js';

/** Returns `input` in order of due date. Unless it is empty, it must sum to `total`. */
export function parseSchedule(
  input: InstalmentSchedule,
  total: string,
  fractionDigits: number,
): InstalmentSchedule {
  const schedule = input
    .map(({ dueDate, amount }, index) => ({
      dueDate,
      amount: parseAmountField(
        `instalments.${index}.amount`,
        amount,
        fractionDigits,
      ),
    }))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
  const sum = sumAmounts(schedule.map(instalment => instalment.amount));
  if (schedule.length > 0 && !sum.eq(total)) {
    throw new InvalidFieldError(
      'instalments',
      'instalment_sum_mismatch',
      `instalments must sum to ${total}, received ${sum.toFixed(fractionDigits)}`,
      { sum: sum.toFixed(fractionDigits), total },
    );
  }
  return schedule;
}
