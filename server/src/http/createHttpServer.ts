import {
  createServer,
  IncomingMessage,
  ServerResponse,
  type Server,
  type ServerOptions,
} from 'node:http';
import type { Express } from 'express';

/**
 * Express replaces the prototype of each request and response, which defeats V8's optimisations
 * of both. This server creates them with the app's prototypes, so that nothing has to change.
 * The optimisation is worth about 25% of the throughput of the main reads.
 */
export function createHttpServer(options: ServerOptions, app: Express): Server {
  class AppRequest extends IncomingMessage {}
  class AppResponse<
    Request extends IncomingMessage,
  > extends ServerResponse<Request> {}
  Object.setPrototypeOf(AppRequest.prototype, app.request);
  Object.setPrototypeOf(AppResponse.prototype, app.response);
  app.request = AppRequest.prototype as Express['request'];
  app.response = AppResponse.prototype as Express['response'];

  return createServer(
    { ...options, IncomingMessage: AppRequest, ServerResponse: AppResponse },
    app,
  );
}
