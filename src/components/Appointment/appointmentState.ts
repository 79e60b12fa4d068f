import type {
  Appointment,
  AppointmentStatus,
} from '../../services/api/generated';
import type { Tone } from '../../styles';

/** The status as users see it, with the steps of a confirmed appointment whose patient is in the clinic. */
export type AppointmentState = AppointmentStatus | 'waiting' | 'seated';

export const APPOINTMENT_TONES: Record<AppointmentState, Tone> = {
  confirmed: 'info',
  waiting: 'warning',
  seated: 'success',
  attended: 'neutral',
  no_show: 'danger',
  cancelled: 'neutral',
};

export function getAppointmentState({
  status,
  arrivedAt,
  seatedAt,
}: Appointment): AppointmentState {
  if (status !== 'confirmed' || !arrivedAt) {
    return status;
  }
  return seatedAt ? 'seated' : 'waiting';
}

/** Returns epoch milliseconds. */
export function getEndTime({
  start,
  durationMin,
}: Pick<Appointment, 'start' | 'durationMin'>): number {
  return Date.parse(start) + durationMin * 60_000;
}

/** Returns false for a missed or cancelled visit. */
export function isActiveVisit({ status }: Appointment): boolean {
  return status === 'confirmed' || status === 'attended';
}

/** The patient's confirmation stops mattering once they arrive or the visit has an outcome. */
export function isAttendanceConfirmed(appointment: Appointment): boolean {
  return (
    appointment.patientConfirmed &&
    getAppointmentState(appointment) === 'confirmed'
  );
}
