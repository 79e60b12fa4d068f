import type { UserContext } from '../../context.js';
import { ForbiddenError, InvalidFieldError } from '../../http/errors.js';
import type { PatientClinic } from '../../records/index.js';
import { addTime, getDayRange, getLocalDate } from '../../shared/time.js';
import { loadAvailability } from '../availability/availability.service.js';
import { findAvailableSlots } from '../availability/findAvailableSlots.js';
import { findMyAppointment } from '../myAppointments/myAppointments.repository.js';
import * as repository from './bookableClinics.repository.js';
import type {
  BookableClinic,
  FreeTime,
  FreeTimeQuery,
  Preference,
} from './bookingRequests.schemas.js';
import { restrictToNamedDentist } from './proposals.js';

const MAX_DAYS_AHEAD = 366;

function createNotVisitedError(): ForbiddenError {
  return new ForbiddenError(
    'the user or a dependant must have a past appointment at the clinic, unless it accepts new patients',
    'clinic_not_visited',
  );
}

export async function getClinicAccess(
  { db, userId, now }: UserContext,
  clinicId: string,
): Promise<repository.ClinicAccess> {
  const access = await repository.findClinicAccess(db, userId, clinicId, now);
  if (!access?.hasPastVisit && !access?.acceptsNewPatients) {
    throw createNotVisitedError();
  }
  return access;
}

/** A user without a visit gets only the dentists whom the clinic's listing names. */
function canNameDentist(
  { hasPastVisit }: repository.ClinicAccess,
  { hasPublicPage }: { hasPublicPage: boolean },
): boolean {
  return hasPastVisit || hasPublicPage;
}

export async function getBookableClinic(
  context: UserContext,
  clinicId: string,
): Promise<BookableClinic> {
  const access = await getClinicAccess(context, clinicId);
  const dentists = await repository.listBookableDentists(context.db, clinicId);
  const choices = dentists.length > 1 ? dentists : [];
  return {
    ...access.clinic,
    isFirstVisit: !access.hasPastVisit,
    dentists: choices
      .filter(dentist => canNameDentist(access, dentist))
      .map(({ userId, displayName }) => ({ userId, displayName })),
  };
}

export async function assertDentistBookable(
  context: UserContext,
  clinicId: string,
  dentistUserId: string,
): Promise<void> {
  const access = await getClinicAccess(context, clinicId);
  const dentists = await repository.listBookableDentists(context.db, clinicId);
  const dentist = dentists.find(({ userId }) => userId === dentistUserId);
  if (!dentist || !canNameDentist(access, dentist)) {
    throw new InvalidFieldError(
      'dentistUserId',
      'not_a_dentist',
      'dentistUserId must be a dentist whom the user can book at the clinic',
    );
  }
}

/** Returns only the starts, so that a query without `dentistUserId` names no dentist. */
async function listFreeStarts(
  context: UserContext,
  clinic: PatientClinic,
  {
    date,
    dentistUserId,
    durationMin,
    personCount,
    movedAppointmentId,
  }: FreeTimeQuery,
): Promise<string[]> {
  const { db, userId, now } = context;
  const movedVisit = movedAppointmentId
    ? await findMyAppointment(db, userId, movedAppointmentId, now)
    : undefined;
  const availability = await loadAvailability(
    context,
    clinic,
    getDayRange(date, clinic.timeZone),
    movedVisit?.id,
  );
  const slots = findAvailableSlots(
    restrictToNamedDentist(availability, dentistUserId),
    { durationMin: durationMin * personCount },
  );
  const starts = new Set(slots.map(slot => slot.start));
  return [...starts].filter(start => start !== movedVisit?.start);
}

/** A user whose first visit is booked or requested can read the times too, in order to change it. */
export async function listClinicFreeTimes(
  context: UserContext,
  clinicId: string,
  query: FreeTimeQuery,
): Promise<FreeTime[]> {
  const { db, userId, now } = context;
  const access = await repository.findClinicAccess(db, userId, clinicId, now);
  if (
    !access?.hasPastVisit &&
    !access?.hasBookedVisit &&
    !access?.hasPendingRequest &&
    !access?.acceptsNewPatients
  ) {
    throw createNotVisitedError();
  }
  const starts = await listFreeStarts(context, access.clinic, query);
  return starts.map(start => ({ start }));
}

export async function assertPreferenceAvailable(
  context: UserContext,
  clinic: PatientClinic,
  { preferredDate, preferredStart, dentistUserId }: Preference,
  visit: Omit<FreeTimeQuery, 'date' | 'dentistUserId'>,
): Promise<void> {
  if (preferredDate < getLocalDate(context.now, clinic.timeZone)) {
    throw new InvalidFieldError(
      'preferredDate',
      'in_past',
      `preferredDate must not be in the past, received ${preferredDate}`,
    );
  }
  const latestDate = getLocalDate(
    addTime(context.now, { days: MAX_DAYS_AHEAD }),
    clinic.timeZone,
  );
  if (preferredDate > latestDate) {
    throw new InvalidFieldError(
      'preferredDate',
      'over_a_year_ahead',
      `preferredDate must not be after ${latestDate}, received ${preferredDate}`,
    );
  }
  if (!preferredStart) {
    return;
  }
  const freeStarts = await listFreeStarts(context, clinic, {
    ...visit,
    date: preferredDate,
    dentistUserId: dentistUserId ?? undefined,
  });
  if (!freeStarts.includes(preferredStart)) {
    throw new InvalidFieldError(
      'preferredStart',
      'time_not_free',
      `preferredStart must be a free time on ${preferredDate}, received ${preferredStart}`,
    );
  }
}
