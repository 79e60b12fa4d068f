import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  findAvailableSlots,
  subtractIntervals,
} from '../../../src/scheduling/availability/findAvailableSlots.js';

const MINUTE_MS = 60_000;
const RANGE_END_MINUTE = 600;
const RUN_OPTIONS = { seed: 20270201, numRuns: 500 };

// Multiples of five minutes make adjacent and equal boundaries likely.
function generateMinutes(min, max) {
  return fc.integer({ min: min / 5, max: max / 5 }).map(value => value * 5);
}

function generateIntervals(maxDurationMin) {
  return fc
    .array(
      fc.tuple(generateMinutes(0, 700), generateMinutes(5, maxDurationMin)),
      { maxLength: 6 },
    )
    .map(pairs =>
      pairs
        .map(([start, duration]) => ({
          startMs: start * MINUTE_MS,
          endMs: (start + duration) * MINUTE_MS,
        }))
        .sort((first, second) => first.startMs - second.startMs),
    );
}

const calendars = fc.record({
  working: generateIntervals(300),
  busy: generateIntervals(90),
  fromMinute: fc.integer({ min: 0, max: 200 }),
  durationMin: generateMinutes(5, 120),
});

function listMinutes(start, count) {
  return Array.from({ length: count }, (_, index) => start + index);
}

function containsMinute(intervals, minute) {
  return intervals.some(
    ({ startMs, endMs }) =>
      startMs <= minute * MINUTE_MS && minute * MINUTE_MS < endMs,
  );
}

/** The reference implementation, which checks every minute of every possible slot. */
function listFreeStartMinutes({ working, busy, fromMinute, durationMin }) {
  return listMinutes(fromMinute, RANGE_END_MINUTE - fromMinute).filter(start =>
    listMinutes(start, durationMin).every(
      minute =>
        containsMinute(working, minute) && !containsMinute(busy, minute),
    ),
  );
}

function findStartMinutes(
  { working, busy, fromMinute, durationMin },
  limit = undefined,
) {
  const availability = {
    range: { start: new Date(0), end: new Date(RANGE_END_MINUTE * MINUTE_MS) },
    dentists: [{ freeIntervals: subtractIntervals(working, busy) }],
  };
  const from = new Date(fromMinute * MINUTE_MS);
  return findAvailableSlots(availability, { durationMin, from, limit }).map(
    slot => Date.parse(slot.start) / MINUTE_MS,
  );
}

function checkProperty(assertion) {
  fc.assert(fc.property(calendars, assertion), RUN_OPTIONS);
}

it('offers only slots whose every minute is free working time', () => {
  checkProperty(calendar => {
    expect(listFreeStartMinutes(calendar)).toEqual(
      expect.arrayContaining(findStartMinutes(calendar)),
    );
  });
});

it('offers every free quarter hour once, in order', () => {
  const isQuarterHour = minute => minute % 15 === 0;

  checkProperty(calendar => {
    expect(findStartMinutes(calendar).filter(isQuarterHour)).toEqual(
      listFreeStartMinutes(calendar).filter(isQuarterHour),
    );
  });
});

it('offers the earliest free minute first', () => {
  checkProperty(calendar => {
    const wholeRange = { ...calendar, fromMinute: 0 };

    expect(findStartMinutes(wholeRange, 1)).toEqual(
      listFreeStartMinutes(wholeRange).slice(0, 1),
    );
  });
});
