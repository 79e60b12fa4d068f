import { createChartScale } from '../../src/screens/Money/components/chartScale';

it.each([
  [
    [212_300, 94_150],
    [300_000, 200_000, 100_000, 0],
  ],
  [
    [300, -100],
    [400, 200, 0, -200],
  ],
  [
    [0, 0],
    [1, 0],
  ],
])('encloses %j in the ticks %j', (values, expectedTicks) => {
  expect(createChartScale(values, 100).ticks).toEqual(expectedTicks);
});

it('raises the zero line to leave room for a negative value', () => {
  expect(createChartScale([300, -100], 120).getOffset(0)).toBe(80);
});
