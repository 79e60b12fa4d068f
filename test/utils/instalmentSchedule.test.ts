import Big from 'big.js';
import fc from 'fast-check';
import {
  splitIntoInstalments,
  sumSchedule,
} from '../../src/screens/Money/components/instalmentSchedule';

const EGP = { currency: 'EGP', fractionDigits: 2 };
const KWD = { currency: 'KWD', fractionDigits: 3 };
const IQD = { currency: 'IQD', fractionDigits: 0 };

function splitTotal(total, partCount, currencyFormat = EGP) {
  return splitIntoInstalments(
    { total, partCount, firstDueDate: '2027-01-31' },
    currencyFormat,
  );
}

it.each([
  ['100.00', EGP, ['33.34', '33.33', '33.33']],
  ['10.000', KWD, ['3.334', '3.333', '3.333']],
  ['25001', IQD, ['8334', '8334', '8333']],
  ['0.02', EGP, ['0.01', '0.01']],
])('splits %s in three', (total, currencyFormat, expectedAmounts) => {
  expect(splitTotal(total, 3, currencyFormat).map(part => part.amount)).toEqual(
    expectedAmounts,
  );
});

it('returns to the 31st after a shorter month', () => {
  expect(splitTotal('300', 3).map(part => part.dueDate)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

it('gives parts that sum to any total', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10 ** 15 }),
      fc.integer({ min: 1, max: 48 }),
      (minorUnits, partCount) => {
        const total = new Big(minorUnits).div(1000).toFixed(3);

        expect(
          sumSchedule(splitTotal(total, partCount, KWD), KWD).toFixed(3),
        ).toBe(total);
      },
    ),
    { seed: 20270201 },
  );
});
