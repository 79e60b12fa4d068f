import { Router, type RequestHandler, type Response } from 'express';
import { createContext, type Context, type Dependencies } from '../context.js';
import { groupByKey } from '../shared/collections.js';
import { BinaryResponse } from './BinaryResponse.js';
import { createUserRateLimiter } from './rateLimits.js';
import { getRequestId } from './requestLogger.js';
import { getSuccessStatus, type Route } from './route.js';
import { sendJson } from './sendJson.js';
import { createAccessLoader } from './sessionAccess.js';
import { createTokenReader } from './tokens.js';

// Requests without a token share one tenant. Authentication replaces it.
const ANONYMOUS_TENANT_ID = 'anonymous';

/** Returns a path's first segment, or its first one under an organisation. */
function getResourcePath({ path, access }: Route): string {
  return path.split('/', access.kind === 'member' ? 4 : 2).join('/');
}

function convertToExpressPath(path: string): string {
  return path.replace(/\{(\w+)\}/g, ':$1');
}

function createRequestContext(
  dependencies: Dependencies,
  response: Response,
): Context {
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) {
      controller.abort();
    }
  });
  return {
    tenantId: ANONYMOUS_TENANT_ID,
    signal: controller.signal,
    ...createContext(dependencies, getRequestId(response)),
  };
}

export function createRouter(
  routes: Route[],
  dependencies: Dependencies,
): Router {
  const readToken = createTokenReader(dependencies.secretKey);
  const accessLoader = createAccessLoader(dependencies.pool);
  const limitUserRate = createUserRateLimiter(
    dependencies.config.RATE_LIMIT_PER_MINUTE,
  );

  function createHandler(route: Route): RequestHandler {
    return async (request, response) => {
      response.locals.operationId = route.operationId;
      const result = await route.run(
        createRequestContext(dependencies, response),
        {
          request,
          response,
          readToken,
          accessLoader,
          limitUserRate,
        },
      );
      if (result instanceof BinaryResponse) {
        await result.send(response);
      } else if (route.response) {
        sendJson(route, request, response, result);
      } else {
        response.status(getSuccessStatus(route)).end();
      }
    };
  }

  const router = Router();
  for (const [resourcePath, resourceRoutes] of groupByKey(
    routes,
    getResourcePath,
  )) {
    const resourceRouter = Router({ mergeParams: true });
    for (const route of resourceRoutes) {
      resourceRouter[route.method](
        convertToExpressPath(route.path.slice(resourcePath.length)),
        createHandler(route),
      );
    }
    router.use(convertToExpressPath(resourcePath), resourceRouter);
  }
  return router;
}
