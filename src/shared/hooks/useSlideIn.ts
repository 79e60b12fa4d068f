import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useIsMotionReduced } from '../../contexts/ReducedMotionContext';

const SLIDE_DURATION_MS = 180;

/** Returns a translation that goes from `startOffset` to 0 on mount. With reduced motion, it stays 0. */
export function useSlideIn(startOffset: number): Animated.Value {
  const isMotionReduced = useIsMotionReduced();
  const [translation] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : startOffset),
  );

  useEffect(() => {
    Animated.timing(translation, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [translation]);

  return translation;
}
