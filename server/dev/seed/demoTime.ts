import { DateTime, type DurationLike } from 'luxon';
import type { MemberContext } from '../../src/context.js';
import { addTime, getLocalDate } from '../../src/shared/time.js';

export const DEMO_TIME_ZONE = 'Africa/Cairo';

/** Returns the instant of a Cairo time, `dayOffset` days from today. */
export function getDemoInstant(dayOffset: number, time: string): Date {
  return DateTime.fromISO(time, { zone: DEMO_TIME_ZONE })
    .plus({ days: dayOffset })
    .toJSDate();
}

/** Returns the Cairo date `dayOffset` days from today. */
export function getDemoDate(dayOffset: number): string {
  return getLocalDate(getDemoInstant(dayOffset, '12:00'), DEMO_TIME_ZONE);
}

export function shiftClock(
  context: MemberContext,
  duration: DurationLike,
): MemberContext {
  return { ...context, now: addTime(context.now, duration) };
}
