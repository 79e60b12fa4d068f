import { addTime } from '../../shared/time.js';

const GRACE_PERIOD_DAYS = 30;

export function getCompletionTime(requestedAt: Date | string): Date {
  return addTime(requestedAt, { days: GRACE_PERIOD_DAYS });
}

/** A deletion that was requested at or before the returned instant is due. */
export function getRequestCutoff(now: Date): Date {
  return addTime(now, { days: -GRACE_PERIOD_DAYS });
}
