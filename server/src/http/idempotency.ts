import type { Request } from 'express';
import { z } from 'zod';
import type { Context, UserContext } from '../context.js';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable.js';
import { executeStatement, queryOptionalRow, sql } from '../db/query.js';
import { runInTransaction } from '../db/runInTransaction.js';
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

function createKeyReusedError(): HttpError {
  return new HttpError(
    422,
    'idempotency_key_reused',
    'Idempotency-Key was already used for a different request',
    { errors: [{ field: 'Idempotency-Key', code: 'idempotency_key_reused' }] },
  );
}

/**
 * Throws when `key` is in use, after waiting for a concurrent request that has stored it.
 * A response can hold a link code or health data, so it is stored encrypted.
 */
async function storeResponse(
  context: UserContext,
  key: string,
  request: Request,
  responseBody: unknown,
): Promise<void> {
  const { db, userId, now } = context;
  const json = JSON.stringify(responseBody ?? null);
  // The URL counts too, because a response such as a visit note holds no id.
  const recordIds = `${request.originalUrl} ${json}`.match(RECORD_ID);
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO idempotency_keys (user_id, key, request_hash, response_body, response_ids, expires_at)
      VALUES (
        ${userId}, ${key}, ${hashRequest(context, key, request)},
        ${encryptText(context, json)}, ${recordIds}, ${addTime(now, { hours: 24 })}
      )
      ON CONFLICT (user_id, key) DO UPDATE SET
        request_hash = excluded.request_hash, response_body = excluded.response_body,
        response_ids = excluded.response_ids, expires_at = excluded.expires_at
      WHERE idempotency_keys.expires_at <= ${now}`,
  );
  if (rowCount === 0) {
    throw createKeyReusedError();
  }
}

function findStoredResponse(
  { db, userId, now }: UserContext,
  key: string,
): Promise<{ requestHash: string; responseBody: EncryptedText } | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT request_hash, response_body FROM idempotency_keys
      WHERE user_id = ${userId} AND key = ${key} AND expires_at > ${now}`,
  );
}

/**
 * Runs `write` in a transaction that commits at most once per Idempotency-Key. A repeated request fails,
 * in `write` or on its key, and so rolls back. It then gets the response of the first request.
 */
export async function runIdempotently<WriteContext extends UserContext, Result>(
  context: WriteContext,
  request: Request,
  write: (transaction: WriteContext) => Promise<Result>,
): Promise<Result> {
  const { 'Idempotency-Key': key } = parseInput(idempotencyHeaderSchema, {
    'Idempotency-Key': request.get('Idempotency-Key'),
  });
  if (key === undefined || request.method === 'DELETE') {
    return runInTransaction(context, write);
  }
  try {
    return await runInTransaction(context, async transaction => {
      const responseBody = await write(transaction);
      await storeResponse(transaction, key, request, responseBody);
      return responseBody;
    });
  } catch (error) {
    const stored =
      !isDatabaseUnavailable(error) && (await findStoredResponse(context, key));
    if (!stored) {
      throw error;
    }
    if (stored.requestHash !== hashRequest(context, key, request)) {
      throw createKeyReusedError();
    }
    // An equal request hash means that the same `write` produced the stored response.
    return JSON.parse(decryptText(context, stored.responseBody)) as Result;
  }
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
