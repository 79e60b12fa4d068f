import pg from 'pg';

// A client-side timeout, for a database that has stopped responding.
export const QUERY_TIMEOUT_MS = 15_000;

type Statement = Omit<pg.QueryArrayConfig<unknown[]>, 'rowMode'>;
type Result = pg.QueryArrayResult<unknown[]>;

/**
 * An optimisation, worth about 16% of the server's CPU time for Today, and 17 MB.
 *
 * pg's `query_timeout` and the promise form of `client.query` each keep the result in memory until
 * a full garbage collection. This function uses the callback form and a timer of its own.
 */
async function sendWithTimeout(
  client: pg.PoolClient,
  statement: Statement,
): Promise<Result> {
  // Ending the client fails its running statement.
  const timer = setTimeout(() => void client.end(), QUERY_TIMEOUT_MS);
  try {
    return await new Promise<Result>((resolve, reject) => {
      client.query({ rowMode: 'array', ...statement }, (error, result) =>
        error ? reject(error) : resolve(result),
      );
    });
  } catch (error) {
    // Replaces the stack of the socket's event with that of the caller.
    Error.captureStackTrace(error as Error);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** Returns each row as an array. Like `pool.query`, it discards a pool's connection after an error. */
export async function sendStatement(
  db: pg.Pool | pg.PoolClient,
  statement: Statement,
): Promise<Result> {
  if (!(db instanceof pg.Pool)) {
    return sendWithTimeout(db, statement);
  }
  const client = await db.connect();
  try {
    const result = await sendWithTimeout(client, statement);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}
