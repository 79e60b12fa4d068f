import Big from 'big.js';
import { clampAmount, sumAmounts } from '../../shared/money.js';

export interface Portion<Item> {
  item: Item;
  amount: Big;
}

/**
 * Spreads `amount` over `items` in their order, giving each at most its capacity. It returns
 * the portions above zero. Every movement of money in a ledger is a call of this function.
 */
export function allocate<Item>(
  amount: Big,
  items: Item[],
  getCapacity: (item: Item) => Big.BigSource,
): Portion<Item>[] {
  const portions: Portion<Item>[] = [];
  let remainder = amount;
  for (const item of items) {
    const portion = clampAmount(remainder, getCapacity(item));
    if (portion.gt(0)) {
      portions.push({ item, amount: portion });
      remainder = remainder.minus(portion);
    }
  }
  return portions;
}

export function sumEntries(entries: { amount: Big.BigSource }[]): Big {
  return sumAmounts(entries.map(entry => entry.amount));
}

export function getPortion<Item>(portions: Portion<Item>[], item: Item): Big {
  return sumEntries(portions.filter(portion => portion.item === item));
}

/** Returns `entries` less their `portions`, without those of which nothing remains. */
export function subtractPortions<Entry extends { amount: Big }>(
  entries: Entry[],
  portions: Portion<Entry>[],
): Entry[] {
  return entries
    .map(entry => ({
      ...entry,
      amount: entry.amount.minus(getPortion(portions, entry)),
    }))
    .filter(entry => !entry.amount.eq(0));
}
