import { useState } from 'react';
import { useNow } from '../../../shared/hooks/useNow';

/** Counts down from the first render. Returns the time left as `m:ss`, or undefined once it has passed. */
export function useCountdown(totalSeconds: number): string | undefined {
  const now = useNow(1000);
  const [endTime] = useState(now + totalSeconds * 1000);
  const seconds = Math.round((endTime - now) / 1000);
  return seconds > 0
    ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
    : undefined;
}
