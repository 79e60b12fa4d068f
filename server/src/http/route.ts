import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Context, MemberContext, UserContext } from '../context.js';
import { runInTransaction } from '../db/runInTransaction.js';
import {
  authenticateMember,
  authenticateUser,
  type AuthenticationInput,
  type MemberRule,
} from './authenticate.js';
import { runIdempotently } from './idempotency.js';
import { parseInput } from './parseInput.js';
import type { UserRateLimiter } from './rateLimits.js';
import type { SerializedJson } from './SerializedJson.js';

interface Operation<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI notation, such as `/me/invitations/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The body is a multipart form with one `file` part, which the handler reads from `request`. */
  isUpload?: boolean;
  /** Omitted for 204 No Content. */
  response?: z.ZodType<Result>;
  /** The media type of a `binaryResponseSchema` response. */
  responseType?: string;
  status?: 201 | 202;
  /**
   * An authenticated write runs in one transaction with its idempotency key. A
   * handler that makes a network call, or must commit before it fails, sets this
   * and calls `runInTransaction` and `runIdempotently` itself.
   */
  managesTransaction?: boolean;
}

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
    },
  ): Promise<NoInfer<Result | SerializedJson<Result>>>;
}

type Access =
  { kind: 'public' } | { kind: 'user' } | ({ kind: 'member' } & MemberRule);

interface Exchange extends AuthenticationInput {
  response: Response;
  limitUserRate: UserRateLimiter;
}

export interface Route extends Operation<unknown, unknown, unknown, unknown> {
  access: Access;
  run(context: Context, exchange: Exchange): Promise<unknown>;
}

function parseOptionalInput<Output>(
  schema: z.ZodType<Output> | undefined,
  input: unknown,
): Output {
  // Output is inferred as `unknown` when the declaration omits the schema.
  return (schema && parseInput(schema, input)) as Output;
}

function callHandler<HandlerContext, Params, Query, Body, Result>(
  declaration: Declaration<HandlerContext, Params, Query, Body, Result>,
  context: HandlerContext,
  { request, response }: Exchange,
): Promise<unknown> {
  return declaration.handle(context, {
    params: parseOptionalInput(declaration.params, request.params),
    query: parseOptionalInput(declaration.query, request.query),
    body: parseOptionalInput(declaration.body, request.body ?? {}),
    request,
    response,
  });
}

async function callAuthenticatedHandler<
  HandlerContext extends UserContext,
  Params,
  Query,
  Body,
  Result,
>(
  declaration: Declaration<HandlerContext, Params, Query, Body, Result>,
  context: HandlerContext,
  exchange: Exchange,
): Promise<unknown> {
  await exchange.limitUserRate(context.userId);
  if (declaration.method === 'get' || declaration.managesTransaction) {
    return callHandler(declaration, context, exchange);
  }
  return runInTransaction(context, transaction =>
    runIdempotently(transaction, exchange.request, () =>
      callHandler(declaration, transaction, exchange),
    ),
  );
}

/** A route that needs no token. Its handler opens its own transactions. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  declaration: Declaration<Context, Params, Query, Body, Result>,
): Route {
  return {
    ...declaration,
    access: { kind: 'public' },
    run: (context, exchange) => callHandler(declaration, context, exchange),
  };
}

/** A route for any signed-in user. */
export function defineUserRoute<Params, Query, Body, Result = void>(
  declaration: Declaration<UserContext, Params, Query, Body, Result>,
): Route {
  return {
    ...declaration,
    access: { kind: 'user' },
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
    MemberRule,
): Route {
  const { path, permission, organisationTypes } = declaration;
  return {
    ...declaration,
    path: `/organisations/{organisationId}${path}`,
    access: { kind: 'member', permission, organisationTypes },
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
