import { InvalidFieldError } from '../http/errors.js';
import { getLocalDate } from './time.js';

/** Throws a 422 for `field` when `date` is after the current date in `timeZone`. */
export function assertDateNotInFuture(
  field: string,
  date: string,
  now: Date,
  timeZone: string,
): void {
  const today = getLocalDate(now, timeZone);
  if (date > today) {
    throw new InvalidFieldError(
      field,
      'in_future',
      `${field} must not be after ${today}, received ${date}`,
    );
  }
}
