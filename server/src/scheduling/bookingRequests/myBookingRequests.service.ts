import type { UserContext } from '../../context.js';
import {
  assertTransition,
  ConflictError,
  ForbiddenError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { getFamilyMember, type PatientClinic } from '../../records/index.js';
import { addTime, getLocalDate } from '../../shared/time.js';
import { setRequestStatus } from './bookingRequests.repository.js';
import type {
  BookingRequestChanges,
  BookingRequestStatus,
  FreeTime,
  MyBookingRequest,
  NewBookingRequest,
  Preference,
} from './bookingRequests.schemas.js';
import * as repository from './myBookingRequests.repository.js';
import { listFreeStarts } from './proposals.js';
import { expireBookingRequests } from './requestExpiry.js';
import { notifyClinic } from './requestNotifications.js';
import { STATUS_TRANSITIONS } from './requestStatus.js';

const REQUEST_LIFETIME = { hours: 48 };
const MAX_DAYS_AHEAD = 366;

async function getRebookableClinic(
  { db, userId, now }: UserContext,
  clinicId: string,
): Promise<PatientClinic> {
  const clinics = await repository.listRebookableClinics(db, userId, now);
  const clinic = clinics.find(({ id }) => id === clinicId);
  if (!clinic) {
    throw new ForbiddenError(
      'the user or a dependant must have a past appointment at the clinic',
      'clinic_not_visited',
    );
  }
  return clinic;
}

async function assertPreferenceAvailable(
  context: UserContext,
  clinic: PatientClinic,
  { preferredDate, preferredStart }: Preference,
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
  const freeStarts = await listFreeStarts(context, clinic, preferredDate);
  if (!freeStarts.includes(preferredStart)) {
    throw new InvalidFieldError(
      'preferredStart',
      'time_not_free',
      `preferredStart must be a free time on ${preferredDate}, received ${preferredStart}`,
    );
  }
}

async function lockForTransition(
  { db, userId, now }: UserContext,
  id: string,
  status: BookingRequestStatus,
): Promise<MyBookingRequest> {
  const request = requireFound(
    await repository.lockMyRequest(db, userId, id, now),
    'booking request',
  );
  assertTransition(STATUS_TRANSITIONS, request.status, status);
  return request;
}

export async function listClinicFreeTimes(
  context: UserContext,
  clinicId: string,
  date: string,
): Promise<FreeTime[]> {
  const clinic = await getRebookableClinic(context, clinicId);
  const starts = await listFreeStarts(context, clinic, date);
  return starts.map(start => ({ start }));
}

export async function getMyBookingRequest(
  { db, userId, now }: UserContext,
  id: string,
): Promise<MyBookingRequest> {
  return requireFound(
    await repository.findMyRequest(db, userId, id, now),
    'booking request',
  );
}

export async function createBookingRequest(
  context: UserContext,
  input: NewBookingRequest,
): Promise<MyBookingRequest> {
  const { db, userId, now } = context;
  const familyMember = await getFamilyMember(context, input.dependantId);
  const clinic = await getRebookableClinic(context, input.clinicId);
  await assertPreferenceAvailable(context, clinic, input);
  // An overdue request would count as pending in the unique index until the job runs.
  await expireBookingRequests(context, userId);
  const inserted = await repository.insertRequest(db, {
    ...input,
    ...familyMember,
    createdAt: now,
    expiresAt: addTime(now, REQUEST_LIFETIME),
  });
  if (!inserted) {
    throw new ConflictError(
      'booking_request_pending',
      'the family member already has a pending request at this clinic',
    );
  }
  const request = await getMyBookingRequest(context, inserted.id);
  await notifyClinic(context, 'booking_request_received', request);
  return request;
}

export async function updateBookingRequest(
  context: UserContext,
  id: string,
  changes: BookingRequestChanges,
): Promise<MyBookingRequest> {
  const previous = await lockForTransition(context, id, 'requested');
  assertCurrentVersion(previous, changes.version);
  const request = { ...previous, ...changes };
  if (request.preferredDate !== previous.preferredDate) {
    request.preferredStart = changes.preferredStart ?? null;
  }
  await assertPreferenceAvailable(context, request.clinic, request);
  await repository.updatePreference(context.db, id, request);
  await notifyClinic(context, 'booking_request_changed', request);
  return getMyBookingRequest(context, id);
}

export async function cancelBookingRequest(
  context: UserContext,
  id: string,
): Promise<MyBookingRequest> {
  const request = await lockForTransition(context, id, 'cancelled');
  await setRequestStatus(context.db, id, 'cancelled');
  await notifyClinic(context, 'booking_request_cancelled', request);
  return getMyBookingRequest(context, id);
}
