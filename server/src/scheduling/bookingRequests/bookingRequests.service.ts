import type { MemberContext } from '../../context.js';
import { assertTransition, requireFound } from '../../http/errors.js';
import type { Page } from '../../http/pagination.js';
import { assertCurrentVersion, type Decision } from '../../http/versions.js';
import { lockAppointment } from '../appointments/appointments.service.js';
import * as repository from './bookingRequests.repository.js';
import type {
  BookingRequest,
  BookingRequestQuery,
  BookingRequestStatus,
} from './bookingRequests.schemas.js';
import { loadPatientFiles } from './patientFiles.js';
import { addProposedSlots } from './proposals.js';
import { notifyRequester } from './requestNotifications.js';
import { STATUS_TRANSITIONS } from './requestStatus.js';

/** Adds each person's record, candidates and visits. `proposedSlot` stays null. */
async function addPatientFiles(
  context: MemberContext,
  requests: repository.StoredBookingRequest[],
): Promise<BookingRequest[]> {
  const getFileFields = await loadPatientFiles(
    context,
    requests.filter(request => request.status === 'requested'),
  );
  return requests.map(request => ({
    ...request,
    ...getFileFields(request, request),
    proposedSlot: null,
    companions: request.companions.map(companion => ({
      ...companion,
      ...getFileFields(request, companion),
      proposedSlot: null,
    })),
  }));
}

async function getStoredRequest(
  { db, organisation, now }: MemberContext,
  id: string,
): Promise<repository.StoredBookingRequest> {
  return requireFound(
    await repository.findRequest(db, organisation.id, id, now),
    'booking request',
  );
}

export async function listBookingRequests(
  context: MemberContext,
  query: BookingRequestQuery,
): Promise<Page<BookingRequest>> {
  const { db, organisation, now } = context;
  const page = await repository.listRequests(db, organisation.id, query, now);
  const requests = await addPatientFiles(context, page.items);
  return { ...page, items: await addProposedSlots(context, requests) };
}

export async function getBookingRequest(
  context: MemberContext,
  id: string,
): Promise<BookingRequest> {
  const requests = await addPatientFiles(context, [
    await getStoredRequest(context, id),
  ]);
  const [request] = await addProposedSlots(context, requests);
  return requireFound(request, 'booking request');
}

/** Locks the request, and checks that it can change to `status` and is still at `version`. */
export async function lockRequestForAnswer(
  context: MemberContext,
  id: string,
  status: BookingRequestStatus,
  { version }: Decision,
): Promise<BookingRequest> {
  const { movedAppointmentId } = await getStoredRequest(context, id);
  // A change of the appointment updates its move requests, so the appointment is locked first.
  if (movedAppointmentId) {
    await lockAppointment(context, movedAppointmentId);
  }
  await repository.lockRequest(context.db, id);
  const stored = await getStoredRequest(context, id);
  assertTransition(STATUS_TRANSITIONS, stored.status, status);
  assertCurrentVersion(stored, version);
  const [request] = await addPatientFiles(context, [stored]);
  return requireFound(request, 'booking request');
}

export async function declineBookingRequest(
  context: MemberContext,
  id: string,
  decision: Decision,
): Promise<BookingRequest> {
  const request = await lockRequestForAnswer(context, id, 'declined', decision);
  await repository.setRequestStatus(context.db, id, 'declined');
  await notifyRequester(
    context,
    request.movedAppointmentId
      ? 'move_request_declined'
      : 'booking_request_declined',
    request.id,
  );
  return getBookingRequest(context, id);
}
