import type { Request } from 'express';
import { z } from 'zod';
import { publishChange, type Change } from '../changes/publishChange.js';
import type { Resource } from '../changes/resources.js';
import type { MemberContext, UserContext } from '../context.js';
import { idSchema } from '../shared/schemas.js';
import { runIdempotently } from './idempotency.js';

const recordSchema = z.object({ id: idSchema });

function getWriter(
  context: UserContext | MemberContext,
): Pick<Change, 'organisationId' | 'userId'> {
  return 'organisation' in context
    ? { organisationId: context.organisation.id }
    : { userId: context.userId };
}

async function writeAndPublish<WriteContext extends UserContext, Result>(
  transaction: WriteContext,
  { method, params }: Request,
  resources: Resource[],
  write: (transaction: WriteContext) => Promise<Result>,
): Promise<Result> {
  const change = { ...getWriter(transaction), resources };
  const pathId = idSchema.safeParse(params.id ?? params.userId).data;
  // A write can remove readers of its record as well as add them, so both sets are notified.
  if (pathId) {
    await publishChange(transaction, { ...change, recordId: pathId });
  }
  const result = await write(transaction);
  if (!pathId || method !== 'DELETE') {
    const recordId = pathId ?? recordSchema.safeParse(result).data?.id;
    await publishChange(transaction, { ...change, recordId });
  }
  return result;
}

/** Runs `write` in one transaction with the request's idempotency key and the change feed rows of `resources`. */
export function runDeclaredWrite<WriteContext extends UserContext, Result>(
  context: WriteContext,
  request: Request,
  resources: Resource[],
  write: (transaction: WriteContext) => Promise<Result>,
): Promise<Result> {
  return runIdempotently(context, request, transaction =>
    writeAndPublish(transaction, request, resources, write),
  );
}
