import { DateTime, Duration, Info, type DurationLike } from 'luxon';
import { getCalendarRange, type TimeRange } from './calendarRange.js';

export type { TimeRange };

export const DAY_MS = 86_400_000;

/** Adds elapsed time: a day is always 24 hours. */
export function addTime(instant: Date | string, duration: DurationLike): Date {
  return new Date(
    new Date(instant).getTime() +
      Duration.fromDurationLike(duration).toMillis(),
  );
}

/** Returns the Date whose UTC fields are the wall-clock time of `instant` in `timeZone`. */
export function shiftToWallClock(
  instant: Date | string,
  timeZone: string,
): Date {
  const epochMs = new Date(instant).getTime();
  return new Date(
    epochMs + Info.normalizeZone(timeZone).offset(epochMs) * 60_000,
  );
}

function formatUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`, which is its UTC date or an adjacent one. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  const time = new Date(instant);
  const { start, end } = getDayRange(formatUtcDate(time), timeZone);
  if (time < start) {
    return formatUtcDate(addTime(time, { days: -1 }));
  }
  return formatUtcDate(time < end ? time : addTime(time, { days: 1 }));
}

export function getDayRange(date: string, timeZone: string): TimeRange {
  return getCalendarRange(date, 'day', timeZone);
}

/** `date` is `YYYY-MM`, or any `YYYY-MM-DD` date of the month. */
export function getMonthRange(date: string, timeZone: string): TimeRange {
  return getCalendarRange(date, 'month', timeZone);
}

/** Converts the wall-clock time `YYYY-MM-DDTHH:mm` to epoch milliseconds. */
export function getEpochMs(dateTime: string, timeZone: string): number {
  const date = dateTime.slice(0, 10);
  const { start, end } = getDayRange(date, timeZone);
  // Only a day on which the offset changes needs another zone lookup.
  return end.getTime() - start.getTime() === DAY_MS
    ? start.getTime() + Date.parse(`${dateTime}Z`) - Date.parse(date)
    : DateTime.fromISO(dateTime, { zone: timeZone }).toMillis();
}
