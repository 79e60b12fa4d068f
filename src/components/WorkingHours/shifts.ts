import type { Shift } from '../../services/api/generated';
import { addToDate, formatDate, formatTime } from '../../utils/dates';
import { getLanguage, i18n } from '../../utils/language/i18n';

const REFERENCE_MONDAY = '2001-01-01';

/** Returns the ISO weekdays in the order of the language's week. */
export function listWeekdays(): number[] {
  return getLanguage() === 'ar' ? [6, 7, 1, 2, 3, 4, 5] : [1, 2, 3, 4, 5, 6, 7];
}

export function formatWeekday(weekday: number): string {
  return formatDate(
    addToDate(REFERENCE_MONDAY, weekday - 1, 'days'),
    'weekday',
  );
}

export function formatShift({ start, end }: Shift): string {
  return start === '00:00' && end === '00:00'
    ? i18n.t('workingHours.allDay')
    : `${formatTime(start)} – ${formatTime(end)}`;
}
