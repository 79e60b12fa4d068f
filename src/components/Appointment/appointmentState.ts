import type {
  Appointment,
  AppointmentStatus,
} from '../../services/api/generated';
import type { Tone } from '../../styles';

/** The status as users see it: a confirmed appointment reads "Arrived" once the patient is in. */
type AppointmentState = AppointmentStatus | 'arrived';

export const APPOINTMENT_TONES: Record<AppointmentState, Tone> = {
  confirmed: 'success',
  arrived: 'warning',
  attended: 'info',
  no_show: 'danger',
  cancelled: 'neutral',
};

export function getAppointmentState({
  status,
  arrivedAt,
}: Pick<Appointment, 'status' | 'arrivedAt'>): AppointmentState {
  return status === 'confirmed' && arrivedAt ? 'arrived' : status;
}

export function occupiesTime({ status }: Appointment): boolean {
  return status === 'confirmed' || status === 'attended';
}

/** The patient's confirmation stops mattering once they arrive or the visit has an outcome. */
export function isAttendanceConfirmed(appointment: Appointment): boolean {
  return (
    appointment.patientConfirmed &&
    getAppointmentState(appointment) === 'confirmed'
  );
}
