import type { Request } from 'express';
import { z } from 'zod';
import type { Context, UserContext } from '../context.js';
import { executeStatement, queryRow, sql } from '../db/query.js';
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

/** Returns false when the key is in use. A concurrent request with the same key waits here for the first one. */
async function insertKey(
  { db, userId, now }: UserContext,
  key: string,
  requestHash: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      INSERT INTO idempotency_keys (user_id, key, request_hash, expires_at)
      VALUES (${userId}, ${key}, ${requestHash}, ${addTime(now, { hours: 24 })})
      ON CONFLICT (user_id, key) DO UPDATE
        SET request_hash = excluded.request_hash, expires_at = excluded.expires_at
        WHERE idempotency_keys.expires_at <= ${now}`,
  );
  return rowCount === 1;
}

/** A response can hold a link code or health data, so it is stored encrypted. */
async function storeResponse(
  context: UserContext,
  key: string,
  url: string,
  responseBody: unknown,
): Promise<void> {
  const { db, userId } = context;
  const json = JSON.stringify(responseBody ?? null);
  // The URL counts too, because a response such as a visit note holds no id.
  const recordIds = `${url} ${json}`.match(RECORD_ID);
  await executeStatement(
    db,
    sql`
      UPDATE idempotency_keys SET response_body = ${encryptText(context, json)}, response_ids = ${recordIds}
      WHERE user_id = ${userId} AND key = ${key}`,
  );
}

async function getStoredResponse(
  context: UserContext,
  key: string,
  requestHash: string,
): Promise<unknown> {
  const { db, userId } = context;
  const stored = await queryRow<{
    requestHash: string;
    responseBody: EncryptedText;
  }>(
    db,
    sql`SELECT request_hash, response_body FROM idempotency_keys WHERE user_id = ${userId} AND key = ${key}`,
  );
  if (stored.requestHash !== requestHash) {
    throw new HttpError(
      422,
      'idempotency_key_reused',
      'Idempotency-Key was already used for a different request',
      {
        errors: [{ field: 'Idempotency-Key', code: 'idempotency_key_reused' }],
      },
    );
  }
  return JSON.parse(decryptText(context, stored.responseBody));
}

/**
 * Calls `write` at most once per Idempotency-Key. It must run inside the
 * transaction of `write`, so that a failed write also discards its key.
 */
export async function runIdempotently<Result>(
  context: UserContext,
  request: Request,
  write: () => Promise<Result>,
): Promise<Result> {
  const { 'Idempotency-Key': key } = parseInput(idempotencyHeaderSchema, {
    'Idempotency-Key': request.get('Idempotency-Key'),
  });
  if (key === undefined || request.method === 'DELETE') {
    return write();
  }
  const requestHash = hashRequest(context, key, request);
  if (!(await insertKey(context, key, requestHash))) {
    // An equal request hash means that the same `write` produced the stored response.
    return (await getStoredResponse(context, key, requestHash)) as Result;
  }
  const responseBody = await write();
  await storeResponse(context, key, request.originalUrl, responseBody);
  return responseBody;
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
