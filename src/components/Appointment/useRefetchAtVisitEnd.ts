import { useEffect, useEffectEvent } from 'react';
import type { Appointment } from '../../services/api/generated';
import type { QueryStatus } from '../../services/api/queryStatus';
import { getEndTime } from './appointmentState';

// For a phone whose clock is ahead, so that the server still lists a visit that seems to have ended.
const RETRY_DELAY_MS = 10_000;
// setTimeout fires at once for a longer delay.
const MAX_DELAY_MS = 2 ** 31 - 1;

type Visit = Pick<Appointment, 'start' | 'durationMin'>;

/** Refetches `query` when the first of its `visits` ends. No write happens then, so the change feed reports nothing. */
export function useRefetchAtVisitEnd(
  { refetch, fulfilledTimeStamp }: QueryStatus,
  visits: Visit[],
): void {
  const endTime = Math.min(...visits.map(getEndTime));
  const handleEnd = useEffectEvent(refetch);
  useEffect(() => {
    const remainingMs = endTime - Date.now();
    if (remainingMs > MAX_DELAY_MS) {
      return undefined;
    }
    const delayMs = remainingMs > 0 ? remainingMs : RETRY_DELAY_MS;
    const timer = setTimeout(() => handleEnd(), delayMs);
    return () => clearTimeout(timer);
  }, [endTime, fulfilledTimeStamp]);
}
