import { v4 as generateUuid } from 'uuid';

/** Spread it into the arguments of a POST mutation. */
export interface IdempotencyHeader {
  'Idempotency-Key': string;
}

export function createIdempotencyHeader(): IdempotencyHeader {
  return { 'Idempotency-Key': generateUuid() };
}
