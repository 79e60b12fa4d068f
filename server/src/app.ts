import express, { type Express } from 'express';
import helmet from 'helmet';
import { routes } from './domains.js';
import type { Dependencies } from './context.js';
import { createRouter } from './http/createRouter.js';
import { createErrorHandler } from './http/errorHandler.js';
import { NotFoundError } from './http/errors.js';
import { parseJsonBody } from './http/jsonBody.js';
import { createRequestLogger } from './http/requestLogger.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Prevents the phone's HTTP cache and proxies from storing health data.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(parseJsonBody);
  app.use(createRouter(routes, dependencies));
  app.use(() => {
    throw new NotFoundError('route');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
