import {
  buildGridColumns,
  getMinuteHeight,
} from '../src/screens/Schedule/components/gridColumns';
import {
  DEFAULT_MINUTE_HEIGHT,
  MIN_BLOCK_HEIGHT,
} from '../src/screens/Schedule/components/gridLayout';
import { appointment, daySchedule } from './support/fixtures/schedule';

function buildColumns(...visits) {
  const items = visits.map((fields, index) => ({
    ...appointment,
    id: `appointment-${index}`,
    ...fields,
  }));
  return buildGridColumns({ ...daySchedule, items });
}

it('puts two simultaneous visits without a dentist in columns of their own', () => {
  const unassigned = { dentistUserId: null, dentistName: null };

  const columns = buildColumns(unassigned, unassigned);

  expect(columns.map(column => column.blocks.length)).toEqual([0, 1, 1]);
});

it("queues walk-ins outside their dentist's column", () => {
  const [dentistColumn, { blocks }] = buildColumns(
    { isWalkIn: true },
    { isWalkIn: true },
  );

  expect(dentistColumn.blocks).toEqual([]);
  expect(blocks[1].startMs).toBe(blocks[0].endMs);
});

it('increases the scale until a 5-minute visit fits before the next', () => {
  const columns = buildColumns(
    { durationMin: 5 },
    { start: '2027-02-01T08:05:00.000Z' },
  );

  expect(5 * getMinuteHeight(columns)).toBe(MIN_BLOCK_HEIGHT);
});

it('keeps the scale for a short visit that nothing follows', () => {
  expect(getMinuteHeight(buildColumns({ durationMin: 5 }))).toBe(
    DEFAULT_MINUTE_HEIGHT,
  );
});
