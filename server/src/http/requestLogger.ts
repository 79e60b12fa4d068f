import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the operation instead of the URL and headers, which hold search text and tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      logger.info({
        method: request.method,
        operationId: response.locals.operationId as string | undefined,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
