import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Resource } from '../changes/resources.js';
import type { Context, MemberContext, UserContext } from '../context.js';
import { runInTransaction } from '../db/runInTransaction.js';
import { runInQueue, type QueueName } from '../queues/queues.js';
import {
  authenticateMember,
  authenticateUser,
  type AuthenticationInput,
  type MemberRule,
} from './authenticate.js';
import { assertKnownField, parseInput } from './parseInput.js';
import type { UserRateLimiter } from './rateLimits.js';
import { runDeclaredWrite } from './runDeclaredWrite.js';

const STORED_FILE_TYPES = ['*/*', 'image/jpeg'];

interface ReadDeclaration {
  method: 'get';
  /** The resources whose changes make the response stale. */
  reads: Resource[];
}

interface WriteDeclaration {
  method: 'post' | 'put' | 'patch' | 'delete';
  /**
   * The resources that the write changes. The first is that of the record which the path's
   * `id` or `userId`, or else the response's `id`, identifies. That record's readers are notified.
   */
  changes: Resource[];
}

type ResourceDeclaration = ReadDeclaration | WriteDeclaration;

interface Operation<Params, Query, Body, Result> {
  method: ResourceDeclaration['method'];
  /** In OpenAPI notation, such as `/me/invitations/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The body is a file, or a multipart form with one `file` part. The handler reads it from `request`. */
  isUpload?: boolean;
  /** Omitted for 204 No Content. */
  response?: z.ZodType<Result>;
  /** The media type of a `binaryResponseSchema` response. */
  responseType?: string;
  status?: 201 | 202;
  /** Compresses a JSON response from 1 KB, instead of only a long one. */
  isCompressed?: boolean;
  /**
   * An authenticated write runs in one transaction with its idempotency key and its
   * change feed rows. A handler that first does slow work, or must commit something
   * before it fails, sets this and passes only its write to `runWrite`.
   */
  managesTransaction?: boolean;
  /** The queue in which the slow handler of an authenticated route runs. */
  queue?: QueueName;
}

type WriteRunner<HandlerContext> = <Result>(
  write: (transaction: HandlerContext) => Promise<Result>,
) => Promise<Result>;

interface Declaration<
  HandlerContext,
  Params,
  Query,
  Body,
  Result,
> extends Operation<Params, Query, Body, Result> {
  handle(
    context: HandlerContext,
    input: {
      params: Params;
      query: Query;
      body: Body;
      request: Request;
      response: Response;
      runWrite: WriteRunner<HandlerContext>;
    },
  ): Promise<NoInfer<Result>>;
}

type Access =
  { kind: 'public' } | { kind: 'user' } | ({ kind: 'member' } & MemberRule);

interface Exchange extends AuthenticationInput {
  response: Response;
  limitUserRate: UserRateLimiter;
}

export interface Route extends Operation<unknown, unknown, unknown, unknown> {
  access: Access;
  /** The declared `reads` or `changes`. */
  resources: Resource[];
  run(context: Context, exchange: Exchange): Promise<unknown>;
}

function parseOptionalInput<Output>(
  schema: z.ZodType<Output> | undefined,
  input: unknown,
): Output {
  // Output is inferred as `unknown` when the declaration omits the schema.
  return (schema && parseInput(schema, input)) as Output;
}

function listResources(declaration: ResourceDeclaration): Resource[] {
  return declaration.method === 'get' ? declaration.reads : declaration.changes;
}

function callHandler<HandlerContext, Params, Query, Body, Result>(
  declaration: Declaration<HandlerContext, Params, Query, Body, Result>,
  context: HandlerContext,
  { request, response }: Exchange,
  runWrite: WriteRunner<HandlerContext>,
): Promise<unknown> {
  const params = parseOptionalInput(declaration.params, request.params);
  const query = parseOptionalInput(declaration.query, request.query);
  const body = parseOptionalInput(declaration.body, request.body ?? {});
  if (declaration.method === 'patch') {
    assertKnownField(request.body, body);
  }
  return declaration.handle(context, {
    params,
    query,
    body,
    request,
    response,
    runWrite,
  });
}

async function callAuthenticatedHandler<
  HandlerContext extends UserContext,
  Params,
  Query,
  Body,
  Result,
>(
  declaration: Declaration<HandlerContext, Params, Query, Body, Result> &
    ResourceDeclaration,
  context: HandlerContext,
  exchange: Exchange,
): Promise<unknown> {
  const { method, responseType = '', managesTransaction, queue } = declaration;
  await exchange.limitUserRate(
    context.userId,
    STORED_FILE_TYPES.includes(responseType) ? 'file' : 'other',
  );
  const runWrite: WriteRunner<HandlerContext> = write =>
    runDeclaredWrite(context, {
      request: exchange.request,
      resources: listResources(declaration),
      write,
    });
  const runHandler = () =>
    method === 'get' || managesTransaction
      ? callHandler(declaration, context, exchange, runWrite)
      : runWrite(transaction =>
          callHandler(declaration, transaction, exchange, runWrite),
        );
  return queue ? runInQueue(context, queue, runHandler) : runHandler();
}

/** A route that needs no token. Its handler opens its own transactions. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  declaration: Declaration<Context, Params, Query, Body, Result>,
): Route {
  return {
    ...declaration,
    access: { kind: 'public' },
    resources: [],
    run: (context, exchange) =>
      callHandler(declaration, context, exchange, write =>
        runInTransaction(context, write),
      ),
  };
}

/** A route for any signed-in user. */
export function defineUserRoute<Params, Query, Body, Result = void>(
  declaration: Declaration<UserContext, Params, Query, Body, Result> &
    ResourceDeclaration,
): Route {
  return {
    ...declaration,
    access: { kind: 'user' },
    resources: listResources(declaration),
    run: async (context, exchange) =>
      callAuthenticatedHandler(
        declaration,
        await authenticateUser(context, exchange),
        exchange,
      ),
  };
}

/** A route for members who hold `permission`. `path` is relative to `/organisations/{organisationId}`. */
export function defineMemberRoute<Params, Query, Body, Result = void>(
  declaration: Declaration<MemberContext, Params, Query, Body, Result> &
    ResourceDeclaration &
    MemberRule,
): Route {
  const { path, permission, organisationTypes } = declaration;
  return {
    ...declaration,
    path: `/organisations/{organisationId}${path}`,
    access: { kind: 'member', permission, organisationTypes },
    resources: listResources(declaration),
    run: async (context, exchange) =>
      callAuthenticatedHandler(
        declaration,
        await authenticateMember(context, exchange, declaration),
        exchange,
      ),
  };
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}
