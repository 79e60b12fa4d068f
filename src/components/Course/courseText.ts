import Big from 'big.js';
import type { Course, Enrolment } from '../../services/api/generated';
import {
  formatDate,
  formatInstantDate,
  formatInstantTime,
  getLocalDate,
} from '../../utils/dates';
import { i18n } from '../../utils/language/i18n';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';

export function isFreeCourse({ fee }: Pick<Course, 'fee'>): boolean {
  return new Big(fee).eq(0);
}

/** With `enrolment`, formats the fee that was agreed for it. */
export function formatCourseFee(
  course: Course,
  enrolment?: Pick<Enrolment, 'fee'> | null,
): string {
  const terms = enrolment ?? course;
  return isFreeCourse(terms)
    ? i18n.t('academy.free')
    : formatMoney(terms.fee, course);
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
