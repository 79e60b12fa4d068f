import { Router, type RequestHandler, type Response } from 'express';
import { createContext, type Context, type Dependencies } from '../context.js';
import { BinaryResponse } from './BinaryResponse.js';
import { createUserRateLimiter } from './rateLimits.js';
import { getRequestId } from './requestLogger.js';
import { getSuccessStatus, type Route } from './route.js';
import { sendJson } from './sendJson.js';
import { createAccessLoader } from './sessionAccess.js';

// Requests without a token share one tenant. Authentication replaces it.
const ANONYMOUS_TENANT_ID = 'anonymous';

// Express tries the routes in order, so these are registered first.
const FREQUENT_OPERATION_IDS = [
  'createAppointment',
  'getDaySchedule',
  'getToday',
  'listPatients',
  'pollNotifications',
];

function isFrequent({ operationId }: Route): boolean {
  return FREQUENT_OPERATION_IDS.includes(operationId);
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
    ...createContext(dependencies, getRequestId(response)),
    tenantId: ANONYMOUS_TENANT_ID,
    signal: controller.signal,
  };
}

export function createRouter(
  routes: Route[],
  dependencies: Dependencies,
): Router {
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
  for (const route of [
    ...routes.filter(isFrequent),
    ...routes.filter(route => !isFrequent(route)),
  ]) {
    router[route.method](
      route.path.replace(/\{(\w+)\}/g, ':$1'),
      createHandler(route),
    );
  }
  return router;
}
