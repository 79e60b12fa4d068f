import type {
  AppointmentDetail,
  SeriesUnit,
} from '../../services/api/generated';
import {
  addToDate,
  getInstant,
  getLocalDate,
  getLocalTime,
} from '../../utils/dates';
import type { PatientReference } from '../Patient/PatientField';

export const COMMON_DURATIONS = ['15', '30', '45', '60'];
export const COMMON_VISIT_COUNTS = ['2', '4', '6', '12'];
export const OTHER_NUMBER = 'other';

const FIVE_MINUTES_MS = 5 * 60_000;
const HALF_HOUR_MS = 30 * 60_000;

export interface AppointmentFormValues {
  patient: PatientReference;
  dentistUserId: string;
  date: string;
  time: string;
  /** One of COMMON_DURATIONS, or OTHER_NUMBER to use `otherDuration`. */
  duration: string;
  otherDuration: string;
  reason: string;
  prepNotes: string;
  repeat: SeriesUnit | 'none';
  weekInterval: string;
  /** One of COMMON_VISIT_COUNTS, or OTHER_NUMBER to use `otherVisitCount`. */
  visitCount: string;
  otherVisitCount: string;
  /** The starts of the series' visits that take their nearest free time, or are skipped when there is none. */
  adjustedStarts: string[];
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
    duration: COMMON_DURATIONS.includes(duration) ? duration : OTHER_NUMBER,
    otherDuration: duration,
    reason: appointment.reason ?? '',
    prepNotes: appointment.prepNotes ?? '',
    repeat: 'none',
    weekInterval: '1',
    visitCount: '4',
    otherVisitCount: '',
    adjustedStarts: [],
  };
}

/** Returns the number of a selected chip, or `otherValue` when that chip is Other. */
export function getChosenNumber(chipValue: string, otherValue: string): number {
  return Number(chipValue === OTHER_NUMBER ? otherValue : chipValue);
}

export function isWithinLimits(
  value: number,
  { minimum, maximum }: { minimum: number; maximum: number },
): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

export function getFormSlot(values: AppointmentFormValues, timeZone: string) {
  return {
    dentistUserId: values.dentistUserId,
    start: getInstant(values.date, values.time, timeZone),
    durationMin: getChosenNumber(values.duration, values.otherDuration),
  };
}

export function getAppointmentBody(
  values: AppointmentFormValues,
  timeZone: string,
) {
  return {
    ...getFormSlot(values, timeZone),
    reason: values.reason,
    prepNotes: values.prepNotes,
  };
}

/** The same patient, dentist, reason, duration and time of day, a week after the visit or, once that has passed, after today. */
export function proposeNextVisit(
  {
    patientId,
    patientName,
    dentistUserId,
    reason,
    durationMin,
    start,
  }: AppointmentDetail,
  timeZone: string,
): Partial<AppointmentDetail> {
  // A walk-in can start at any minute.
  const roundedStart =
    Math.floor(Date.parse(start) / FIVE_MINUTES_MS) * FIVE_MINUTES_MS;
  const baseDate = getLocalDate(
    Math.max(Date.parse(start), Date.now()),
    timeZone,
  );
  return {
    patientId,
    patientName,
    dentistUserId,
    reason,
    durationMin,
    start: getInstant(
      addToDate(baseDate, 7, 'days'),
      getLocalTime(roundedStart, timeZone),
      timeZone,
    ),
  };
}

/** A new booking of a missed or cancelled visit, which stays in the patient's history. */
export function proposeRebooking(
  appointment: AppointmentDetail,
  timeZone: string,
): Partial<AppointmentDetail> {
  return {
    ...proposeNextVisit(appointment, timeZone),
    prepNotes: appointment.prepNotes,
  };
}
