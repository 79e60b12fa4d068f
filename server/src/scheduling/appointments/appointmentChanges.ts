import type { MemberContext } from '../../context.js';
import {
  assertTransition,
  ConflictError,
  InvalidFieldError,
} from '../../http/errors.js';
import { getLocalDate } from '../../shared/time.js';
import { APPOINTMENT_TRANSITIONS, isActiveVisit } from './appointmentRules.js';
import type {
  Appointment,
  AppointmentChanges,
  AppointmentDetail,
} from './appointments.schemas.js';

const NOT_ARRIVED = { arrivedAt: null, seatedAt: null };

/** A move books the visit, also when it was a walk-in, missed or cancelled. An arrival holds only within its day. */
function applyMove(
  previous: AppointmentDetail,
  start: string,
  timeZone: string,
): AppointmentDetail {
  const isSameDay = [previous.start, previous.arrivedAt].some(
    instant =>
      instant !== null &&
      getLocalDate(instant, timeZone) === getLocalDate(start, timeZone),
  );
  return {
    ...previous,
    ...(!isSameDay && NOT_ARRIVED),
    status: isActiveVisit(previous) ? previous.status : 'confirmed',
    isWalkIn: false,
  };
}

function getPresence(
  appointment: AppointmentDetail,
  { arrived, seated }: AppointmentChanges,
  now: Date,
): Pick<Appointment, 'arrivedAt' | 'seatedAt'> {
  const { status, arrivedAt, seatedAt, isWalkIn } = appointment;
  if (
    (arrived && !isActiveVisit(appointment)) ||
    (seated && status !== 'confirmed')
  ) {
    throw new ConflictError(
      'illegal_transition',
      `${seated ? 'seated' : 'arrived'} cannot be set while status is ${status}`,
    );
  }
  if (!isActiveVisit(appointment)) {
    return NOT_ARRIVED;
  }

  const isSeated = seated ?? (seatedAt !== null && arrived !== false);
  const hasArrived = isWalkIn || isSeated || (arrived ?? arrivedAt !== null);
  return {
    arrivedAt: hasArrived ? (arrivedAt ?? now.toISOString()) : null,
    seatedAt: isSeated ? (seatedAt ?? now.toISOString()) : null,
  };
}

/** Returns the appointment after a PATCH, and throws when the changes break a rule. */
export function applyAppointmentChanges(
  { now, organisation }: MemberContext,
  previous: AppointmentDetail,
  { arrived, seated, ...fields }: AppointmentChanges,
): AppointmentDetail {
  const { start = previous.start } = fields;
  const isMoved = start !== previous.start;
  const next = {
    ...(isMoved ? applyMove(previous, start, organisation.timeZone) : previous),
    ...fields,
  };
  if (next.status !== previous.status) {
    assertTransition(APPOINTMENT_TRANSITIONS, previous.status, next.status);
  }
  const wasUnassigned = previous.dentistUserId === null && !previous.isWalkIn;
  if (next.dentistUserId === null && !next.isWalkIn && !wasUnassigned) {
    throw new InvalidFieldError(
      'dentistUserId',
      'required',
      'dentistUserId can be null only for a walk-in',
    );
  }
  // A visit has at most one invoice, so only one without an invoice can be billed again.
  const needsNewCheckout =
    isActiveVisit(next) &&
    next.status !== previous.status &&
    next.invoiceId === null;
  return {
    ...next,
    ...getPresence(next, { arrived, seated }, now),
    checkedOutAt: needsNewCheckout ? null : next.checkedOutAt,
    patientConfirmed:
      next.patientConfirmed && !isMoved && next.status !== 'cancelled',
  };
}
