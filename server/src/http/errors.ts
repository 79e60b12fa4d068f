import { z } from 'zod';
import {
  errorCodeSchema,
  fieldErrorCodeSchema,
  type ErrorCode,
  type FieldErrorCode,
} from './errorCodes.js';

const BUSY_RETRY_AFTER_MS = 5000;

const fieldErrorSchema = z
  .object({ field: z.string(), code: fieldErrorCodeSchema })
  .meta({ id: 'FieldError' });

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: errorCodeSchema,
    detail: z.string(),
    requestId: z.string().optional().meta({
      description:
        "On a 5xx status, the id of the request in the server's log.",
    }),
    errors: z.array(fieldErrorSchema).optional(),
    params: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .optional()
      .meta({
        description: 'The values that the message of the code interpolates.',
      }),
  })
  .meta({ id: 'Problem' });

export type Problem = z.output<typeof problemSchema>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    detail: string,
    readonly extensions: Pick<Problem, 'errors' | 'params'> = {},
  ) {
    super(detail);
  }
}

export class UnauthorizedError extends HttpError {
  constructor() {
    super(
      401,
      'unauthorized',
      'the Authorization header must hold a valid bearer token',
    );
  }
}

export class ForbiddenError extends HttpError {
  constructor(detail: string, code: ErrorCode = 'forbidden') {
    super(403, code, detail);
  }
}

export class NotFoundError extends HttpError {
  constructor(recordType: string) {
    super(404, 'not_found', `${recordType} not found`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: ErrorCode, detail: string, params?: Problem['params']) {
    super(409, code, detail, { params });
  }
}

/** A 422 for one field. `field` is a dotted path such as `lines.0.qty`. */
export class InvalidFieldError extends HttpError {
  constructor(
    field: string,
    code: FieldErrorCode,
    detail: string,
    params?: Problem['params'],
  ) {
    super(422, 'validation_failed', detail, {
      errors: [{ field, code }],
      params,
    });
  }
}

export class TooManyRequestsError extends HttpError {
  readonly retryAfterSeconds: number;

  constructor(code: ErrorCode, retryAfterMs: number) {
    const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
    super(429, code, `retry after ${retryAfterSeconds} seconds`, {
      params: { retryAfterSeconds },
    });
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A queue is full, or a lock was not granted in time. Nothing has been written. */
export class BusyError extends TooManyRequestsError {
  constructor() {
    super('busy', BUSY_RETRY_AFTER_MS);
  }
}

export function requireFound<Value>(
  value: Value | undefined,
  recordType: string,
): Value {
  if (value === undefined) {
    throw new NotFoundError(recordType);
  }
  return value;
}

/** Throws a 409 when `count` has reached `limit`. */
export function assertBelowLimit(
  count: number,
  limit: number,
  listName: string,
): void {
  if (count >= limit) {
    throw new ConflictError(
      'limit_reached',
      `${listName} are limited to ${limit}`,
      { limit },
    );
  }
}

/** Throws a 409 unless `transitions[from]` lists `to`. */
export function assertTransition<Status extends string>(
  transitions: Record<Status, readonly Status[]>,
  from: Status,
  to: Status,
): void {
  if (!transitions[from].includes(to)) {
    throw new ConflictError(
      'illegal_transition',
      `status cannot change from ${from} to ${to}`,
    );
  }
}
