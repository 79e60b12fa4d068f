import { createHash } from 'node:crypto';

/** Returns 8 base64url characters that detect a change of `text`. They are too few to authenticate it. */
export function computeDigest(text: string): string {
  return createHash('sha256').update(text).digest('base64url').slice(0, 8);
}
