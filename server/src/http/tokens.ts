import jwt from 'jsonwebtoken';
import type { Context } from '../context.js';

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

/** Returns undefined when `token` is malformed, forged or expired. */
export function readSessionId(
  { dependencies, now }: Context,
  token: string,
): string | undefined {
  try {
    const claims = jwt.verify(token, dependencies.secretKey, {
      algorithms: ['HS256'],
      clockTimestamp: getEpochSeconds(now),
    });
    return typeof claims === 'string' ? undefined : claims.jti;
  } catch {
    return undefined;
  }
}
