import { createSecretKey } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTokenReader, signToken } from '../../src/http/tokens.js';

const NOW = new Date('2027-02-01T07:00:00Z');
const EXPIRY = new Date('2027-02-02T07:00:00Z');

const secretKey = createSecretKey('first secret', 'utf8');
const token = signToken(
  { dependencies: { secretKey }, now: NOW },
  'session-1',
  EXPIRY,
);

it("returns the id of a token's session", () => {
  expect(createTokenReader(secretKey)(token, NOW)).toBe('session-1');
});

it('refuses an expired token that it accepted earlier', () => {
  const readToken = createTokenReader(secretKey);
  readToken(token, NOW);

  expect(readToken(token, EXPIRY)).toBeUndefined();
});

it('refuses a token that a reader with another secret accepted', () => {
  createTokenReader(secretKey)(token, NOW);

  const readToken = createTokenReader(createSecretKey('other secret', 'utf8'));

  expect(readToken(token, NOW)).toBeUndefined();
});
