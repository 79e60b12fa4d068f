import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { generateDatabaseUrl } from '../../dev/databases.js';
import { isDatabaseUnavailable } from '../../src/db/isDatabaseUnavailable.js';
import { createPool } from '../../src/db/pool.js';
import { QUERY_TIMEOUT_MS, sendStatement } from '../../src/db/sendStatement.js';
import { createLogger } from '../../src/logger.js';
import { createClient } from '../support/client.js';
import { dependencies, startTestServer } from '../support/server.js';

const { DATABASE_URL } = dependencies.config;
const logger = createLogger('silent');

function createTestPool(databaseUrl, overrides = {}) {
  const pool = createPool(databaseUrl, logger, overrides);
  onTestFinished(() => pool.end());
  return pool;
}

async function getHealthStatus(pool) {
  const server = await startTestServer({ pool, logger });
  const response = await createClient({ server }).get('/health');
  return response.status;
}

/** Starts a TCP server that calls `handleSocket` when a client sends its first message. */
async function startFakeDatabase(handleSocket = () => undefined) {
  const server = createServer(socket => {
    socket.once('data', () => handleSocket(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return { server, url: `postgres://user@127.0.0.1:${server.address().port}` };
}

function getQueryError(text, poolOverrides = {}) {
  return createTestPool(DATABASE_URL, poolOverrides)
    .query(text)
    .catch(error => error);
}

it.each([
  ['closes the connection', socket => socket.end()],
  ['resets the connection', socket => socket.resetAndDestroy()],
  ['never answers', () => undefined],
])('returns 503 when the database %s', async (_title, handleSocket) => {
  const { url } = await startFakeDatabase(handleSocket);
  const pool = createTestPool(url, { connectionTimeoutMillis: 500 });

  expect(await getHealthStatus(pool)).toBe(503);
});

it('returns 503 when the database refuses the connection', async () => {
  const { server, url } = await startFakeDatabase();
  server.close();

  expect(await getHealthStatus(createTestPool(url))).toBe(503);
});

it('returns 503 when PostgreSQL refuses the session', async () => {
  const missingUrl = generateDatabaseUrl(DATABASE_URL, 'cuspline_missing');

  expect(await getHealthStatus(createTestPool(missingUrl))).toBe(503);
});

it.each([
  ['a terminated session', 'SELECT pg_terminate_backend(pg_backend_pid())'],
  ['a read-only database', 'BEGIN READ ONLY; DELETE FROM sessions'],
])('treats %s as an outage', async (_title, text) => {
  const error = await getQueryError(text);

  expect(isDatabaseUnavailable(error)).toBe(true);
});

it('treats a statement without a response within the timeout as an outage', async () => {
  const client = await createTestPool(DATABASE_URL).connect();
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const result = sendStatement(client, { text: 'SELECT pg_sleep(5)' });

  vi.advanceTimersByTime(QUERY_TIMEOUT_MS);
  vi.useRealTimers();

  const error = await result.catch(rejection => rejection);
  client.release();
  expect(isDatabaseUnavailable(error)).toBe(true);
});

it("treats a query timeout of the job runner's pool as an outage", async () => {
  const error = await getQueryError('SELECT pg_sleep(5)', { query_timeout: 1 });

  expect(isDatabaseUnavailable(error)).toBe(true);
});

it.each(['ENOTFOUND', 'EHOSTUNREACH'])('treats %s as an outage', code => {
  const error = Object.assign(new Error(), { code });

  expect(isDatabaseUnavailable(error)).toBe(true);
});

it('does not treat an invalid statement as an outage', async () => {
  const error = await getQueryError('SELECT 1 / 0');

  expect(isDatabaseUnavailable(error)).toBe(false);
});
