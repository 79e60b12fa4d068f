import { DAY_MS } from '../../shared/time.js';
import type { Shift, WorkingPeriod } from './workingHours.schemas.js';

/** An inclusive range of `YYYY-MM-DD` dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** When one dentist works at one clinic. */
export interface WorkingTime {
  shifts: Shift[];
  daysOff: DateRange[];
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function sortShifts(shifts: Shift[]): Shift[] {
  return shifts.toSorted(
    (first, second) =>
      first.weekday - second.weekday || first.start.localeCompare(second.start),
  );
}

function listPeriodsStartingOn(shifts: Shift[], date: string): WorkingPeriod[] {
  const weekday = new Date(date).getUTCDay() || 7;
  return shifts
    .filter(shift => shift.weekday === weekday)
    .map(({ start, end }) => ({
      start: `${date}T${start}`,
      end: `${end > start ? date : addDays(date, 1)}T${end}`,
    }));
}

/**
 * Lists the periods that occupy part of the dates, given sorted shifts. A shift
 * belongs to the day on which it starts, so a day off also removes its hours past midnight.
 */
export function listWorkingPeriods(
  { shifts, daysOff }: WorkingTime,
  { startDate, endDate }: DateRange,
): WorkingPeriod[] {
  const periods: WorkingPeriod[] = [];
  for (
    let date = addDays(startDate, -1);
    date <= endDate;
    date = addDays(date, 1)
  ) {
    if (!daysOff.some(days => days.startDate <= date && date <= days.endDate)) {
      periods.push(...listPeriodsStartingOn(shifts, date));
    }
  }
  return periods.filter(period => period.end > `${startDate}T00:00`);
}

/** `shifts` must be sorted. */
export function hasOverlap(shifts: Shift[]): boolean {
  // Any eight consecutive dates hold every pair of adjacent weekdays.
  const periods = listWorkingPeriods(
    { shifts, daysOff: [] },
    { startDate: '2001-01-01', endDate: '2001-01-08' },
  );
  return periods.some((period, index) => {
    const nextPeriod = periods[index + 1];
    return nextPeriod !== undefined && nextPeriod.start < period.end;
  });
}
