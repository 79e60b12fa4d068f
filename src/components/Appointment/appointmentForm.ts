import type { AppointmentDetail } from '../../services/api/generated';
import {
  addToDate,
  getInstant,
  getLocalDate,
  getLocalTime,
} from '../../utils/dates';
import type { PatientReference } from '../Patient/PatientField';

export const COMMON_DURATIONS = ['15', '30', '45', '60'];
export const OTHER_DURATION = 'other';

const HALF_HOUR_MS = 30 * 60_000;

export interface AppointmentFormValues {
  patient: PatientReference;
  dentistUserId: string;
  date: string;
  time: string;
  /** One of COMMON_DURATIONS, or OTHER_DURATION to use `otherDuration`. */
  duration: string;
  otherDuration: string;
  reason: string;
  prepNotes: string;
}

export function getAppointmentFormValues(
  appointment: Partial<AppointmentDetail>,
  timeZone: string,
): AppointmentFormValues {
  const start =
    appointment.start ?? Math.ceil(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS;
  const duration = String(appointment.durationMin ?? 30);
  return {
    patient: {
      id: appointment.patientId ?? '',
      name: appointment.patientName ?? '',
    },
    dentistUserId: appointment.dentistUserId ?? '',
    date: getLocalDate(start, timeZone),
    time: getLocalTime(start, timeZone),
    duration: COMMON_DURATIONS.includes(duration) ? duration : OTHER_DURATION,
    otherDuration: duration,
    reason: appointment.reason ?? '',
    prepNotes: appointment.prepNotes ?? '',
  };
}

export function getAppointmentBody(
  values: AppointmentFormValues,
  timeZone: string,
) {
  return {
    dentistUserId: values.dentistUserId,
    start: getInstant(values.date, values.time, timeZone),
    durationMin: Number(
      values.duration === OTHER_DURATION
        ? values.otherDuration
        : values.duration,
    ),
    reason: values.reason,
    prepNotes: values.prepNotes,
  };
}

/** The same patient, dentist and time of day, a week after the visit or, once that has passed, after today. */
export function proposeNextVisit(
  { patientId, patientName, dentistUserId, start }: AppointmentDetail,
  timeZone: string,
): Partial<AppointmentDetail> {
  const baseDate = getLocalDate(
    Math.max(Date.parse(start), Date.now()),
    timeZone,
  );
  return {
    patientId,
    patientName,
    dentistUserId,
    start: getInstant(
      addToDate(baseDate, 7, 'days'),
      getLocalTime(start, timeZone),
      timeZone,
    ),
  };
}
