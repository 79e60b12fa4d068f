import pg from 'pg';

// The classes connection exception, insufficient resources and operator intervention,
// and read_only_sql_transaction, which a former primary reports after a failover.
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25006)/;

const NETWORK_ERROR_CODES = new Set([
  'EADDRNOTAVAIL',
  'EAI_AGAIN',
  'ECONNABORTED',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTDOWN',
  'EHOSTUNREACH',
  'ENETDOWN',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// pg gives no code to its own errors for a lost connection or a timeout.
const DRIVER_ERROR_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|timeout expired|Query read timeout/;

/** Returns true when `error` is due to the state of the database or the network, and not to the statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    // A FATAL error refuses or ends the session.
    return (
      error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(error.code ?? '')
    );
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    NETWORK_ERROR_CODES.has(code) || DRIVER_ERROR_MESSAGE.test(error.message)
  );
}
