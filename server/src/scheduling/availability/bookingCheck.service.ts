import type { MemberContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import type { TimeRange } from '../../shared/calendarRange.js';
import { addTime, getLocalDate } from '../../shared/time.js';
import type { DateRange } from '../workingHours/shifts.js';
import type { BookingQuery, BookingWarning } from './availability.schemas.js';
import { listFreeIntervals } from './availability.service.js';
import {
  findSlotOccupancy,
  type BookedInterval,
  type SlotOccupancy,
} from './bookingCheck.repository.js';
import type { Interval } from './findAvailableSlots.js';

export interface BookingCheck {
  start: string;
  /** Whether the dentist is busy at any clinic, which forbids the booking. */
  hasConflict: boolean;
  warnings: BookingWarning[];
}

/** Returns the largest number of `bookings` that run at one instant. */
function countPeakBookings(bookings: BookedInterval[]): number {
  const counts = bookings.map(
    ({ start }) =>
      bookings.filter(other => other.start <= start && start < other.end)
        .length,
  );
  return Math.max(0, ...counts);
}

function coversRange(
  intervals: Interval[],
  { start, end }: TimeRange,
): boolean {
  return intervals.some(
    ({ startMs, endMs }) =>
      startMs <= start.getTime() && end.getTime() <= endMs,
  );
}

function getLocalDates({ start, end }: TimeRange, timeZone: string): DateRange {
  return {
    startDate: getLocalDate(start, timeZone),
    endDate: getLocalDate(end, timeZone),
  };
}

function overlapsRange(
  { start, end }: { start: string; end: string },
  range: TimeRange,
): boolean {
  return new Date(start) < range.end && new Date(end) > range.start;
}

function checkSlot(
  { now, organisation: { timeZone } }: MemberContext,
  { chairCount, bookings, dentistTime }: SlotOccupancy,
  patientId: string,
  range: TimeRange,
): BookingCheck {
  const slotBookings = bookings.filter(booking =>
    overlapsRange(booking, range),
  );
  const workingIntervals =
    dentistTime &&
    listFreeIntervals(
      { ...dentistTime, busyIntervals: [] },
      getLocalDates(range, timeZone),
      timeZone,
    );

  const warnings: BookingWarning[] = [];
  if (range.start < now) {
    warnings.push({ code: 'in_past' });
  }
  if (workingIntervals && !coversRange(workingIntervals, range)) {
    warnings.push({ code: 'closed_time' });
  }
  if (slotBookings.some(booking => booking.patientId === patientId)) {
    warnings.push({ code: 'patient_overlap' });
  }
  if (chairCount !== null && countPeakBookings(slotBookings) >= chairCount) {
    warnings.push({ code: 'no_free_chair' });
  }
  return {
    start: range.start.toISOString(),
    hasConflict:
      dentistTime?.busyIntervals.some(interval =>
        overlapsRange(interval, range),
      ) ?? false,
    warnings,
  };
}

/** Checks the booking at each of `starts`, with one query. */
export async function checkBookingStarts(
  context: MemberContext,
  {
    patientId,
    dentistUserId,
    durationMin,
    appointmentId,
  }: Omit<BookingQuery, 'start'>,
  starts: string[],
): Promise<BookingCheck[]> {
  if (starts.length === 0) {
    return [];
  }
  const { id: clinicId, timeZone } = context.organisation;
  const slotRanges = starts.map(start => ({
    start: new Date(start),
    end: addTime(start, { minutes: durationMin }),
  }));
  const range = {
    start: new Date(
      Math.min(...slotRanges.map(({ start }) => start.getTime())),
    ),
    end: new Date(Math.max(...slotRanges.map(({ end }) => end.getTime()))),
  };
  const occupancy = requireFound(
    await findSlotOccupancy(
      context.db,
      clinicId,
      dentistUserId,
      getLocalDates(range, timeZone),
      {
        range,
        slotRanges,
        ignoredAppointmentId: appointmentId ?? null,
      },
    ),
    'organisation',
  );
  return slotRanges.map(slotRange =>
    checkSlot(context, occupancy, patientId, slotRange),
  );
}
