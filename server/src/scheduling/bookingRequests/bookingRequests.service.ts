import { publishChange } from '../../changes/publishChange.js';
import type { MemberContext } from '../../context.js';
import {
  assertTransition,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { assertCurrentVersion, type Decision } from '../../http/versions.js';
import {
  createPatient,
  createPatientLink,
  type FamilyMember,
} from '../../records/index.js';
import type { AppointmentDetail } from '../appointments/appointments.schemas.js';
import { createAppointment } from '../appointments/appointments.service.js';
import type { Slot } from '../availability/slot.schemas.js';
import * as repository from './bookingRequests.repository.js';
import type {
  Acceptance,
  BookingRequest,
  BookingRequestStatus,
  StoredBookingRequest,
} from './bookingRequests.schemas.js';
import { addProposedSlots } from './proposals.js';
import { notifyAcceptance, notifyClosure } from './requestNotifications.js';
import { STATUS_TRANSITIONS } from './requestStatus.js';

export async function listBookingRequests(
  context: MemberContext,
  query: PageQuery,
): Promise<Page<BookingRequest>> {
  const { db, organisation, now } = context;
  const page = await repository.listPendingRequests(
    db,
    organisation.id,
    query,
    now,
  );
  return { ...page, items: await addProposedSlots(context, page.items) };
}

export async function getBookingRequest(
  context: MemberContext,
  id: string,
): Promise<BookingRequest> {
  const { db, organisation, now } = context;
  const stored = requireFound(
    await repository.findRequest(db, organisation.id, id, now),
    'booking request',
  );
  const [pending] =
    stored.status === 'requested'
      ? await addProposedSlots(context, [stored])
      : [];
  return pending ?? { ...stored, proposedSlot: null };
}

async function lockForTransition(
  { db, organisation, now }: MemberContext,
  id: string,
  status: BookingRequestStatus,
): Promise<StoredBookingRequest> {
  const request = requireFound(
    await repository.lockRequest(db, organisation.id, id, now),
    'booking request',
  );
  assertTransition(STATUS_TRANSITIONS, request.status, status);
  return request;
}

function getRequestFamilyMember({
  requesterUserId,
  dependantId,
}: StoredBookingRequest): FamilyMember {
  return { userId: requesterUserId, dependantId };
}

/** A new patient record contains only data from the requester, so the requester is linked to it. */
async function bookNewPatient(
  context: MemberContext,
  request: StoredBookingRequest,
  slot: Slot,
): Promise<AppointmentDetail> {
  const patient = await createPatient(context, {
    name: request.dependantName ?? request.requesterName,
    phone: request.requesterPhone,
    birthDate: request.dependantBirthDate,
  });
  await createPatientLink(context, patient, getRequestFamilyMember(request));
  return createAppointment(context, {
    ...slot,
    patientId: patient.id,
    reason: request.reason,
  });
}

/**
 * The requester's name is unverified, so selecting an existing record grants access to one appointment
 * and creates no link.
 */
async function bookExistingPatient(
  context: MemberContext,
  request: StoredBookingRequest,
  slot: Slot,
  patientId: string,
): Promise<AppointmentDetail> {
  const appointment = await createAppointment(context, {
    ...slot,
    patientId,
    reason: request.reason,
  });
  if (!request.isLinked) {
    await repository.insertAppointmentGrant(
      context.db,
      appointment.id,
      getRequestFamilyMember(request),
    );
  }
  return appointment;
}

export async function acceptBookingRequest(
  context: MemberContext,
  id: string,
  acceptance: Acceptance,
): Promise<AppointmentDetail> {
  const request = await lockForTransition(context, id, 'confirmed');
  const { patientId = request.patientId, version, ...slot } = acceptance;
  assertCurrentVersion(request, version);
  if (new Date(slot.start) < context.now) {
    throw new InvalidFieldError(
      'start',
      'in_past',
      `start must not be in the past, received ${slot.start}`,
    );
  }
  if (request.isLinked && patientId !== request.patientId) {
    throw new InvalidFieldError(
      'patientId',
      'invalid',
      'patientId must be the record that the request is linked to',
    );
  }
  const appointment =
    patientId === null
      ? await bookNewPatient(context, request, slot)
      : await bookExistingPatient(context, request, slot, patientId);
  await repository.confirmRequest(context.db, id, appointment.id);
  await notifyAcceptance(context, request.requesterUserId, appointment);
  await publishChange(context, {
    resources: ['appointments', 'availability'],
    recordId: appointment.id,
  });
  return appointment;
}

export async function declineBookingRequest(
  context: MemberContext,
  id: string,
  { version }: Decision,
): Promise<BookingRequest> {
  const request = await lockForTransition(context, id, 'declined');
  assertCurrentVersion(request, version);
  await repository.setRequestStatus(context.db, id, 'declined');
  await notifyClosure(context, 'booking_request_declined', {
    ...request,
    clinicId: context.organisation.id,
    clinicName: context.organisation.name,
  });
  return getBookingRequest(context, id);
}
