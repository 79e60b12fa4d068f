import { useSyncExternalStore } from 'react';
import { getToday } from '../../utils/dates';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the current date in `timeZone`. Unlike `useNow`, it renders again only when the date changes. */
export function useToday(timeZone: string): string {
  return useSyncExternalStore(subscribeToClock, () => getToday(timeZone));
}
