import type { IncomingMessage } from 'node:http';
import express from 'express';

const MAX_JSON_BODY_SIZE = '256kb';

const rawBodies = new WeakMap<IncomingMessage, Buffer>();

export const parseJsonBody = express.json({
  limit: MAX_JSON_BODY_SIZE,
  verify: (request, _response, rawBody) => rawBodies.set(request, rawBody),
});

/** Returns the body as it was sent, because JSON.stringify overflows the stack on a deeply nested one. */
export function getJsonBodyText(request: IncomingMessage): string {
  return rawBodies.get(request)?.toString() ?? '';
}
