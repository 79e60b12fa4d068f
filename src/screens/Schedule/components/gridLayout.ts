// Positions on the grid are minutes elapsed since the start of the clinic's day,
// which stays correct on days of 23 or 25 hours.
import type { Interval, WorkingPeriod } from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { addToDate, getInstant } from '../../../utils/dates';

const MINUTE_MS = 60_000;
const SLOT_MINUTES = 30;
const MIN_APPOINTMENT_MINUTES =
  inputLimits.createAppointment.durationMin.minimum;

export const DEFAULT_MINUTE_HEIGHT = 1.6;
/** The height that one line of text needs. */
export const MIN_BLOCK_HEIGHT = 22;
/** Four columns fit a screen 360 points wide. */
export const MIN_COLUMN_WIDTH = 76;

export interface GridDay {
  startMs: number;
  minuteCount: number;
  minuteHeight: number;
}

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export function getGridDay(
  date: string,
  timeZone: string,
  minuteHeight = DEFAULT_MINUTE_HEIGHT,
): GridDay {
  const startMs = Date.parse(getInstant(date, '00:00', timeZone));
  const endMs = Date.parse(
    getInstant(addToDate(date, 1, 'days'), '00:00', timeZone),
  );
  return { startMs, minuteCount: (endMs - startMs) / MINUTE_MS, minuteHeight };
}

export function getMinuteInstant(day: GridDay, minute: number): number {
  return day.startMs + minute * MINUTE_MS;
}

export function getInstantMinute(day: GridDay, instantMs: number): number {
  return (instantMs - day.startMs) / MINUTE_MS;
}

export function clipToDay(
  day: GridDay,
  startMs: number,
  endMs: number,
): MinuteRange {
  return {
    startMinute: Math.max(0, getInstantMinute(day, startMs)),
    endMinute: Math.min(day.minuteCount, getInstantMinute(day, endMs)),
  };
}

export function getIntervalRange(
  day: GridDay,
  { start, end }: Interval,
): MinuteRange {
  return clipToDay(day, Date.parse(start), Date.parse(end));
}

export function getRangeStyle(
  { minuteHeight }: GridDay,
  { startMinute, endMinute }: MinuteRange,
) {
  return {
    top: startMinute * minuteHeight + 1,
    height: (endMinute - startMinute) * minuteHeight - 2,
  };
}

/** Returns the parts of the day that `ranges` do not cover. */
function listGaps(day: GridDay, ranges: MinuteRange[]): MinuteRange[] {
  const endOfDay = { startMinute: day.minuteCount, endMinute: day.minuteCount };
  const sortedRanges = [...ranges, endOfDay].sort(
    (first, second) => first.startMinute - second.startMinute,
  );
  const gaps: MinuteRange[] = [];
  let startMinute = 0;
  for (const range of sortedRanges) {
    if (startMinute < range.startMinute) {
      gaps.push({ startMinute, endMinute: range.startMinute });
    }
    startMinute = Math.max(startMinute, range.endMinute);
  }
  return gaps;
}

export function getPeriodInterval(
  { start, end }: WorkingPeriod,
  timeZone: string,
): Interval {
  function convertToInstant(dateTime: string): string {
    return getInstant(dateTime.slice(0, 10), dateTime.slice(11), timeZone);
  }
  return { start: convertToInstant(start), end: convertToInstant(end) };
}

export function listClosedRanges(
  day: GridDay,
  workingPeriods: WorkingPeriod[],
  timeZone: string,
): MinuteRange[] {
  return listGaps(
    day,
    workingPeriods.map(period =>
      getIntervalRange(day, getPeriodInterval(period, timeZone)),
    ),
  );
}

/** Splits the time around `busyRanges` at each half hour. */
export function listFreeRanges(
  day: GridDay,
  busyRanges: MinuteRange[],
): MinuteRange[] {
  const freeRanges: MinuteRange[] = [];
  for (const gap of listGaps(day, busyRanges)) {
    let { startMinute } = gap;
    while (startMinute < gap.endMinute) {
      const nextHalfHour =
        (Math.floor(startMinute / SLOT_MINUTES) + 1) * SLOT_MINUTES;
      const endMinute = Math.min(nextHalfHour, gap.endMinute);
      freeRanges.push({ startMinute, endMinute });
      startMinute = endMinute;
    }
  }
  return freeRanges.filter(
    range => range.endMinute - range.startMinute >= MIN_APPOINTMENT_MINUTES,
  );
}
