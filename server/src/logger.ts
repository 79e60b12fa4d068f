import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

// The message of a data exception quotes the rejected value.
const DATA_EXCEPTION_CLASS = '22';

function serializeDatabaseError(error: pg.DatabaseError) {
  const { name, code, table, constraint, routine } = error;
  const stack = code?.startsWith(DATA_EXCEPTION_CLASS)
    ? error.stack?.replace(error.message, '[redacted]')
    : error.stack;
  return { name, code, table, constraint, routine, stack };
}

/** Omits the other properties: a PostgreSQL error carries the failing row in `detail`. */
function serializeError(error: unknown) {
  if (error instanceof pg.DatabaseError) {
    return serializeDatabaseError(error);
  }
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
