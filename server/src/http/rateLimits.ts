import type { DurationLike } from 'luxon';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context.js';
import { executeStatement, queryRow, sql } from '../db/query.js';
import { computeKeyedHash } from '../shared/keyedHash.js';
import { addTime } from '../shared/time.js';
import { TooManyRequestsError } from './errors.js';

// One screen can request hundreds of thumbnails.
const FILE_LIMIT_FACTOR = 5;

export type UserRateLimiter = (
  userId: string,
  kind: 'file' | 'other',
) => Promise<void>;

/** Limits the requests of each user on this instance. Downloads of stored files have their own count. */
export function createUserRateLimiter(
  requestsPerMinute: number,
): UserRateLimiter {
  const limiters = {
    file: new RateLimiterMemory({
      points: requestsPerMinute * FILE_LIMIT_FACTOR,
      duration: 60,
    }),
    other: new RateLimiterMemory({ points: requestsPerMinute, duration: 60 }),
  };
  return async (userId, kind) => {
    try {
      await limiters[kind].consume(userId);
    } catch (rejection) {
      throw rejection instanceof RateLimiterRes
        ? new TooManyRequestsError('rate_limited', rejection.msBeforeNext)
        : rejection;
    }
  };
}

interface RateLimit {
  key: string;
  limit: number;
  window: DurationLike;
}

/**
 * Counts one request against a limit that all instances share, and throws a 429 when it is exceeded.
 * Call it outside a transaction, because a rollback undoes the count.
 */
export async function consumeSharedRateLimit(
  context: Context,
  { key, limit, window }: RateLimit,
): Promise<void> {
  const { db, now } = context;
  // Keys hold phone numbers and IP addresses, so only their hash is stored.
  const keyHash = computeKeyedHash(context, key);
  const counter = await queryRow<{ requestCount: number; expiresAt: string }>(
    db,
    sql`
      INSERT INTO rate_limit_counters AS counter (key, request_count, expires_at)
      VALUES (${keyHash}, 1, ${addTime(now, window)})
      ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at > ${now} THEN counter.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > ${now} THEN counter.expires_at ELSE excluded.expires_at END
      RETURNING request_count, expires_at`,
  );
  if (counter.requestCount > limit) {
    throw new TooManyRequestsError(
      'rate_limited',
      Date.parse(counter.expiresAt) - now.getTime(),
    );
  }
}

/** Subtracts one request that `consumeSharedRateLimit` accepted from the count. */
export async function refundSharedRateLimit(
  context: Context,
  { key, limit }: RateLimit,
): Promise<void> {
  // The count above the limit is that of rejected requests.
  await executeStatement(
    context.db,
    sql`
      UPDATE rate_limit_counters SET request_count = least(request_count, ${limit}) - 1
      WHERE key = ${computeKeyedHash(context, key)} AND request_count > 0`,
  );
}

export async function deleteExpiredRateLimitCounters({
  db,
  now,
}: Context): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM rate_limit_counters WHERE expires_at <= ${now}`,
  );
}
