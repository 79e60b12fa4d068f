import type { Appointment } from '../../services/api/generated';
import { tones } from '../../styles/colors';
import { formatInstantTime, formatTimeRange } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import { formatUserName } from '../../utils/userNames';
import { APPOINTMENT_TONES, getAppointmentState } from './appointmentState';

export function formatVisitDentist({
  dentistName,
  isWalkIn,
  status,
}: Appointment): string {
  if (dentistName !== null) {
    return formatUserName(dentistName);
  }
  return isWalkIn && status === 'confirmed'
    ? i18n.t('schedule.anyDentist')
    : i18n.t('schedule.noDentist');
}

/** Example: `34 min`, or `1 h 5 min`. */
export function formatWaitingTime(arrivedAt: string, now: number): string {
  const minuteCount = Math.max(
    0,
    Math.floor((now - Date.parse(arrivedAt)) / 60_000),
  );
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  return hours === 0
    ? i18n.t('schedule.waitMinutes', { minutes })
    : i18n.t('schedule.waitHours', { hours, minutes });
}

/** A walk-in has no planned end. */
export function formatVisitTime(visit: Appointment, timeZone: string): string {
  return visit.isWalkIn
    ? formatInstantTime(visit.start, timeZone)
    : formatTimeRange(visit, timeZone);
}

/** Returns the state in its colour, or undefined for a visit that is only booked. */
export function getStateHighlight(visit: Appointment) {
  const state = getAppointmentState(visit);
  return state === 'confirmed'
    ? undefined
    : {
        text: i18n.t(`schedule.states.${state}`),
        color: tones[APPOINTMENT_TONES[state]].text,
      };
}
