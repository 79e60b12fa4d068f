export function indexByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item> {
  return new Map(items.map(item => [getKey(item), item]));
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
