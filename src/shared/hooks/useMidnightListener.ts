import { useEffect, useEffectEvent } from 'react';
import { addToDate, getInstant, getToday } from '../../utils/dates';

// The server's day must have changed too, and its clock can be behind the phone's.
const CLOCK_MARGIN_MS = 5000;

function getTimeUntilMidnight(timeZone: string): number {
  const tomorrow = addToDate(getToday(timeZone), 1, 'days');
  return Date.parse(getInstant(tomorrow, '00:00', timeZone)) - Date.now();
}

/** Calls `listener` just after each midnight in `timeZone`. */
export function useMidnightListener(
  timeZone: string | undefined,
  listener: () => void,
): void {
  const handleMidnight = useEffectEvent(listener);
  useEffect(() => {
    if (timeZone === undefined) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    const startTimer = () => {
      const delayMs = getTimeUntilMidnight(timeZone) + CLOCK_MARGIN_MS;
      timer = setTimeout(() => {
        handleMidnight();
        startTimer();
      }, delayMs);
    };
    startTimer();
    return () => clearTimeout(timer);
  }, [timeZone]);
}
