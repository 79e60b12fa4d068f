import { DateTime, Duration, Info, type DurationLike } from 'luxon';
import { DAY_MS, getCalendarRange, type TimeRange } from './calendarRange.js';

export { DAY_MS, getLocalDate, type TimeRange } from './calendarRange.js';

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
