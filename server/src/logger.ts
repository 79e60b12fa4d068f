import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits the other properties: a PostgreSQL error carries the failing row in `detail`. */
function serializeError(error: unknown) {
  return error instanceof Error
    ? { name: error.name, stack: error.stack }
    : { name: typeof error };
}

export function createLogger(
  level = 'info',
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
