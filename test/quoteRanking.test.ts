import {
  hasLowestPrice,
  hasShortestLeadTime,
} from '../src/screens/PriceRequests/components/quoteRanking';
import { priceRequest } from './support/fixtures/cases';

function rankRequests(isBest, ...fieldSets) {
  const requests = fieldSets.map(fields => ({ ...priceRequest, ...fields }));
  return requests.map(request => isBest(request, requests));
}

it('compares prices as numbers', () => {
  expect(
    rankRequests(
      hasLowestPrice,
      { quotePrice: '1000.00' },
      { quotePrice: '900.00' },
    ),
  ).toEqual([false, true]);
});

it('marks no price when only one partner has quoted', () => {
  expect(
    rankRequests(
      hasLowestPrice,
      { quotePrice: '900.00' },
      { quotePrice: null },
    ),
  ).toEqual([false, false]);
});

it('marks no price when the currencies differ', () => {
  expect(
    rankRequests(
      hasLowestPrice,
      { quotePrice: '900.00' },
      { quotePrice: '50.00', currency: 'USD' },
    ),
  ).toEqual([false, false]);
});

it('marks a lead time of zero days as the shortest', () => {
  expect(
    rankRequests(hasShortestLeadTime, { leadDays: 0 }, { leadDays: 2 }),
  ).toEqual([true, false]);
});
