import Big from 'big.js';
import { ConflictError } from '../../http/errors.js';

/** Throws a 409 when the price that the clinic expects differs from the current price. */
export function assertExpectedPrice(
  name: string,
  unitPrice: string,
  expectedUnitPrice: string | undefined,
): void {
  if (expectedUnitPrice && !new Big(unitPrice).eq(expectedUnitPrice)) {
    throw new ConflictError(
      'price_changed',
      `expectedUnitPrice of product "${name}" is ${expectedUnitPrice}, but its price is ${unitPrice}`,
      { name },
    );
  }
}
