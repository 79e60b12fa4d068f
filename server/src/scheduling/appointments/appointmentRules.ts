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
  no_show: ['confirmed', 'attended'],
  cancelled: ['confirmed'],
};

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

export function addAppointmentActions(
  context: MemberContext,
  appointment: AppointmentDetail,
) {
  const { status, arrivedAt } = appointment;
  const nextStatuses = APPOINTMENT_TRANSITIONS[status];
  const isPatientExpected = status === 'confirmed' && arrivedAt === null;
  const canBill = hasPermission(
    context.role,
    context.organisation.type,
    'money.manage',
  );
  const isFinishedAndInvoiced =
    status !== 'confirmed' && appointment.invoiceId !== null;
  const actions = listAllowedActions({
    edit: true,
    setPatientConfirmed: isPatientExpected,
    markArrived: isPatientExpected,
    markAttended: nextStatuses.includes('attended'),
    markNoShow: nextStatuses.includes('no_show') && isPatientExpected,
    restore: nextStatuses.includes('confirmed') || arrivedAt !== null,
    cancel: nextStatuses.includes('cancelled'),
    checkOut:
      canBill && canCheckOut(context, appointment) && !isFinishedAndInvoiced,
    delete: true,
  });
  return {
    ...appointment,
    allowedActions: canWriteRecords(context) ? actions : [],
  };
}
