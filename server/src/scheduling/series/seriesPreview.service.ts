import { DateTime } from 'luxon';
import type { MemberContext } from '../../context.js';
import { addTime } from '../../shared/time.js';
import type { BookingQuery } from '../availability/availability.schemas.js';
import { loadAvailability } from '../availability/availability.service.js';
import { checkBookingStarts } from '../availability/bookingCheck.service.js';
import { findAvailableSlots } from '../availability/findAvailableSlots.js';
import type { SeriesQuery, SeriesVisit } from './series.schemas.js';

const SEARCH_DAY_COUNT = 7;
// A time at which the dentist is free can still have a warning, so this many of the nearest are checked.
const MAX_CANDIDATE_COUNT = 32;

/** Counts from the first visit, so that a series on the 31st returns to it after a shorter month. */
function listSeriesStarts(
  { start, unit, interval, count }: SeriesQuery,
  timeZone: string,
): string[] {
  const firstStart = DateTime.fromISO(start, { zone: timeZone });
  return Array.from({ length: count }, (_, index) =>
    firstStart
      .plus({ [unit]: interval * index })
      .toJSDate()
      .toISOString(),
  );
}

function getDistanceMs(first: string, second: string): number {
  return Math.abs(Date.parse(first) - Date.parse(second));
}

/** `takenStarts` are those of the series' other visits, which are not booked yet. */
async function findNearestFreeStart(
  context: MemberContext,
  booking: BookingQuery,
  takenStarts: string[],
): Promise<string | null> {
  const { dentistUserId, durationMin } = booking;
  const availability = await loadAvailability(context, context.organisation, {
    start: addTime(booking.start, { days: -SEARCH_DAY_COUNT }),
    end: addTime(booking.start, { days: SEARCH_DAY_COUNT }),
  });
  const candidateStarts = findAvailableSlots(availability, {
    dentistUserId,
    durationMin,
  })
    .map(slot => slot.start)
    .filter(start =>
      takenStarts.every(
        takenStart => getDistanceMs(start, takenStart) >= durationMin * 60_000,
      ),
    )
    .sort(
      (first, second) =>
        getDistanceMs(first, booking.start) -
        getDistanceMs(second, booking.start),
    );

  const checks = await checkBookingStarts(
    context,
    booking,
    candidateStarts.slice(0, MAX_CANDIDATE_COUNT),
  );
  return checks.find(check => check.warnings.length === 0)?.start ?? null;
}

export async function previewAppointmentSeries(
  context: MemberContext,
  query: SeriesQuery,
): Promise<SeriesVisit[]> {
  const starts = listSeriesStarts(query, context.organisation.timeZone);
  const visits: SeriesVisit[] = [];
  const checks = await checkBookingStarts(context, query, starts);
  for (const { start, hasConflict, warnings } of checks) {
    const booking = { ...query, start };
    const takenStarts = [
      ...starts.filter(otherStart => otherStart !== start),
      ...visits.flatMap(visit => visit.nearestFreeStart ?? []),
    ];
    const nearestFreeStart =
      hasConflict || warnings.length > 0
        ? await findNearestFreeStart(context, booking, takenStarts)
        : null;
    visits.push({ start, hasConflict, warnings, nearestFreeStart });
  }
  return visits;
}
