import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { getEpochMs } from '../../src/shared/time.js';

it.each([
  ['that starts at 01:00', '2026-04-24T10:00', '2026-04-24T07:00:00Z'],
  ['of 25 hours', '2026-10-29T10:00', '2026-10-29T07:00:00Z'],
  ['after one of 25 hours', '2026-10-30T10:00', '2026-10-30T08:00:00Z'],
])(
  'converts a time in Cairo on a day %s',
  (_description, dateTime, expected) => {
    expect(getEpochMs(dateTime, 'Africa/Cairo')).toBe(Date.parse(expected));
  },
);

it('converts a wall-clock time as Luxon does', () => {
  const dateTimes = fc
    .date({
      min: new Date('2026-01-01'),
      max: new Date('2026-12-31'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString().slice(0, 16));
  const zones = fc.constantFrom(
    'Africa/Cairo',
    'Europe/London',
    'America/Havana',
    'Australia/Lord_Howe',
  );

  fc.assert(
    fc.property(dateTimes, zones, (dateTime, zone) => {
      expect(getEpochMs(dateTime, zone)).toBe(
        DateTime.fromISO(dateTime, { zone }).toMillis(),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
