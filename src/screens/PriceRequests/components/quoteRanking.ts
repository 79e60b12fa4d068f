import Big from 'big.js';
import type { PriceRequest } from '../../../services/api/generated';

type Figure = Big.BigSource | null;

/** Returns whether no figure is below `figure`, and at least one is above it. */
function isLowest(figure: Figure, figures: Figure[]): boolean {
  if (figure === null) {
    return false;
  }
  const values = figures
    .filter(other => other !== null)
    .map(other => new Big(other));
  return (
    values.every(value => value.gte(figure)) &&
    values.some(value => value.gt(figure))
  );
}

/** Prices in different currencies are not ranked. */
export function hasLowestPrice(
  request: PriceRequest,
  requests: PriceRequest[],
): boolean {
  return (
    requests.every(other => other.currency === request.currency) &&
    isLowest(
      request.quotePrice,
      requests.map(other => other.quotePrice),
    )
  );
}

export function hasShortestLeadTime(
  request: PriceRequest,
  requests: PriceRequest[],
): boolean {
  return isLowest(
    request.leadDays,
    requests.map(other => other.leadDays),
  );
}
