import { DateTime } from 'luxon';
import { memoize } from './memoize.js';

export const DAY_MS = 86_400_000;

/** A half-open range of instants. */
export interface TimeRange {
  readonly start: Date;
  readonly end: Date;
}

type CalendarUnit = 'day' | 'month';

function computeCalendarRange(
  date: string,
  unit: CalendarUnit,
  timeZone: string,
): TimeRange {
  const start = DateTime.fromISO(date, { zone: timeZone }).startOf(unit);
  // startOf is applied again, because a day can start at 01:00 when daylight saving begins.
  const end = start.plus({ [unit]: 1 }).startOf(unit);
  return { start: start.toJSDate(), end: end.toJSDate() };
}

/** Luxon formats a date with Intl for each of the zone lookups that a range needs. */
export const getCalendarRange = memoize(computeCalendarRange);

function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`, which is its UTC date or an adjacent one. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  const epochMs = new Date(instant).getTime();
  const utcDate = formatUtcDate(epochMs);
  const { start, end } = getCalendarRange(utcDate, 'day', timeZone);
  if (epochMs < start.getTime()) {
    return formatUtcDate(epochMs - DAY_MS);
  }
  return epochMs < end.getTime() ? utcDate : formatUtcDate(epochMs + DAY_MS);
}
