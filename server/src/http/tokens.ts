import type { KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { Context } from '../context.js';
import { memoize } from '../shared/memoize.js';

const claimsSchema = z.object({ jti: z.string(), exp: z.number() });

function getEpochSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / 1000);
}

export function signToken(
  { dependencies, now }: Context,
  sessionId: string,
  expiresAt: Date,
): string {
  const claims = {
    jti: sessionId,
    iat: getEpochSeconds(now),
    exp: getEpochSeconds(expiresAt),
  };
  return jwt.sign(claims, dependencies.secretKey, { algorithm: 'HS256' });
}

/** Returns the id of the session of `token`, or undefined when `token` is malformed, forged or expired. */
export type TokenReader = (token: string, now: Date) => string | undefined;

export function createTokenReader(secretKey: KeyObject): TokenReader {
  const verifySignature = memoize((token: string) =>
    claimsSchema.parse(
      jwt.verify(token, secretKey, {
        algorithms: ['HS256'],
        ignoreExpiration: true,
      }),
    ),
  );
  return (token, now) => {
    try {
      const { jti, exp } = verifySignature(token);
      return getEpochSeconds(now) < exp ? jti : undefined;
    } catch {
      return undefined;
    }
  };
}
