import { randomUUID } from 'node:crypto';
import type { RequestHandler, Response } from 'express';
import type { Logger } from 'pino';

// nginx's status for a request whose client has disconnected.
const CANCELLED_STATUS = 499;

export function getRequestId(response: Response): string {
  return response.locals.requestId as string;
}

/**
 * Gives each request an id. Logs the operation instead of the URL and headers, which hold search
 * text and tokens.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    response.locals.requestId = requestId;
    response.setHeader('X-Request-Id', requestId);
    response.once('close', () => {
      logger.info({
        requestId,
        method: request.method,
        operationId: response.locals.operationId as string | undefined,
        status: response.writableEnded ? response.statusCode : CANCELLED_STATUS,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
