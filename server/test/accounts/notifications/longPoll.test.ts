import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { notifyUsers } from '../../../src/accounts/notifications/notifications.service.js';
import { signInUser } from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import {
  buildNotification,
  runTestTransaction,
  sendTestNotification,
  startLongPoll,
} from '../../support/notifications.js';
import { dependencies, server } from '../../support/server.js';

let user;

beforeEach(async () => {
  user = await signInUser();
});

function fetchBatch(query = {}) {
  return readBody(user.get('/notifications', query));
}

async function collectLabels(expectedCount) {
  const labels = [];
  let cursor = '0';
  while (labels.length < expectedCount) {
    const { items, nextCursor } = await fetchBatch({ cursor, waitSeconds: 50 });
    labels.push(...items.map(item => item.params.label));
    cursor = nextCursor;
  }
  return labels;
}

it('returns the notifications after the cursor, oldest first', async () => {
  await sendTestNotification(user, 'first');
  const { nextCursor } = await fetchBatch();
  await sendTestNotification(user, 'second');
  await sendTestNotification(user, 'third');

  const batch = await fetchBatch({ cursor: nextCursor });

  expect(batch).toMatchObject({
    items: [{ params: { label: 'second' } }, { params: { label: 'third' } }],
    unreadCount: 3,
  });
});

it('completes a pending poll when a notification is committed', async () => {
  const poll = await startLongPoll(user);

  await sendTestNotification(user, 'arrived');

  expect(await readBody(poll.response)).toMatchObject({
    items: [{ params: { label: 'arrived' } }],
  });
});

it('returns the same cursor after waitSeconds without a notification', async () => {
  await sendTestNotification(user);
  const { nextCursor } = await fetchBatch();

  const batch = await fetchBatch({ cursor: nextCursor, waitSeconds: 1 });

  expect(batch).toMatchObject({ items: [], nextCursor });
});

it('delivers a notification that commits after a later one was delivered', async () => {
  const { nextCursor } = await runTestTransaction(async context => {
    await notifyUsers(context, [user.id], buildNotification('slow'));
    await sendTestNotification(user, 'fast');
    return fetchBatch();
  });

  const { items } = await fetchBatch({ cursor: nextCursor });

  expect(items).toMatchObject([{ params: { label: 'slow' } }]);
});

it('delivers each of 200 concurrent notifications once to each of three clients', async () => {
  const expectedLabels = Array.from(
    { length: 200 },
    (_, index) => `event_${index}`,
  ).sort();

  const [labelsByClient] = await Promise.all([
    sendConcurrently(3, () => collectLabels(expectedLabels.length)),
    sendConcurrently(5, async writerIndex => {
      for (const label of expectedLabels.slice(
        writerIndex * 40,
        (writerIndex + 1) * 40,
      )) {
        await sendTestNotification(user, label);
      }
    }),
  ]);

  expect(labelsByClient.map(labels => labels.sort())).toEqual(
    Array(3).fill(expectedLabels),
  );
});

it('resets a cursor that is ahead of the database', async () => {
  await sendTestNotification(user, 'after_restore');

  const batch = await fetchBatch({ cursor: '500' });

  expect(batch).toMatchObject({
    items: [{ params: { label: 'after_restore' } }],
    nextCursor: '1',
  });
});

it('ends when another device changes the unread count', async () => {
  await sendTestNotification(user);
  const { nextCursor } = await fetchBatch();
  const poll = await startLongPoll(user, {
    cursor: nextCursor,
    unreadCount: 1,
  });

  await user.post('/me/notifications/read');

  expect(await readBody(poll.response)).toMatchObject({ unreadCount: 0 });
});

it('ends with 401 when the session signs out', async () => {
  const poll = await startLongPoll(user);

  await user.post('/auth/sign-out');

  expect((await poll.response).status).toBe(401);
});

it('unsubscribes when the client disconnects', async () => {
  const controller = new AbortController();
  const unsubscribe = vi.fn();
  const subscribe = vi
    .spyOn(dependencies.pushGateway, 'subscribe')
    .mockImplementation(() => {
      controller.abort();
      return unsubscribe;
    });
  onTestFinished(() => subscribe.mockRestore());

  const response = fetch(
    `http://127.0.0.1:${server.address().port}/notifications?waitSeconds=50`,
    {
      headers: { Authorization: `Bearer ${user.token}` },
      signal: controller.signal,
    },
  );

  await expect(response).rejects.toThrow('aborted');
  await vi.waitFor(() => expect(unsubscribe).toHaveBeenCalled(), {
    timeout: 10_000,
  });
});

it.each([{ cursor: 'abc' }, { cursor: '9999999999' }, { waitSeconds: 61 }])(
  'returns 422 for %o',
  async query => {
    const response = await user.get('/notifications', query);

    expect(response.status).toBe(422);
  },
);
