import Big from 'big.js';
import { sumAmounts } from '../../shared/money.js';
import type { CommissionFigures } from './commissions.schemas.js';
import type { CommissionTerms } from './commissionTerms.schemas.js';
import type {
  CommissionMonth,
  DentistTotals,
} from './monthTotals.repository.js';
import type { PayoutTotals } from './payouts.repository.js';

/** Everything from which the figures of a clinic's dentists in `month` follow. */
export interface CommissionHistory {
  month: string;
  fractionDigits: number;
  /** Latest first. */
  terms: (CommissionTerms & { dentistUserId: string })[];
  /** Earliest first, ending with `month`. */
  months: CommissionMonth[];
  payoutTotals: PayoutTotals[];
}

const NO_TOTALS = { collected: '0', labCost: '0', hasPendingCost: false };

/** The result is negative when refunds or lab costs exceed what was collected. */
function applyTerms(
  { percent, labCostDeduction }: CommissionTerms,
  { collected, labCost }: typeof NO_TOTALS,
): Big {
  const rate = new Big(percent).times('0.01');
  switch (labCostDeduction) {
    case 'none':
      return rate.times(collected);
    case 'before_percent':
      return rate.times(new Big(collected).minus(labCost));
    case 'after_percent':
      return rate.times(collected).minus(labCost);
  }
}

function findTerms(
  history: CommissionHistory,
  dentistUserId: string,
  month: string,
): CommissionTerms | null {
  const row = history.terms.find(
    terms => terms.dentistUserId === dentistUserId && terms.startMonth <= month,
  );
  if (!row) {
    return null;
  }
  const { dentistUserId: _dentistUserId, ...terms } = row;
  return terms;
}

/** Each month is rounded on its own, so that the balance is the sum of the figures shown. */
function computeMonthResult(
  history: CommissionHistory,
  dentistUserId: string,
  { month, totals }: CommissionMonth,
) {
  const terms = findTerms(history, dentistUserId, month);
  const ownTotals =
    totals.find(row => row.dentistUserId === dentistUserId) ?? NO_TOTALS;
  return {
    collected: ownTotals.collected,
    labCost: ownTotals.labCost,
    month,
    terms,
    earned: terms
      ? applyTerms(terms, ownTotals).round(history.fractionDigits)
      : new Big(0),
    isIncomplete:
      ownTotals.hasPendingCost &&
      terms !== null &&
      terms.labCostDeduction !== 'none',
  };
}

export function getLastMonthTotals({
  months,
}: CommissionHistory): DentistTotals[] {
  return months.at(-1)?.totals ?? [];
}

export function computeCommissionFigures(
  history: CommissionHistory,
  dentistUserId: string,
): CommissionFigures {
  const { month, fractionDigits } = history;
  const earlierResults = history.months
    .slice(0, -1)
    .map(row => computeMonthResult(history, dentistUserId, row));
  const result = computeMonthResult(history, dentistUserId, {
    month,
    totals: getLastMonthTotals(history),
  });
  const payouts = history.payoutTotals.find(
    row => row.dentistUserId === dentistUserId,
  );
  const paidOut = new Big(payouts?.paidInMonth ?? 0);
  const openingBalance = sumAmounts(
    earlierResults.map(({ earned }) => earned),
  ).minus(payouts?.paidBefore ?? 0);
  return {
    month,
    terms: result.terms,
    collected: new Big(result.collected).toFixed(fractionDigits),
    labCost: new Big(result.labCost).toFixed(fractionDigits),
    earned: result.earned.toFixed(fractionDigits),
    paidOut: paidOut.toFixed(fractionDigits),
    openingBalance: openingBalance.toFixed(fractionDigits),
    balance: openingBalance
      .plus(result.earned)
      .minus(paidOut)
      .toFixed(fractionDigits),
    pendingCostMonth:
      [...earlierResults, result].find(({ isIncomplete }) => isIncomplete)
        ?.month ?? null,
  };
}
