import type { MyBookingRequest } from '../../services/api/generated';
import { formatDate, formatInstantDateTime } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';

type PreferredTime = Pick<MyBookingRequest, 'preferredDate' | 'preferredStart'>;
type Preference = PreferredTime &
  Pick<MyBookingRequest, 'reason' | 'dentistUserId'>;

export type PreferredTimeValues = Record<keyof PreferredTime, string>;
export type PreferenceValues = Record<keyof Preference, string>;

export function getPreferredTimeBody({
  preferredDate,
  preferredStart,
}: PreferredTimeValues): PreferredTime {
  return { preferredDate, preferredStart: preferredStart || null };
}

export function getPreferenceBody(values: PreferenceValues): Preference {
  return {
    ...getPreferredTimeBody(values),
    reason: values.reason,
    dentistUserId: values.dentistUserId || null,
  };
}

export function formatPreferredTime(
  { preferredDate, preferredStart }: PreferredTime,
  timeZone: string,
): string {
  return preferredStart === null
    ? formatDate(preferredDate, 'day')
    : formatInstantDateTime(preferredStart, timeZone);
}

/** Returns the booked time of an accepted request, and the preferred time of any other. */
export function formatRequestTime(
  request: PreferredTime & Pick<MyBookingRequest, 'status' | 'bookedStart'>,
  timeZone: string,
): string {
  return request.status === 'confirmed' && request.bookedStart !== null
    ? formatInstantDateTime(request.bookedStart, timeZone)
    : formatPreferredTime(request, timeZone);
}

/** The dentist of a request to move a visit is that of the visit, whom the requester did not choose. */
export function getDentistLabel({
  movedAppointmentId,
}: Pick<MyBookingRequest, 'movedAppointmentId'>): string {
  return movedAppointmentId === null
    ? i18n.t('requests.namedDentist')
    : i18n.t('schedule.dentist');
}
