import type { Shift } from '../../services/api/generated';
import { addToDate, formatDate, formatTime } from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';

const REFERENCE_MONDAY = '2001-01-01';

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
