import type { Context, MemberContext } from '../../context.js';
import type { Database } from '../../db/query.js';
import { ConflictError, InvalidFieldError } from '../../http/errors.js';
import {
  addTime,
  getDayRange,
  getEpochMs,
  getLocalDate,
  type TimeRange,
} from '../../shared/time.js';
import { listWorkingPeriods, type DateRange } from '../workingHours/shifts.js';
import * as repository from './availability.repository.js';
import type {
  AvailableSlot,
  AvailableSlotsQuery,
} from './availability.schemas.js';
import {
  findAvailableSlots,
  subtractIntervals,
  type Availability,
  type Interval,
} from './findAvailableSlots.js';
import { MAX_DURATION_MIN, type Slot } from './slot.schemas.js';

const CONFLICT_SEARCH_HORIZON = { days: 14 };

interface Clinic {
  id: string;
  timeZone: string;
}

export function listFreeIntervals(
  calendar: repository.DentistTime,
  dates: DateRange,
  timeZone: string,
): Interval[] {
  return subtractIntervals(
    listWorkingPeriods(calendar, dates).map(({ start, end }) => ({
      startMs: getEpochMs(start, timeZone),
      endMs: getEpochMs(end, timeZone),
    })),
    calendar.busyIntervals.map(({ start, end }) => ({
      startMs: Date.parse(start),
      endMs: Date.parse(end),
    })),
  );
}

async function readAvailability(
  db: Database,
  { id, timeZone }: Clinic,
  { range, ignoredAppointmentId }: repository.BusyQuery,
): Promise<Availability> {
  // A slot that starts within the range can end after it.
  const end = addTime(range.end, { minutes: MAX_DURATION_MIN });
  const dates = {
    startDate: getLocalDate(range.start, timeZone),
    endDate: getLocalDate(end, timeZone),
  };
  const calendars = await repository.listDentistCalendars(db, id, dates, {
    range: { start: range.start, end },
    ignoredAppointmentId,
  });
  const dentists = calendars.map(calendar => ({
    dentistUserId: calendar.dentistUserId,
    dentistName: calendar.dentistName,
    freeIntervals: listFreeIntervals(calendar, dates, timeZone),
  }));
  return { range, dentists };
}

/** Reads the part of `range` that is not in the past with one query, for any number of `findAvailableSlots` calls. */
export async function loadAvailability(
  { db, now }: Context,
  clinic: Clinic,
  { start, end }: TimeRange,
  ignoredAppointmentId: string | null = null,
): Promise<Availability> {
  if (end <= now) {
    return { range: { start, end }, dentists: [] };
  }
  return readAvailability(db, clinic, {
    range: { start: start > now ? start : now, end },
    ignoredAppointmentId,
  });
}

export async function listDaySlots(
  context: Context,
  clinic: Clinic,
  { date, appointmentId, ...filter }: AvailableSlotsQuery,
): Promise<AvailableSlot[]> {
  const range = getDayRange(date, clinic.timeZone);
  return findAvailableSlots(
    await loadAvailability(context, clinic, range, appointmentId),
    filter,
  );
}

async function createConflictError(
  { db, organisation }: MemberContext,
  { dentistUserId, start, durationMin }: Slot,
  ignoredAppointmentId: string | null,
): Promise<ConflictError> {
  const availability = await readAvailability(db, organisation, {
    range: {
      start: new Date(start),
      end: addTime(start, CONFLICT_SEARCH_HORIZON),
    },
    ignoredAppointmentId,
  });
  const [nextSlot] = findAvailableSlots(availability, {
    dentistUserId,
    durationMin,
    limit: 1,
  });
  return new ConflictError(
    'appointment_conflict',
    `the dentist has an appointment within ${durationMin} minutes from ${start}`,
    nextSlot && { nextFreeStart: nextSlot.start },
  );
}

/**
 * Checks that the dentist works at this clinic and is free at every clinic, and
 * keeps both true until the transaction ends.
 */
export async function reserveSlot(
  context: MemberContext,
  slot: Slot,
  ignoredAppointmentId: string | null = null,
): Promise<void> {
  const { db, organisation } = context;
  const { isDentist, isBusy } = await repository.lockDentistState(
    db,
    organisation.id,
    slot,
    ignoredAppointmentId,
  );
  if (!isDentist) {
    throw new InvalidFieldError(
      'dentistUserId',
      'not_a_dentist',
      'dentistUserId must be a member who treats patients',
    );
  }
  if (isBusy) {
    throw await createConflictError(context, slot, ignoredAppointmentId);
  }
}
