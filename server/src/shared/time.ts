import { DateTime, Duration, type DurationLike } from 'luxon';

/** A half-open range of instants. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Adds elapsed time: a day is always 24 hours. */
export function addTime(instant: Date | string, duration: DurationLike): Date {
  return new Date(
    new Date(instant).getTime() +
      Duration.fromDurationLike(duration).toMillis(),
  );
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return DateTime.fromJSDate(new Date(instant), { zone: timeZone }).toFormat(
    'yyyy-MM-dd',
  );
}

function getCalendarRange(
  date: string,
  unit: 'day' | 'month',
  timeZone: string,
): TimeRange {
  const start = DateTime.fromISO(date, { zone: timeZone }).startOf(unit);
  // startOf again, because a day can start at 01:00 when daylight saving begins.
  const end = start.plus({ [unit]: 1 }).startOf(unit);
  return { start: start.toJSDate(), end: end.toJSDate() };
}

export function getDayRange(date: string, timeZone: string): TimeRange {
  return getCalendarRange(date, 'day', timeZone);
}

/** `date` is `YYYY-MM`, or any `YYYY-MM-DD` date of the month. */
export function getMonthRange(date: string, timeZone: string): TimeRange {
  return getCalendarRange(date, 'month', timeZone);
}
