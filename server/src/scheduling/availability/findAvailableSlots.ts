import type { TimeRange } from '../../shared/time.js';
import type { AvailableSlot } from './availability.schemas.js';

const MINUTE_MS = 60_000;
const SLOT_STEP_MS = 15 * MINUTE_MS;

/** A half-open interval of epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

interface DentistAvailability {
  dentistUserId: string;
  dentistName: string;
  freeIntervals: Interval[];
}

/** The free working time of a clinic's dentists, complete for slots that start within `range`. */
export interface Availability {
  range: TimeRange;
  dentists: DentistAvailability[];
}

interface SlotFilter {
  durationMin: number;
  /** All dentists when omitted. */
  dentistUserId?: string;
  /** The earliest start, when it is later than the start of the loaded range. */
  from?: Date;
  limit?: number;
}

/** Joins adjacent intervals, so that a slot can span two consecutive shifts. */
function mergeIntervals(sortedIntervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const previous = merged.at(-1);
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

/** Both lists must be sorted by start. */
export function subtractIntervals(
  workingIntervals: Interval[],
  busyIntervals: Interval[],
): Interval[] {
  const freeIntervals: Interval[] = [];
  for (const working of mergeIntervals(workingIntervals)) {
    let { startMs } = working;
    for (const busy of busyIntervals) {
      if (busy.startMs < working.endMs && busy.endMs > startMs) {
        freeIntervals.push({ startMs, endMs: busy.startMs });
        startMs = busy.endMs;
      }
    }
    freeIntervals.push({ startMs, endMs: working.endMs });
  }
  return freeIntervals.filter(({ startMs, endMs }) => startMs < endMs);
}

/** Yields the start of each interval, and then each quarter hour, while the duration fits. */
function* generateStarts(
  intervals: Interval[],
  durationMin: number,
): Generator<number> {
  for (const interval of intervals) {
    let { startMs } = interval;
    while (startMs + durationMin * MINUTE_MS <= interval.endMs) {
      yield startMs;
      startMs = (Math.floor(startMs / SLOT_STEP_MS) + 1) * SLOT_STEP_MS;
    }
  }
}

/** Returns the slots within working hours in which the dentist is free at every clinic, earliest first. */
export function findAvailableSlots(
  { range, dentists }: Availability,
  {
    durationMin,
    dentistUserId,
    from = range.start,
    limit = Infinity,
  }: SlotFilter,
): AvailableSlot[] {
  const earliestMs = Math.max(range.start.getTime(), from.getTime());

  function listDentistSlots({
    freeIntervals,
    ...dentist
  }: DentistAvailability) {
    const slots: AvailableSlot[] = [];
    for (const startMs of generateStarts(freeIntervals, durationMin)) {
      if (startMs >= range.end.getTime() || slots.length === limit) {
        break;
      }
      if (startMs >= earliestMs) {
        const start = new Date(startMs).toISOString();
        slots.push({ ...dentist, start, durationMin });
      }
    }
    return slots;
  }

  return dentists
    .filter(
      dentist => !dentistUserId || dentist.dentistUserId === dentistUserId,
    )
    .flatMap(listDentistSlots)
    .sort((first, second) => first.start.localeCompare(second.start))
    .slice(0, limit);
}
