import type { DaysOff } from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';

export function formatDays({ startDate, endDate }: DaysOff): string {
  return [...new Set([startDate, endDate])]
    .map(date => formatDate(date, 'day'))
    .join(' – ');
}
