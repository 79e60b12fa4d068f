import type { MemberContext } from '../../context.js';
import type { TimeRange } from '../../shared/calendarRange.js';
import { addTime, getLocalDate } from '../../shared/time.js';
import type { BookingQuery, BookingWarning } from './availability.schemas.js';
import { listFreeIntervals } from './availability.service.js';
import {
  getSlotOccupancy,
  type BookedInterval,
} from './bookingCheck.repository.js';
import type { Interval } from './findAvailableSlots.js';

export interface BookingCheck {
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

export async function checkBooking(
  { db, now, organisation: { id: clinicId, timeZone } }: MemberContext,
  { patientId, dentistUserId, start, durationMin, appointmentId }: BookingQuery,
): Promise<BookingCheck> {
  const range = {
    start: new Date(start),
    end: addTime(start, { minutes: durationMin }),
  };
  const dates = {
    startDate: getLocalDate(range.start, timeZone),
    endDate: getLocalDate(range.end, timeZone),
  };
  const { chairCount, bookings, dentistTime } = await getSlotOccupancy(
    db,
    clinicId,
    dentistUserId,
    dates,
    {
      range,
      ignoredAppointmentId: appointmentId ?? null,
    },
  );
  const workingIntervals =
    dentistTime &&
    listFreeIntervals({ ...dentistTime, busyIntervals: [] }, dates, timeZone);

  const warnings: BookingWarning[] = [];
  if (range.start < now) {
    warnings.push({ code: 'in_past' });
  }
  if (workingIntervals && !coversRange(workingIntervals, range)) {
    warnings.push({ code: 'closed_time' });
  }
  if (bookings.some(booking => booking.patientId === patientId)) {
    warnings.push({ code: 'patient_overlap' });
  }
  if (chairCount !== null && countPeakBookings(bookings) >= chairCount) {
    warnings.push({ code: 'no_free_chair' });
  }
  return { hasConflict: Boolean(dentistTime?.busyIntervals.length), warnings };
}
