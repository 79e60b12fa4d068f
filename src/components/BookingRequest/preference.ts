import type { MyBookingRequest } from '../../services/api/generated';
import { formatDate, formatInstantDateTime } from '../../utils/dates';

type Preference = Pick<
  MyBookingRequest,
  'reason' | 'preferredDate' | 'preferredStart'
>;

export type PreferenceValues = Record<keyof Preference, string>;

export function getPreferenceBody({
  reason,
  preferredDate,
  preferredStart,
}: PreferenceValues): Preference {
  return { reason, preferredDate, preferredStart: preferredStart || null };
}

export function formatPreferredTime(
  { preferredDate, preferredStart }: Preference,
  timeZone: string,
): string {
  return preferredStart === null
    ? formatDate(preferredDate, 'day')
    : formatInstantDateTime(preferredStart, timeZone);
}
