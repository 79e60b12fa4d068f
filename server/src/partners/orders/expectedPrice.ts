import Big from 'big.js';
import { ConflictError } from '../../http/errors.js';

/** Throws a 409 when the clinic saw another price than the one it would be charged. */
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
