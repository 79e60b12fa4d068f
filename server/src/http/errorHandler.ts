import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable.js';
import { isDeadlock, isLockTimeout } from '../db/lockErrors.js';
import {
  BusyError,
  ConflictError,
  HttpError,
  TooManyRequestsError,
  type Problem,
} from './errors.js';
import { getRequestId } from './requestLogger.js';

function mapDatabaseError({
  code = '',
  constraint,
}: pg.DatabaseError): HttpError | undefined {
  switch (code) {
    case '23503': // foreign_key_violation
    case '23505': // unique_violation
    case '23P01': // exclusion_violation
      return new ConflictError(
        'conflict',
        `the write violates the constraint ${constraint}`,
      );
    default:
      return undefined;
  }
}

function mapError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'unavailable', 'the database is unavailable');
  }
  if (isLockTimeout(error) || isDeadlock(error)) {
    return new BusyError();
  }
  if (error instanceof pg.DatabaseError) {
    return mapDatabaseError(error);
  }
  if (!(error instanceof Error)) {
    return undefined;
  }
  // Express and its body parser set `status` on a malformed request.
  if (
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  ) {
    return error.status === 413
      ? new HttpError(
          413,
          'too_large',
          'the request body exceeds the size limit',
        )
      : new HttpError(
          error.status,
          'malformed_request',
          'the request URL or body cannot be parsed',
        );
  }
  return undefined;
}

/** Responds to every error with RFC 9457 problem details. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    if (
      response.destroyed &&
      error instanceof Error &&
      error.name === 'AbortError'
    ) {
      return;
    }
    const requestId = getRequestId(response);
    const httpError =
      mapError(error) ??
      new HttpError(500, 'internal_error', 'unexpected server error');
    const { status, code, message, extensions } = httpError;
    if (status >= 500) {
      logger.error({ requestId, err: error }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (httpError instanceof TooManyRequestsError) {
      response.set('Retry-After', String(httpError.retryAfterSeconds));
    }
    const problem: Problem = {
      title: STATUS_CODES[status] ?? 'Error',
      status,
      code,
      detail: message,
      ...(status >= 500 && { requestId }),
      ...extensions,
    };
    response.status(status).type('application/problem+json').json(problem);
  };
}
