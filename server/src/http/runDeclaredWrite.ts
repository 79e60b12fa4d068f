import type { Request } from 'express';
import { z } from 'zod';
import { publishChange, type Change } from '../changes/publishChange.js';
import type { Resource } from '../changes/resources.js';
import type { MemberContext, UserContext } from '../context.js';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable.js';
import { runInTransaction } from '../db/runInTransaction.js';
import { idSchema } from '../shared/schemas.js';
import {
  buildKeyInsert,
  deleteKeyIfExpired,
  findStoredResponse,
  readIdempotencyKey,
} from './idempotency.js';

const pathIdSchema = idSchema.optional();
const recordSchema = z.object({ id: idSchema });

function getWriter(
  context: UserContext | MemberContext,
): Pick<Change, 'organisationId' | 'userId'> {
  return 'organisation' in context
    ? { organisationId: context.organisation.id }
    : { userId: context.userId };
}

interface DeclaredWrite<WriteContext, Result> {
  request: Request;
  resources: Resource[];
  write(transaction: WriteContext): Promise<Result>;
}

async function writeAndPublish<WriteContext extends UserContext, Result>(
  transaction: WriteContext,
  { request, resources, write }: DeclaredWrite<WriteContext, Result>,
  key: string | undefined,
): Promise<Result> {
  const { method, params } = request;
  const change = { resources, ...getWriter(transaction) };
  const pathId = pathIdSchema.safeParse(params.id ?? params.userId).data;
  // A write can remove readers of its record as well as add them, so both sets are notified.
  if (pathId) {
    await publishChange(transaction, { recordId: pathId, ...change });
  }
  const result = await write(transaction);
  if (!pathId || method !== 'DELETE') {
    const recordId = pathId ?? recordSchema.safeParse(result).data?.id;
    await publishChange(
      transaction,
      { recordId, ...change },
      key ? buildKeyInsert(transaction, key, request, result) : undefined,
    );
  }
  return result;
}

/**
 * Runs `write` in one transaction with the request's idempotency key and the change feed rows of `resources`.
 * A repeated request fails, in `write` or on its key, and so rolls back. It then gets the first response.
 */
export async function runDeclaredWrite<
  WriteContext extends UserContext,
  Result,
>(
  context: WriteContext,
  declaredWrite: DeclaredWrite<WriteContext, Result>,
): Promise<Result> {
  const { request } = declaredWrite;
  const key = readIdempotencyKey(request);
  try {
    return await runInTransaction(context, transaction =>
      writeAndPublish(transaction, declaredWrite, key),
    );
  } catch (error) {
    if (!key || isDatabaseUnavailable(error)) {
      throw error;
    }
    if (await deleteKeyIfExpired(context, key)) {
      return runDeclaredWrite(context, declaredWrite);
    }
    const response = await findStoredResponse(context, key, request);
    if (!response) {
      throw error;
    }
    // An equal request hash means that the same `write` produced the stored response.
    return response.body as Result;
  }
}
