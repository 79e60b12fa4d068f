import { formatDate, formatInstantDateTime } from '../../src/utils/dates';
import { i18n } from '../../src/utils/language/i18n';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-01T07:00:00.000Z') });
});

afterEach(async () => {
  jest.useRealTimers();
  await i18n.changeLanguage('en');
});

it('omits the current year from a day', () => {
  expect(formatDate('2027-01-10', 'day')).toBe('Sun 10 Jan');
});

it('adds a past year to a date and time', () => {
  expect(
    formatInstantDateTime('2026-12-22T15:40:00.000Z', 'Africa/Cairo'),
  ).toBe('Tue 22 Dec 2026, 17:40');
});

it('adds the year to a day that is a year away', () => {
  expect(formatDate('2028-01-23', 'day')).toBe('Sun 23 Jan 2028');
});

it('writes the full weekday in Arabic', async () => {
  await i18n.changeLanguage('ar');

  expect(formatDate('2027-01-10', 'day')).toBe('الأحد 10 يناير');
});
