import express, { type Express } from 'express';
import helmet from 'helmet';
import { routes } from './areas/index.js';
import type { Dependencies } from './context.js';
import { createRouter } from './http/createRouter.js';
import { createErrorHandler } from './http/errorHandler.js';
import { NotFoundError } from './http/errors.js';
import { createRequestLogger } from './http/requestLogger.js';

const MAX_JSON_BODY_SIZE = '256kb';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Keeps health data out of the phone's HTTP cache and of proxies.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createRouter(routes, dependencies));
  app.use(() => {
    throw new NotFoundError('route');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
