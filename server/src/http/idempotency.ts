import type { Request } from 'express';
import { z } from 'zod';
import type { Context, UserContext } from '../context.js';
import {
  executeStatement,
  queryOptionalRow,
  sql,
  type Sql,
} from '../db/query.js';
import {
  decryptText,
  encryptText,
  type EncryptedText,
} from '../shared/encryption.js';
import { computeKeyedHash } from '../shared/keyedHash.js';
import { addTime } from '../shared/time.js';
import { HttpError } from './errors.js';
import { getJsonBodyText } from './jsonBody.js';
import { parseInput } from './parseInput.js';

const RECORD_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export const idempotencyHeaderSchema = z.object({
  'Idempotency-Key': z.string().min(1).max(200).optional(),
});

/** Includes `key`, so that the stored hashes do not show which requests were equal. */
function hashRequest(context: Context, key: string, request: Request): string {
  return computeKeyedHash(
    context,
    `${key}\n${request.originalUrl}\n${getJsonBodyText(request)}`,
  );
}

export function readIdempotencyKey(request: Request): string | undefined {
  const { 'Idempotency-Key': key } = parseInput(idempotencyHeaderSchema, {
    'Idempotency-Key': request.get('Idempotency-Key'),
  });
  return request.method === 'DELETE' ? undefined : key;
}

/**
 * The statement fails when `key` is in use, after waiting for a concurrent request that has inserted it.
 * A response can hold a link code or health data, so it is stored encrypted.
 */
export function buildKeyInsert(
  context: UserContext,
  key: string,
  request: Request,
  responseBody: unknown,
): Sql {
  const json = JSON.stringify(responseBody ?? null);
  // The URL counts too, because a response such as a visit note holds no id.
  const recordIds = `${request.originalUrl} ${json}`.match(RECORD_ID);
  return sql`
    INSERT INTO idempotency_keys (user_id, key, request_hash, response_body, response_ids, expires_at)
    VALUES (
      ${context.userId}, ${key}, ${hashRequest(context, key, request)},
      ${encryptText(context, json)}, ${recordIds}, ${addTime(context.now, { hours: 24 })}
    )`;
}

/** Returns whether `key` had expired. */
export async function deleteKeyIfExpired(
  { db, userId, now }: UserContext,
  key: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`DELETE FROM idempotency_keys WHERE user_id = ${userId} AND key = ${key} AND expires_at <= ${now}`,
  );
  return rowCount === 1;
}

/** Throws a 422 when `key` was used for another request. */
export async function findStoredResponse(
  context: UserContext,
  key: string,
  request: Request,
): Promise<{ body: unknown } | undefined> {
  const { db, userId } = context;
  const stored = await queryOptionalRow<{
    requestHash: string;
    responseBody: EncryptedText;
  }>(
    db,
    sql`SELECT request_hash, response_body FROM idempotency_keys WHERE user_id = ${userId} AND key = ${key}`,
  );
  if (!stored) {
    return undefined;
  }
  if (stored.requestHash !== hashRequest(context, key, request)) {
    throw new HttpError(
      422,
      'idempotency_key_reused',
      'Idempotency-Key was already used for a different request',
      {
        errors: [{ field: 'Idempotency-Key', code: 'idempotency_key_reused' }],
      },
    );
  }
  const body: unknown = JSON.parse(decryptText(context, stored.responseBody));
  return { body };
}

/**
 * Erases the stored responses that contain any of `recordIds`. Their keys stay in use, so that a late
 * retry gets a 422 instead of creating the record again.
 */
export async function eraseStoredResponses(
  { db }: Context,
  recordIds: string[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE idempotency_keys SET response_body = NULL, response_ids = NULL, request_hash = ''
      WHERE response_ids && ${recordIds}`,
  );
}

export async function deleteExpiredIdempotencyKeys({
  db,
  now,
}: Context): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM idempotency_keys WHERE expires_at <= ${now}`,
  );
}
