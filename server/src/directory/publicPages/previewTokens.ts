// A web view sends no Authorization header with a page's images, so the preview's URL contains its own token.
import jwt from 'jsonwebtoken';
import type { Context, UserContext } from '../../context.js';

const AUDIENCE = 'page-preview';
const LIFETIME_SECONDS = 30 * 60;

export function signPreviewToken({
  dependencies,
  now,
  userId,
}: UserContext): string {
  return jwt.sign(
    { iat: Math.floor(now.getTime() / 1000) },
    dependencies.secretKey,
    {
      algorithm: 'HS256',
      audience: AUDIENCE,
      subject: userId,
      expiresIn: LIFETIME_SECONDS,
    },
  );
}

/** Returns undefined when `token` is malformed, forged or expired. */
export function readPreviewUserId(
  { dependencies, now }: Context,
  token: string,
): string | undefined {
  try {
    const { sub } = jwt.verify(token, dependencies.secretKey, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
      clockTimestamp: now.getTime() / 1000,
    });
    return typeof sub === 'string' ? sub : undefined;
  } catch {
    return undefined;
  }
}
