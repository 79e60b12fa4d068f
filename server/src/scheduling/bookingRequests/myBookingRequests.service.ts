import { isDeepStrictEqual } from 'node:util';
import { lockSignedInUser } from '../../accounts/index.js';
import type { Context, UserContext } from '../../context.js';
import {
  assertTransition,
  ConflictError,
  requireFound,
} from '../../http/errors.js';
import { assertCurrentVersion } from '../../http/versions.js';
import { getFamilyMember } from '../../records/index.js';
import { addTime } from '../../shared/time.js';
import { lockUpcomingAppointment } from '../appointments/viewers.service.js';
import { findMyAppointment } from '../myAppointments/myAppointments.repository.js';
import {
  assertDentistBookable,
  assertPreferenceAvailable,
  getClinicAccess,
} from './bookableClinics.service.js';
import { lockRequest, setRequestStatus } from './bookingRequests.repository.js';
import type {
  BookingRequestChanges,
  BookingRequestStatus,
  MyBookingRequest,
  NewBookingRequest,
  NewMoveRequest,
} from './bookingRequests.schemas.js';
import * as repository from './myBookingRequests.repository.js';
import { expireBookingRequests } from './requestExpiry.js';
import { DEFAULT_DURATION_MIN, listPeople } from './requestGroups.js';
import { notifyClinic } from './requestNotifications.js';
import { cancelUserRequests } from './requestRemoval.repository.js';
import { STATUS_TRANSITIONS } from './requestStatus.js';

const REQUEST_LIFETIME = { hours: 48 };
const MAX_NEW_PATIENT_REQUEST_COUNT = 3;

export async function getMyBookingRequest(
  { db, userId, now }: UserContext,
  id: string,
): Promise<MyBookingRequest> {
  return requireFound(
    await repository.findMyRequest(db, userId, id, now),
    'booking request',
  );
}

async function lockForTransition(
  context: UserContext,
  id: string,
  status: BookingRequestStatus,
): Promise<MyBookingRequest> {
  await getMyBookingRequest(context, id);
  await lockRequest(context.db, id);
  const request = await getMyBookingRequest(context, id);
  assertTransition(STATUS_TRANSITIONS, request.status, status);
  return request;
}

async function assertBelowNewPatientLimit(context: UserContext): Promise<void> {
  const { db, userId, now } = context;
  const limit = MAX_NEW_PATIENT_REQUEST_COUNT;
  await lockSignedInUser(context);
  if ((await repository.countNewPatientRequests(db, userId, now)) >= limit) {
    throw new ConflictError(
      'new_patient_request_limit',
      `a user can have at most ${limit} pending requests for a first visit`,
      { limit },
    );
  }
}

async function saveRequest(
  context: UserContext,
  values: Omit<repository.RequestValues, 'userId' | 'createdAt'>,
): Promise<MyBookingRequest> {
  const { db, userId, now } = context;
  // An overdue request would count as pending in the unique index until the job runs.
  await expireBookingRequests(context, userId);
  const ids = await repository.insertRequest(db, {
    ...values,
    userId,
    createdAt: now,
  });
  const [id] = ids;
  if (!id || ids.length < values.dependantIds.length) {
    throw new ConflictError(
      'booking_request_pending',
      'a family member already has a pending request at this clinic',
    );
  }
  return getMyBookingRequest(context, id);
}

export async function createBookingRequest(
  context: UserContext,
  {
    dependantId = null,
    companionDependantIds = [],
    ...input
  }: NewBookingRequest,
): Promise<MyBookingRequest> {
  const dependantIds = [...new Set([dependantId, ...companionDependantIds])];
  for (const id of dependantIds) {
    await getFamilyMember(context, id);
  }
  const { clinic, hasPastVisit } = await getClinicAccess(
    context,
    input.clinicId,
  );
  if (input.dentistUserId) {
    await assertDentistBookable(context, clinic.id, input.dentistUserId);
  }
  await assertPreferenceAvailable(context, clinic, input, {
    durationMin: DEFAULT_DURATION_MIN,
    personCount: dependantIds.length,
  });
  if (!hasPastVisit) {
    await assertBelowNewPatientLimit(context);
  }
  const request = await saveRequest(context, {
    ...input,
    dependantIds,
    movedAppointmentId: null,
    isNewPatient: !hasPastVisit,
    expiresAt: addTime(context.now, REQUEST_LIFETIME),
  });
  await notifyClinic(context, 'booking_request_received', request);
  return request;
}

/** Asks for another time with the same dentist. The appointment does not change until the clinic accepts. */
export async function createMoveRequest(
  context: UserContext,
  appointmentId: string,
  { version, ...preferredTime }: NewMoveRequest,
): Promise<MyBookingRequest> {
  const { db, userId, now } = context;
  await lockUpcomingAppointment(context, appointmentId, { version });
  const { clinic, dependantId, dentistUserId, reason, start, durationMin } =
    requireFound(
      await findMyAppointment(db, userId, appointmentId, now),
      'appointment',
    );
  const preference = { ...preferredTime, reason, dentistUserId };
  await assertPreferenceAvailable(context, clinic, preference, {
    durationMin,
    personCount: 1,
    movedAppointmentId: appointmentId,
  });
  const deadlineMs = addTime(now, REQUEST_LIFETIME).getTime();
  const request = await saveRequest(context, {
    ...preference,
    clinicId: clinic.id,
    dependantIds: [dependantId],
    movedAppointmentId: appointmentId,
    isNewPatient: false,
    expiresAt: new Date(Math.min(deadlineMs, Date.parse(start))),
  });
  await notifyClinic(context, 'move_request_received', request);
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
  if (isDeepStrictEqual(request, previous)) {
    return previous;
  }
  if (
    request.dentistUserId &&
    request.dentistUserId !== previous.dentistUserId
  ) {
    await assertDentistBookable(
      context,
      request.clinicId,
      request.dentistUserId,
    );
  }
  await assertPreferenceAvailable(context, request.clinic, request, {
    durationMin: request.durationMin,
    personCount: listPeople(request).length,
    movedAppointmentId: request.movedAppointmentId ?? undefined,
  });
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

/** Withdraws the pending requests of a user who could no longer read the answers. */
export async function withdrawUserRequests(
  context: Context,
  userId: string,
): Promise<void> {
  for (const request of await cancelUserRequests(
    context.db,
    userId,
    context.now,
  )) {
    await notifyClinic(context, 'booking_request_cancelled', request);
  }
}
