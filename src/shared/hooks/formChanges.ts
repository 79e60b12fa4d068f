import isEqual from 'fast-deep-equal';
import type { FieldValues } from 'react-hook-form';

interface MergeInput<Value> {
  /** What the form started from. */
  loaded: Value;
  /** What the form holds now. */
  edited: Value;
  /** What someone else has saved since. */
  latest: Value;
}

/** Returns the fields of `edited` that differ from those of `loaded`. */
export function getChangedFields<Fields extends object>(
  loaded: Fields,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in edited) {
    if (!isEqual(edited[name], loaded[name])) {
      changes[name] = edited[name];
    }
  }
  return changes;
}

/** Removes one equal item for each of `removedItems`, because a list can hold duplicates. */
function subtractItems(items: unknown[], removedItems: unknown[]): unknown[] {
  const remainingItems = [...items];
  for (const removedItem of removedItems) {
    const index = remainingItems.findIndex(item => isEqual(item, removedItem));
    if (index !== -1) {
      remainingItems.splice(index, 1);
    }
  }
  return remainingItems;
}

/** Applies the user's removals and additions to `latest`, except those that it already has. */
function mergeItemsByValue({
  loaded,
  edited,
  latest,
}: MergeInput<unknown[]>): unknown[] {
  const removedItems = subtractItems(
    subtractItems(loaded, edited),
    subtractItems(loaded, latest),
  );
  const addedItems = subtractItems(
    subtractItems(edited, loaded),
    subtractItems(latest, loaded),
  );
  return [...subtractItems(latest, removedItems), ...addedItems];
}

/** A list item that keeps its identity when its other fields change. */
type KeyedItem = FieldValues & { mergeKey: string };

function isKeyedItem(item: unknown): item is KeyedItem {
  return (
    typeof item === 'object' &&
    item !== null &&
    'mergeKey' in item &&
    typeof item.mergeKey === 'string'
  );
}

/** Applies the user's edits to the items of `latest`. A form edits keyed items, but neither adds nor removes them. */
function mergeItemsByKey({
  loaded,
  edited,
  latest,
}: MergeInput<KeyedItem[]>): FieldValues[] {
  return latest.map(latestItem => {
    const findItem = (items: KeyedItem[]) =>
      items.find(item => item.mergeKey === latestItem.mergeKey) ?? latestItem;
    return mergeFormValues({
      loaded: findItem(loaded),
      edited: findItem(edited),
      latest: latestItem,
    }).values;
  });
}

function mergeLists({
  loaded,
  edited,
  latest,
}: MergeInput<unknown[]>): unknown[] {
  const isUnkeyedItem = (item: unknown) => !isKeyedItem(item);
  return [
    ...mergeItemsByKey({
      loaded: loaded.filter(isKeyedItem),
      edited: edited.filter(isKeyedItem),
      latest: latest.filter(isKeyedItem),
    }),
    ...mergeItemsByValue({
      loaded: loaded.filter(isUnkeyedItem),
      edited: edited.filter(isUnkeyedItem),
      latest: latest.filter(isUnkeyedItem),
    }),
  ];
}

/**
 * A three-way merge of a form's top-level fields. When both sides changed a field, an array gets
 * the changes of both, any other value stays the user's, and `conflicts` holds the latest value.
 */
export function mergeFormValues({
  loaded,
  edited,
  latest,
}: MergeInput<FieldValues>): { values: FieldValues; conflicts: FieldValues } {
  const values = { ...edited };
  const conflicts: FieldValues = {};
  for (const name of Object.keys(getChangedFields(loaded, latest))) {
    if (isEqual(edited[name], loaded[name])) {
      values[name] = latest[name];
    } else if (!isEqual(edited[name], latest[name])) {
      conflicts[name] = latest[name];
      if (Array.isArray(latest[name])) {
        values[name] = mergeLists({
          loaded: loaded[name],
          edited: edited[name],
          latest: latest[name],
        });
      }
    }
  }
  return { values, conflicts };
}
