import Big from 'big.js';
import type { Course } from '../../services/api/generated';
import {
  formatDate,
  formatInstantDate,
  formatInstantTime,
  getLocalDate,
} from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';

export function isFreeCourse({ fee }: Course): boolean {
  return new Big(fee).eq(0);
}

export function formatCourseFee(course: Course): string {
  return isFreeCourse(course)
    ? i18n.t('academy.free')
    : formatMoney(course.fee, course);
}

/** Example: `10 Jan 2027 · 09:00`. */
export function formatCourseInstant(instant: string, timeZone: string): string {
  return joinDetails(
    formatInstantDate(instant, timeZone),
    formatInstantTime(instant, timeZone),
  );
}

/** The start of a one-day course, or a range such as `10 Jan – 12 Jan 2027`. */
export function formatCourseDates({ start, end, timeZone }: Course): string {
  const startDate = getLocalDate(start, timeZone);
  const endDate = getLocalDate(end, timeZone);
  if (startDate === endDate) {
    return formatCourseInstant(start, timeZone);
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'dayAndMonth' : 'date')} – ${formatDate(endDate)}`;
}
