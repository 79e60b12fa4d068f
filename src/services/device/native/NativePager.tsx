import { useEffect, useRef, useState } from 'react';
import PagerView from 'react-native-pager-view';
import { useIsMotionReduced } from '../../../contexts/ReducedMotionContext';
import { layout } from '../../../styles';
import type { PagerProps } from '../pager';

export function NativePager({ children, selectedIndex, onSelect }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(selectedIndex);
  // The page that the native view shows, or is moving to.
  const nativeIndex = useRef(selectedIndex);
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (selectedIndex === nativeIndex.current) {
      return;
    }
    nativeIndex.current = selectedIndex;
    if (isMotionReduced) {
      pagerRef.current?.setPageWithoutAnimation(selectedIndex);
    } else {
      pagerRef.current?.setPage(selectedIndex, { animation: 'direct' });
    }
  }, [isMotionReduced, selectedIndex]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialIndex}
      style={layout.fill}
      onPageSelected={({ nativeEvent: { position } }) => {
        // The library also reports the initial page and the result of setPage.
        if (position !== nativeIndex.current) {
          nativeIndex.current = position;
          onSelect(position);
        }
      }}
    >
      {children}
    </PagerView>
  );
}
