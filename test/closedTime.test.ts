import {
  getGridDay,
  listClosedRanges,
} from '../src/screens/Schedule/components/gridLayout';

function listClosedHours(date, workingPeriods) {
  const timeZone = 'Africa/Cairo';
  return listClosedRanges(
    getGridDay(date, timeZone),
    workingPeriods,
    timeZone,
  ).map(({ startMinute, endMinute }) => [startMinute / 60, endMinute / 60]);
}

it('shades the time between shifts that cross midnight', () => {
  const closedHours = listClosedHours('2027-02-01', [
    { start: '2027-01-31T20:00', end: '2027-02-01T02:00' },
    { start: '2027-02-01T09:00', end: '2027-02-01T13:00' },
    { start: '2027-02-01T20:00', end: '2027-02-02T02:00' },
  ]);

  expect(closedHours).toEqual([
    [2, 9],
    [13, 20],
  ]);
});

it('shades the whole of a day off', () => {
  expect(listClosedHours('2027-02-01', [])).toEqual([[0, 24]]);
});

it('opens at 09:00 after eight hours of a day that starts at 01:00', () => {
  const closedHours = listClosedHours('2026-04-24', [
    { start: '2026-04-24T09:00', end: '2026-04-24T17:00' },
  ]);

  expect(closedHours).toEqual([
    [0, 8],
    [16, 23],
  ]);
});
