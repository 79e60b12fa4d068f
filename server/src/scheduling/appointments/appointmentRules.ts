import type { MemberContext } from '../../context.js';
import {
  canWriteRecords,
  listAllowedActions,
} from '../../http/allowedActions.js';
import { hasPermission } from '../../http/permissions.js';
import { getLocalDate } from '../../shared/time.js';
import type {
  Appointment,
  AppointmentDetail,
  AppointmentStatus,
} from './appointments.schemas.js';

// Every outcome can return to confirmed, so that a wrong tap can be undone.
export const APPOINTMENT_TRANSITIONS: Record<
  AppointmentStatus,
  AppointmentStatus[]
> = {
  confirmed: ['attended', 'no_show', 'cancelled'],
  attended: ['confirmed', 'no_show'],
  no_show: ['confirmed', 'attended', 'cancelled'],
  cancelled: ['confirmed'],
};

// Lets a patient arrive before midnight for a visit after it, or the reverse.
const ARRIVAL_MARGIN_MS = 4 * 3_600_000;

/** Returns false for a missed or cancelled visit. */
export function isActiveVisit({ status }: Appointment): boolean {
  return status === 'confirmed' || status === 'attended';
}

export function isUpcoming(
  { status, start }: Pick<Appointment, 'status' | 'start'>,
  now: Date,
): boolean {
  return status === 'confirmed' && new Date(start) > now;
}

/** Returns whether a patient or a guardian can still confirm or cancel the appointment. */
export function canViewerChange(
  appointment: Pick<Appointment, 'status' | 'start' | 'arrivedAt'>,
  now: Date,
): boolean {
  return isUpcoming(appointment, now) && appointment.arrivedAt === null;
}

/** A missed visit can be charged. A cancelled one cannot, nor one that is booked for a later day. */
export function canCheckOut(
  { now, organisation: { timeZone } }: MemberContext,
  { status, start }: Appointment,
): boolean {
  return status === 'confirmed'
    ? getLocalDate(start, timeZone) <= getLocalDate(now, timeZone)
    : status !== 'cancelled';
}

/** Only an owner may delete such a visit, and the deletion is audited. */
export function isClinicalRecord({
  status,
  checkedOutAt,
  hasClinicalHistory,
}: AppointmentDetail): boolean {
  return status === 'attended' || checkedOutAt !== null || hasClinicalHistory;
}

function isArrivalTime(
  { now, organisation: { timeZone } }: MemberContext,
  { start }: Appointment,
): boolean {
  return (
    Math.abs(Date.parse(start) - now.getTime()) <= ARRIVAL_MARGIN_MS ||
    getLocalDate(start, timeZone) === getLocalDate(now, timeZone)
  );
}

export function addAppointmentActions(
  context: MemberContext,
  appointment: AppointmentDetail,
) {
  const { now, role, organisation } = context;
  const { status, arrivedAt, seatedAt, isWalkIn } = appointment;
  const nextStatuses = APPOINTMENT_TRANSITIONS[status];
  const isPatientExpected = status === 'confirmed' && arrivedAt === null;
  const hasStarted = new Date(appointment.start) <= now;
  const canBePresent =
    arrivedAt !== null || isArrivalTime(context, appointment);
  const hasStepToUndo = (isWalkIn ? seatedAt : arrivedAt) !== null;
  const isFinishedAndInvoiced =
    status !== 'confirmed' && appointment.invoiceId !== null;
  const canBill = hasPermission(role, organisation.type, 'money.manage');
  const canAdminister = hasPermission(
    role,
    organisation.type,
    'organisation.administer',
  );
  const actions = listAllowedActions({
    edit: isActiveVisit(appointment),
    rebook: !isActiveVisit(appointment),
    setPatientConfirmed: isPatientExpected,
    markArrived: isPatientExpected && canBePresent,
    seat: status === 'confirmed' && seatedAt === null && canBePresent,
    markAttended:
      nextStatuses.includes('attended') && (hasStarted || canBePresent),
    markNoShow: isPatientExpected && hasStarted,
    restore: nextStatuses.includes('confirmed') || hasStepToUndo,
    cancel: nextStatuses.includes('cancelled'),
    cancelSeries:
      nextStatuses.includes('cancelled') && appointment.laterSeriesCount > 0,
    checkOut:
      canBill && canCheckOut(context, appointment) && !isFinishedAndInvoiced,
    delete: canAdminister || !isClinicalRecord(appointment),
  });
  return {
    ...appointment,
    allowedActions: canWriteRecords(context) ? actions : [],
  };
}
