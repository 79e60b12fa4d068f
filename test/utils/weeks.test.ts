import { listWeekDates, listWeekdays } from '../../src/utils/weeks';

it.each([
  ['EG', 6],
  ['SA', 7],
  ['FR', 1],
])('starts the week of %s on ISO weekday %i', (country, expectedWeekday) => {
  expect(listWeekdays(country)[0]).toBe(expectedWeekday);
});

it.each(['2027-01-30', '2027-01-31', '2027-02-05'])(
  'puts %s in the Egyptian week that starts on Saturday 30 January',
  date => {
    expect(listWeekDates(date, 'EG')[0]).toBe('2027-01-30');
  },
);
