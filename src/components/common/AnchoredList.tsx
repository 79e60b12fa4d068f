import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';

/**
 * A FlashList whose visible rows stay in place when a refresh changes the rows above them.
 * At the top it has no anchor, so that a new first row appears instead of staying out of view.
 */
export function AnchoredList<Item>(props: FlashListProps<Item>) {
  const [isAtTop, setIsAtTop] = useState(true);
  return (
    <FlashList
      {...props}
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={event => setIsAtTop(event.nativeEvent.contentOffset.y <= 0)}
    />
  );
}
