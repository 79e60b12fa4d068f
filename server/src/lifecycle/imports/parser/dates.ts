import type { DateOrder, Layout } from '../imports.schemas.js';
import { getNumericText, InvalidValue } from './cells.js';
import { foldText } from '../../../shared/foldText.js';
import type { Cell, ValueFormat } from './types.js';

const TIME_SUFFIX = /(?:t|,? )\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4}) ?[-/. ] ?(\d{1,2}) ?[-/. ] ?(\d{1,2})$/;
const COMPACT = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2}) ?[-/.\\ ] ?(\d{1,2}) ?[-/.\\ ] ?(\d{4}|\d{2})$/;
const DAY_THEN_NAME =
  /^(?<day>\d{1,2})(?:st|nd|rd|th|er)?[-/. ]*(?<name>\p{L}+(?: \p{L}+)?)[-/.,، ]*(?<year>\d{4}|\d{2})$/u;
const NAME_THEN_DAY =
  /^(?<name>\p{L}+(?: \p{L}+)?)[-/. ]*(?<day>\d{1,2})(?:st|nd|rd|th)?[-/,، ]+(?<year>\d{4}|\d{2})$/u;
// A four-digit number is parsed as a year, so date serial numbers start at 10000, which is in May 1927.
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;
const INCOMPLETE =
  /^(?:\d{4}|--\d{2}-?\d{2}|(?:\d{1,4}|\p{L}+)[-/. ]\d{1,4}|\d{1,2}[- ]\p{L}+)$/u;

const SERIAL_NUMBER_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const MIN_DATE = '1900-01-01';
// Arabic has one set of month names in Egypt, one in the Levant and two in the Maghreb.
const MONTH_LOCALES = ['en', 'en-GB', 'fr', 'ar-EG', 'ar-SY', 'ar-MA', 'ar-TN'];

type DateFormat = Pick<ValueFormat, 'dateOrder' | 'today'>;
type DateParts = Partial<Record<'year' | 'month' | 'day', string>>;

function listMonthNames(locale: string): [string, string][] {
  return (['long', 'short'] as const).flatMap(month => {
    const format = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, index): [string, string] => [
      foldText(format.format(Date.UTC(2000, index))).replace('.', ''),
      String(index + 1),
    ]);
  });
}

const MONTHS_BY_NAME = new Map(MONTH_LOCALES.flatMap(listMonthNames));

function getDateText(cell: Cell): string {
  return foldText(getNumericText(cell)).replace(TIME_SUFFIX, '');
}

function splitDate(text: string, dateOrder?: DateOrder): DateParts {
  if (SERIAL_NUMBER.test(text)) {
    const date = new Date(SERIAL_NUMBER_EPOCH + parseInt(text, 10) * DAY_MS);
    return splitDate(date.toISOString().slice(0, 10));
  }
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return { year, month, day };
  }
  const named = (DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text))?.groups;
  if (named) {
    return { ...named, month: MONTHS_BY_NAME.get(named.name ?? '') };
  }
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  return dateOrder === 'month_first'
    ? { year, month: first, day: second }
    : { year, month: second, day: first };
}

/** A two-digit year is expanded to the latest century in which the birth date is not in the future. */
function joinDate(
  { year, month, day }: DateParts,
  today: string,
): string | undefined {
  if (!year || !month || !day) {
    return undefined;
  }
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (year.length === 4) {
    return date;
  }
  return `20${date}` <= today ? `20${date}` : `19${date}`;
}

function isCalendarDate(date: string): boolean {
  return new Date(date).getUTCDate() === Number(date.slice(-2));
}

function parseDateText(
  text: string,
  { dateOrder, today }: DateFormat,
): string | InvalidValue {
  const date = joinDate(splitDate(text, dateOrder), today);
  if (!date || date < MIN_DATE || !isCalendarDate(date)) {
    return new InvalidValue(
      INCOMPLETE.test(text) ? 'incomplete_date' : 'invalid_date',
    );
  }
  return date > today ? new InvalidValue('date_in_future') : date;
}

export function parseBirthDate(
  cell: Cell,
  format: DateFormat,
): string | InvalidValue {
  return parseDateText(getDateText(cell), format);
}

/**
 * Returns the date order when `cells` determine exactly one, and an example of an ambiguous date.
 * `isRequired` is false when no value depends on the order.
 */
export function inferDateOrder(
  cells: Cell[],
  today: string,
): Pick<Layout, 'dateOrder' | 'ambiguousDate'> & { isRequired: boolean } {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: Layout['ambiguousDate'];
  const texts = [...new Set(cells)].map(getDateText);
  for (const text of texts.filter(candidate => YEAR_LAST.test(candidate))) {
    const dayFirst = parseDateText(text, { dateOrder: 'day_first', today });
    const monthFirst = parseDateText(text, {
      dateOrder: 'month_first',
      today,
    });
    if (typeof dayFirst === 'string' && typeof monthFirst === 'string') {
      if (dayFirst !== monthFirst) {
        ambiguousDate ??= { text, dayFirst, monthFirst };
      }
    } else if (typeof dayFirst === 'string') {
      provenOrders.add('day_first');
    } else if (typeof monthFirst === 'string') {
      provenOrders.add('month_first');
    }
  }
  return {
    dateOrder: provenOrders.size === 1 ? [...provenOrders][0] : undefined,
    ambiguousDate,
    isRequired: ambiguousDate !== undefined || provenOrders.size > 0,
  };
}
