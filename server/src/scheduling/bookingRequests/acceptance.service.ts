import { publishChange } from '../../changes/publishChange.js';
import type { MemberContext } from '../../context.js';
import {
  ConflictError,
  InvalidFieldError,
  requireFound,
} from '../../http/errors.js';
import { createPatient, createPatientLink } from '../../records/index.js';
import type { AppointmentDetail } from '../appointments/appointments.schemas.js';
import {
  bookSlot,
  updateAppointment,
} from '../appointments/appointments.service.js';
import { notifyBooking } from '../appointments/viewers.service.js';
import type { Slot } from '../availability/slot.schemas.js';
import {
  confirmPerson,
  insertAppointmentGrant,
} from './bookingRequests.repository.js';
import type {
  Acceptance,
  BookingRequest,
  RequestPerson,
} from './bookingRequests.schemas.js';
import { lockRequestForAnswer } from './bookingRequests.service.js';
import { getConsecutiveSlot } from './proposals.js';
import { listPeople } from './requestGroups.js';
import { notifyAcceptance } from './requestNotifications.js';

/** Returns the record to book, or null for a new one. `chosenId` is undefined when the clinic chose nothing. */
function resolvePatientId(
  { movedAppointmentId }: BookingRequest,
  person: RequestPerson,
  chosenId: string | null | undefined,
): string | null {
  if (chosenId === undefined && person.hasNamesake) {
    throw new ConflictError(
      'patient_choice_required',
      `patientId is required, because person ${person.id} has candidatePatients`,
    );
  }
  if (chosenId === undefined) {
    return person.patientId;
  }
  const isRecordFixed = person.isLinked || movedAppointmentId !== null;
  if (isRecordFixed && chosenId !== person.patientId) {
    throw new InvalidFieldError(
      'patientId',
      'invalid',
      'patientId must be the record that the request is linked to',
    );
  }
  return chosenId;
}

/** Returns the result of `resolvePatientId` for each person, by the person's id. */
function resolvePatientIds(
  request: BookingRequest,
  { patientId, companions = [] }: Acceptance,
): Map<string, string | null> {
  for (const { id } of companions) {
    requireFound(
      request.companions.find(companion => companion.id === id),
      'companion',
    );
  }
  const choices = [{ id: request.id, patientId }, ...companions];
  const patientIds = new Map(
    listPeople(request).map(person => {
      const choice = choices.find(({ id }) => id === person.id);
      return [person.id, resolvePatientId(request, person, choice?.patientId)];
    }),
  );
  const existingIds = [...patientIds.values()].filter(id => id !== null);
  if (new Set(existingIds).size < existingIds.length) {
    throw new ConflictError(
      'patient_chosen_twice',
      'each person of a request must have a different patientId',
    );
  }
  return patientIds;
}

/** A new patient record contains only data from the requester, so the requester is linked to it. */
async function createLinkedPatient(
  context: MemberContext,
  request: BookingRequest,
  person: RequestPerson,
): Promise<string> {
  const patient = await createPatient(context, {
    name: person.dependantName ?? request.requesterName,
    phone: request.requesterPhone,
    birthDate: person.dependantBirthDate,
  });
  await createPatientLink(context, patient, {
    userId: request.requesterUserId,
    dependantId: person.dependantId,
  });
  return patient.id;
}

async function bookPerson(
  context: MemberContext,
  request: BookingRequest,
  person: RequestPerson,
  { patientId, ...slot }: Slot & { patientId?: string | null },
): Promise<AppointmentDetail> {
  const userId = request.requesterUserId;
  const appointment = await bookSlot(context, {
    ...slot,
    patientId:
      patientId ?? (await createLinkedPatient(context, request, person)),
    reason: request.reason,
  });
  // The requester's details are unverified, so an existing record grants one appointment and creates no link.
  if (patientId && !person.isLinked) {
    await insertAppointmentGrant(context.db, appointment.id, {
      userId,
      dependantId: person.dependantId,
    });
  }
  await confirmPerson(context.db, person.id, appointment.id);
  await notifyBooking(context, appointment, userId);
  return appointment;
}

/** Returns the appointments in the order of the request's people. */
async function bookPeople(
  context: MemberContext,
  request: BookingRequest,
  firstSlot: Slot,
  patientIds: Map<string, string | null>,
): Promise<AppointmentDetail[]> {
  const appointments: AppointmentDetail[] = [];
  for (const [index, person] of listPeople(request).entries()) {
    appointments.push(
      await bookPerson(context, request, person, {
        ...getConsecutiveSlot(firstSlot, index),
        patientId: patientIds.get(person.id),
      }),
    );
  }
  return appointments;
}

async function moveAppointment(
  context: MemberContext,
  requestId: string,
  appointmentId: string,
  slot: Slot,
): Promise<AppointmentDetail> {
  // The move withdraws every request that is still pending, so this one is confirmed first.
  await confirmPerson(context.db, requestId, appointmentId);
  return updateAppointment(context, appointmentId, slot);
}

/** Books every person of the request or none, and returns the first person's appointment. */
export async function acceptBookingRequest(
  context: MemberContext,
  id: string,
  acceptance: Acceptance,
): Promise<AppointmentDetail> {
  const request = await lockRequestForAnswer(
    context,
    id,
    'confirmed',
    acceptance,
  );
  const { dentistUserId, start, durationMin } = acceptance;
  if (new Date(start) < context.now) {
    throw new InvalidFieldError(
      'start',
      'in_past',
      `start must not be in the past, received ${start}`,
    );
  }
  const slot = { dentistUserId, start, durationMin };
  const patientIds = resolvePatientIds(request, acceptance);
  const appointments = request.movedAppointmentId
    ? [
        await moveAppointment(
          context,
          request.id,
          request.movedAppointmentId,
          slot,
        ),
      ]
    : await bookPeople(context, request, slot, patientIds);
  for (const appointment of appointments) {
    await publishChange(context, {
      resources: ['appointments', 'availability'],
      recordId: appointment.id,
    });
  }
  const firstAppointment = requireFound(appointments[0], 'appointment');
  // A move to another start has already sent `appointment_moved`.
  if (!request.movedAppointmentId || start === request.bookedStart) {
    await notifyAcceptance(context, request.id, firstAppointment);
  }
  return firstAppointment;
}
