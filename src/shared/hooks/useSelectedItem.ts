import { useState } from 'react';

/**
 * Holds the list item whose sheet is open, and returns its current state from `items`. An item
 * that the list lacks, because it is new or has been deleted, stays as it was selected.
 */
export function useSelectedItem<Item>(
  items: Item[] | undefined,
  idField: keyof Item,
) {
  const [selectedItem, selectItem] = useState<Item>();
  const currentItem =
    selectedItem &&
    items?.find(item => item[idField] === selectedItem[idField]);
  return [currentItem ?? selectedItem, selectItem] as const;
}
