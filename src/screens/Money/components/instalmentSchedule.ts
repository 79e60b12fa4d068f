import Big from 'big.js';
import type { Instalment } from '../../../services/api/generated';
import { addToDate } from '../../../utils/dates';
import { readAmountOrZero, type CurrencyFormat } from '../../../utils/money';

export type Schedule = Pick<Instalment, 'dueDate' | 'amount'>[];

interface EqualSplit {
  total: Big.BigSource;
  partCount: number;
  firstDueDate: string;
}

export function getScheduleValues(instalments: Instalment[]): Schedule {
  return instalments.map(({ dueDate, amount }) => ({ dueDate, amount }));
}

/** Returns monthly parts that sum to `total`. The earliest parts each take one of the minor units left over. */
export function splitIntoInstalments(
  { total, partCount, firstDueDate }: EqualSplit,
  { fractionDigits }: CurrencyFormat,
): Schedule {
  const scale = 10 ** fractionDigits;
  const totalUnits = new Big(total).times(scale);
  const extraUnits = totalUnits.mod(partCount);
  const unitsPerPart = totalUnits.minus(extraUnits).div(partCount);
  return Array.from({ length: partCount }, (_, index) => ({
    dueDate: addToDate(firstDueDate, index, 'months'),
    amount: unitsPerPart
      .plus(extraUnits.gt(index) ? 1 : 0)
      .div(scale)
      .toFixed(fractionDigits),
  })).filter(part => new Big(part.amount).gt(0));
}

export function sumSchedule(
  schedule: Schedule,
  currencyFormat: CurrencyFormat,
): Big {
  return schedule.reduce(
    (sum, { amount }) => sum.plus(readAmountOrZero(amount, currencyFormat)),
    new Big(0),
  );
}
