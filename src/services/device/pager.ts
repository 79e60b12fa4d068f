import type { ReactElement } from 'react';

/** Pages that are swiped sideways, in the layout direction. The pager fills its parent. */
export interface PagerProps {
  /** One View with a key for each page. */
  children: ReactElement[];
  selectedIndex: number;
  /** Called when the user swipes to another page. */
  onSelect(index: number): void;
}
