import { getWeekStartByRegion } from 'weekstart';
import { addToDate } from './dates';

/** Returns the ISO weekdays, starting with the first day of the week in `country`. */
export function listWeekdays(country: string): number[] {
  const firstDay = getWeekStartByRegion(country);
  return Array.from({ length: 7 }, (_, index) => (firstDay + index) % 7 || 7);
}

/** Returns the dates of the week that holds `date` in `country`. */
export function listWeekDates(date: string, country: string): string[] {
  const weekdays = listWeekdays(country);
  const dateIndex = weekdays.indexOf(new Date(date).getUTCDay() || 7);
  return weekdays.map((_, index) => addToDate(date, index - dateIndex, 'days'));
}
