// A dentist's balance depends on every month since their first terms. A job stores the totals of past months in
// commission_months, triggers delete a stored month when its data changes, and a reader computes each missing one.
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import { getLocalDate } from '../../shared/time.js';
import type { CommissionClinic } from './commissions.schemas.js';
import {
  computeCommissionMonths,
  filterUnstoredMonths,
  getCommissionStart,
  insertCommissionMonth,
  listStoredMonths,
  tryLockCommissionMonths,
  type CommissionMonth,
} from './monthTotals.repository.js';

export function getCurrentMonth(
  { now }: Context,
  { timeZone }: CommissionClinic,
): string {
  return getLocalDate(now, timeZone).slice(0, 7);
}

function getNextMonth(month: string): string {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + 1);
  return date.toISOString().slice(0, 7);
}

/** Lists the months before `endMonth` in which a dentist of the clinic can have earned anything. */
async function listEarningMonths(
  context: Context,
  clinic: CommissionClinic,
  endMonth: string,
): Promise<string[]> {
  const { startMonth, firstActivityAt } = await getCommissionStart(
    context.db,
    clinic.id,
  );
  if (!startMonth || !firstActivityAt) {
    return [];
  }
  const currentMonth = getCurrentMonth(context, clinic);
  const firstActiveMonth = getLocalDate(firstActivityAt, clinic.timeZone).slice(
    0,
    7,
  );
  const months: string[] = [];
  let month = startMonth > firstActiveMonth ? startMonth : firstActiveMonth;
  while (month < endMonth && month <= currentMonth) {
    months.push(month);
    month = getNextMonth(month);
  }
  return months;
}

/** Returns the totals of `lastMonth` and of each earlier month that a balance depends on, earliest first. */
export async function listCommissionMonths(
  context: Context,
  clinic: CommissionClinic,
  lastMonth: string,
): Promise<CommissionMonth[]> {
  const { db } = context;
  const months = [
    ...(await listEarningMonths(context, clinic, lastMonth)),
    lastMonth,
  ];
  const storedRows = await listStoredMonths(db, clinic, months);
  const storedMonths = new Set(storedRows.map(row => row.month));
  const missingMonths = months.filter(month => !storedMonths.has(month));
  const computedRows =
    missingMonths.length > 0
      ? await computeCommissionMonths(db, clinic, missingMonths)
      : [];
  return [...storedRows, ...computedRows].sort((first, second) =>
    first.month < second.month ? -1 : 1,
  );
}

/** Leaves the month for the next run while a write to the clinic's totals is in progress. */
async function storeMonth(
  { db }: Context,
  clinic: CommissionClinic,
  month: string,
): Promise<void> {
  if (await tryLockCommissionMonths(db, clinic.id)) {
    for (const row of await computeCommissionMonths(db, clinic, [month])) {
      await insertCommissionMonth(db, clinic, row);
    }
  }
}

/** Uses one transaction a month, so that a payment waits for at most one month's query. */
export async function storePastMonths(
  context: Context,
  clinic: CommissionClinic,
): Promise<void> {
  const months = await listEarningMonths(
    context,
    clinic,
    getCurrentMonth(context, clinic),
  );
  for (const month of await filterUnstoredMonths(context.db, clinic, months)) {
    await runInTransaction(context, transaction =>
      storeMonth(transaction, clinic, month),
    );
  }
}
