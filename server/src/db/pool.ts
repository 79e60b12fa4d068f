import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 16;
// The transactions of a request use shorter ones; see runInTransaction.
const LOCK_TIMEOUT_MS = 12_000;
const STATEMENT_TIMEOUT_MS = 14_000;
// Releases the locks of an instance that loses its connection during a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// formatJsonInstant relies on this time zone, and the type parsers on this date style.
// Compiling a statement, or starting a parallel worker, takes longer than a request's statement runs.
export const SESSION_OPTIONS =
  '-c timezone=UTC -c datestyle=ISO -c jit=off -c max_parallel_workers_per_gather=0';

const parseTimestamp = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
) as (value: string) => Date;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, value =>
  parseTimestamp(value).toISOString(),
);
// The default parser reads a date as midnight in the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, value => value);

export function createPool(
  databaseUrl: string,
  logger: Logger,
  overrides: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    options: SESSION_OPTIONS,
    max: MAX_CONNECTION_COUNT,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
    ...overrides,
  });
  // Without these listeners, a dropped connection would end the process.
  pool.on('connect', client => {
    client.on('error', error =>
      logger.warn(`database connection failed: ${error.message}`),
    );
  });
  pool.on('error', () =>
    logger.debug('removed a failed idle connection from the pool'),
  );
  return pool;
}
