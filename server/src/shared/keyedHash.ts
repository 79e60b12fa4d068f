import { createHmac } from 'node:crypto';
import type { Context } from '../context.js';

/** Keyed with TOKEN_SECRET, so that a short `text` cannot be brute-forced from a copy of the database. */
export function computeKeyedHash(
  { dependencies }: Context,
  text: string,
): string {
  return createHmac('sha256', dependencies.secretKey)
    .update(text)
    .digest('base64');
}
