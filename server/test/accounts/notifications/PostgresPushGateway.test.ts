import { expect, it, onTestFinished, vi } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from '../../../dev/databases.js';
import { notifyUsers } from '../../../src/accounts/notifications/notifications.service.js';
import { PostgresPushGateway } from '../../../src/accounts/notifications/PostgresPushGateway.js';
import { createGenericPlanPool } from '../../../src/db/genericPlanPool.js';
import { createPool } from '../../../src/db/pool.js';
import { startServer } from '../../../src/server.js';
import { signInUser } from '../../support/accounts.js';
import { createClient, readBody } from '../../support/client.js';
import {
  buildNotification,
  runTestTransaction,
  sendTestNotification,
  startLongPoll,
} from '../../support/notifications.js';
import {
  dependencies,
  queryDatabase,
  startTestServer,
} from '../../support/server.js';

const { config, logger } = dependencies;

/** A gateway wakes every subscriber when it starts to listen. */
function waitUntilListening(pushGateway) {
  return new Promise(resolve => pushGateway.subscribe('any-user', resolve));
}

async function startInstance() {
  const pushGateway = new PostgresPushGateway(dependencies.pool, logger);
  onTestFinished(() => pushGateway.close());
  await waitUntilListening(pushGateway);
  return { pushGateway, server: await startTestServer({ pushGateway }) };
}

function startPollOn({ server, pushGateway }, { token }) {
  return startLongPoll(createClient({ token, server }), {}, pushGateway);
}

it('delivers a notification written through one instance to a client of another', async () => {
  const user = await signInUser();
  const { pushGateway } = await startInstance();
  const poll = await startPollOn(await startInstance(), user);

  await runTestTransaction(
    context => notifyUsers(context, [user.id], buildNotification('remote')),
    { pushGateway },
  );

  expect(await readBody(poll.response)).toMatchObject({
    items: [{ params: { label: 'remote' } }],
  });
});

it('delivers a missed notification after reconnecting', async () => {
  const user = await signInUser();
  const poll = await startPollOn(await startInstance(), user);
  // The default, in-memory gateway does not reach the instance.
  await sendTestNotification(user, 'missed');

  await queryDatabase(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'`);

  expect(await readBody(poll.response)).toMatchObject({
    items: [{ params: { label: 'missed' } }],
  });
});

it('retries the connection until the database accepts it', async () => {
  const databaseUrl = generateDatabaseUrl(config.DATABASE_URL, 'cuspline_test');
  const warn = vi.fn();
  const pushGateway = new PostgresPushGateway(createPool(databaseUrl, logger), {
    warn,
  });
  onTestFinished(async () => {
    await pushGateway.close();
    await dropDatabase(databaseUrl);
  });
  const firstWakeUp = waitUntilListening(pushGateway);
  await vi.waitFor(() => expect(warn.mock.calls.length).toBeGreaterThan(1), {
    timeout: 20_000,
  });

  await createDatabaseIfMissing(databaseUrl);

  expect(await firstWakeUp).toBe('inbox_changed');
});

it(
  'completes pending polls when the server stops',
  { timeout: 40_000 },
  async () => {
    const pool = createPool(config.DATABASE_URL, logger);
    const pushGateway = new PostgresPushGateway(pool, logger);
    const { port, stop } = await startServer({
      ...dependencies,
      config: { ...config, PORT: 0 },
      pool,
      genericPlanPool: createGenericPlanPool(config.DATABASE_URL, logger),
      pushGateway,
    });
    const poll = await startPollOn(
      { server: `http://127.0.0.1:${port}`, pushGateway },
      await signInUser(),
    );

    await stop();

    expect(await readBody(poll.response)).toMatchObject({ items: [] });
  },
);
