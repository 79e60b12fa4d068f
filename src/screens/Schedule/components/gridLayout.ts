// Positions on the grid are minutes elapsed since the start of the clinic's day,
// which stays correct on days of 23 or 25 hours.
import { occupiesTime } from '../../../components/Appointment/appointmentState';
import type {
  Appointment,
  DaySchedule,
  Interval,
  WorkingPeriod,
} from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { addToDate, getInstant } from '../../../utils/dates';

const MINUTE_MS = 60_000;
const SLOT_MINUTES = 30;
const MIN_APPOINTMENT_MINUTES =
  inputLimits.createAppointment.durationMin.minimum;

export const MINUTE_HEIGHT = 1.6;
export const MIN_COLUMN_WIDTH = 124;

export interface GridDay {
  startMs: number;
  minuteCount: number;
}

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface GridColumn {
  /** Null for appointments whose dentist has left. */
  dentistUserId: string | null;
  dentistName: string | null;
  isBookable: boolean;
  appointments: Appointment[];
  busyElsewhere: Interval[];
  workingPeriods: WorkingPeriod[];
}

export function getGridDay(date: string, timeZone: string): GridDay {
  const startMs = Date.parse(getInstant(date, '00:00', timeZone));
  const endMs = Date.parse(
    getInstant(addToDate(date, 1, 'days'), '00:00', timeZone),
  );
  return { startMs, minuteCount: (endMs - startMs) / MINUTE_MS };
}

export function getMinuteInstant(day: GridDay, minute: number): number {
  return day.startMs + minute * MINUTE_MS;
}

export function getInstantMinute(day: GridDay, instantMs: number): number {
  return (instantMs - day.startMs) / MINUTE_MS;
}

function clipToDay(day: GridDay, startMs: number, endMs: number): MinuteRange {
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

export function getAppointmentRange(
  day: GridDay,
  { start, durationMin }: Appointment,
): MinuteRange {
  return clipToDay(
    day,
    Date.parse(start),
    Date.parse(start) + durationMin * MINUTE_MS,
  );
}

export function getRangeStyle({ startMinute, endMinute }: MinuteRange) {
  return {
    top: startMinute * MINUTE_HEIGHT + 1,
    height: (endMinute - startMinute) * MINUTE_HEIGHT - 2,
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

/** One column per dentist, then one for each former dentist who has appointments on this day. */
export function buildGridColumns({
  dentists,
  items,
}: DaySchedule): GridColumn[] {
  const columns = new Map<string | null, GridColumn>();
  for (const {
    userId,
    displayName,
    busyElsewhere,
    workingPeriods,
  } of dentists) {
    columns.set(userId, {
      dentistUserId: userId,
      dentistName: displayName,
      isBookable: true,
      appointments: [],
      busyElsewhere,
      workingPeriods,
    });
  }
  for (const appointment of items.filter(occupiesTime)) {
    const { dentistUserId, dentistName } = appointment;
    const column = columns.get(dentistUserId) ?? {
      dentistUserId,
      dentistName,
      isBookable: false,
      appointments: [],
      busyElsewhere: [],
      workingPeriods: [],
    };
    column.appointments.push(appointment);
    columns.set(dentistUserId, column);
  }
  return [...columns.values()];
}
