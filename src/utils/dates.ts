import moment, { type Moment } from 'moment-timezone';
import { i18n } from './language/i18n';

// A date is `YYYY-MM-DD`, a time is `HH:mm`, and an instant is an ISO 8601 string or
// epoch milliseconds. Instants are always shown in an organisation's time zone.
import 'moment/locale/ar';

// Arabic text shows the digits 0-9.
moment.updateLocale('ar', {
  postformat: (text: string) => text.replace(/,/g, '،'),
});
// Loading a locale also selects it. The global locale stays English, so that request values never change.
moment.locale('en');

const DATE_FORMAT = 'YYYY-MM-DD';

type Instant = string | number;

function formatLocalized(value: Moment, pattern: string): string {
  return value.locale(i18n.language).format(pattern);
}

// Date parses an ISO 8601 string faster than moment does.
function convertToZone(instant: Instant, timeZone: string): Moment {
  return moment(new Date(instant)).tz(timeZone);
}

export function getLocalDate(instant: Instant, timeZone: string): string {
  return convertToZone(instant, timeZone).format(DATE_FORMAT);
}

export function getLocalTime(instant: Instant, timeZone: string): string {
  return convertToZone(instant, timeZone).format('HH:mm');
}

export function getToday(timeZone: string): string {
  return getLocalDate(Date.now(), timeZone);
}

/** Converts `YYYY-MM-DD` to `YYYY-MM`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getInstant(
  date: string,
  time: string,
  timeZone: string,
): string {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

export function addToDate(
  date: string,
  count: number,
  unit: 'days' | 'months',
): string {
  return moment.utc(date).add(count, unit).format(DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

export function getAge(birthDate: string): number {
  return moment().diff(birthDate, 'years');
}

const DATE_PATTERNS = {
  /** 10 Jan 2027 */
  date: 'D MMM YYYY',
  /** Sun 10 Jan */
  day: 'ddd D MMM',
  /** Sunday 10 January */
  longDay: 'dddd D MMMM',
  /** 10 Jan */
  dayAndMonth: 'D MMM',
  /** January 2027 */
  month: 'MMMM YYYY',
  shortMonth: 'MMM',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  dayOfMonth: 'D',
};

type DateStyle = keyof typeof DATE_PATTERNS;

function getDatePattern(value: Moment, style: DateStyle): string {
  if (style !== 'day' && style !== 'longDay') {
    return DATE_PATTERNS[style];
  }
  // Arabic does not abbreviate a weekday in a date.
  const pattern = DATE_PATTERNS[i18n.language === 'ar' ? 'longDay' : style];
  const now = moment();
  const isYearNeeded =
    value.year() < now.year() || value.diff(now, 'months') >= 11;
  return isYearNeeded ? `${pattern} YYYY` : pattern;
}

/** The styles `day` and `longDay` add the year when it is a past one, or the date is 11 months or more away. */
export function formatDate(date: string, style: DateStyle = 'date'): string {
  const value = moment.utc(date);
  return formatLocalized(value, getDatePattern(value, style));
}

/** Example: `10 Jan`, or `10 Jan 2026` when that is not the current year in `timeZone`. */
export function formatShortDate(date: string, timeZone: string): string {
  return formatDate(
    date,
    isInCurrentYear(date, timeZone) ? 'dayAndMonth' : 'date',
  );
}

function isInCurrentYear(date: string, timeZone: string): boolean {
  return date.slice(0, 4) === getToday(timeZone).slice(0, 4);
}

export function formatInstantDate(
  instant: Instant,
  timeZone: string,
  style: DateStyle = 'date',
): string {
  return formatDate(getLocalDate(instant, timeZone), style);
}

export function formatTime(time: string): string {
  return formatLocalized(
    moment.utc(time, 'HH:mm'),
    i18n.t('common.timePattern'),
  );
}

export function formatInstantTime(instant: Instant, timeZone: string): string {
  return formatLocalized(
    convertToZone(instant, timeZone),
    i18n.t('common.timePattern'),
  );
}

/** Example: `Sun 10 Jan, 10:00`. */
export function formatInstantDateTime(
  instant: Instant,
  timeZone: string,
): string {
  const value = convertToZone(instant, timeZone);
  const pattern = `${getDatePattern(value, 'day')}, ${i18n.t('common.timePattern')}`;
  return formatLocalized(value, pattern);
}

export function formatTimeRange(
  { start, durationMin }: { start: string; durationMin: number },
  timeZone: string,
): string {
  const end = Date.parse(start) + durationMin * 60_000;
  return `${formatInstantTime(start, timeZone)} – ${formatInstantTime(end, timeZone)}`;
}

/** Example: `in 12 minutes`. */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  return moment(instant).locale(i18n.language).from(now);
}
