import Big from 'big.js';
import type { GroupBuy } from '../../services/api/generated';
import { formatInstantDate, formatRelativeTime } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';

/** False from the deadline on, although the server may take a minute to change the status. */
export function isGroupBuyActive(groupBuy: GroupBuy, now: number): boolean {
  return !groupBuy.endedAt && Date.parse(groupBuy.deadline) > now;
}

/** Examples: `Ends in 3 days`, `Ended 4 Feb 2027`. */
export function formatTimeLeft(
  groupBuy: GroupBuy,
  now: number,
  timeZone: string,
): string {
  const { deadline, endedAt } = groupBuy;
  return isGroupBuyActive(groupBuy, now)
    ? i18n.t('groupBuys.ends', { time: formatRelativeTime(deadline, now) })
    : i18n.t('groupBuys.ended', {
        date: formatInstantDate(endedAt ?? deadline, timeZone),
      });
}

/** Returns the saving per unit, or undefined when the group price is not below the list price. */
export function getSaving({
  listPrice,
  unitPrice,
}: Pick<GroupBuy, 'listPrice' | 'unitPrice'>):
  { amount: Big; percent: number } | undefined {
  if (listPrice === null || new Big(listPrice).lte(unitPrice)) {
    return undefined;
  }
  const amount = new Big(listPrice).minus(unitPrice);
  return {
    amount,
    percent: amount.times(100).div(listPrice).round().toNumber(),
  };
}
