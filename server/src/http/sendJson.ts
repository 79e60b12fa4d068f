import compression from 'compression';
import type { Request, Response } from 'express';
import { getSuccessStatus, type Route } from './route.js';

// The most frequent responses, such as a day of 40 appointments, are shorter and keep their throughput.
const MIN_COMPRESSED_LENGTH = 32_000;

const compressResponse = compression();

/** The middleware runs only for a body that it will compress, so it adds no work to the others or to streams. */
export function sendJson(
  route: Route,
  request: Request,
  response: Response,
  value: unknown,
): void {
  const text = JSON.stringify(value);
  response.status(getSuccessStatus(route)).type('json');
  if (route.isCompressed || text.length >= MIN_COMPRESSED_LENGTH) {
    compressResponse(request, response, () => response.send(text));
  } else {
    response.send(text);
  }
}
