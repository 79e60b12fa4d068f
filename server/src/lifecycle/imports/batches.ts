import { setImmediate } from 'node:timers/promises';

// Small enough that the work on one batch does not delay other requests noticeably.
export const BATCH_SIZE = 500;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / BATCH_SIZE) },
    (_, index) => items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Like `Array.map`, but lets the event loop run between batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items)) {
    results.push(...batch.map(convert));
    await setImmediate();
  }
  return results;
}
