import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { createContext } from '../../src/context.js';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import { notifyUsers } from '../../src/accounts/notifications/notifications.service.js';
import { readBody } from './client.js';
import { dependencies } from './server.js';

/** Returns the inbox of a user client, newest first. For a member client, pass its `user`. */
export async function listNotifications(user) {
  const { items } = await readBody(
    user.get('/me/notifications', { limit: 100 }),
  );
  return items;
}

export async function listNotificationCodes(user) {
  const notifications = await listNotifications(user);
  return notifications.map(notification => notification.code);
}

/** `label` is stored in `params`, so that a test can identify the notification. */
export function buildNotification(label = 'test', fields = {}) {
  return {
    code: 'appointment_reminder',
    recordId: randomUUID(),
    params: { label },
    ...fields,
  };
}

export function runTestTransaction(work, overrides = {}) {
  return runInTransaction(
    createContext({ ...dependencies, ...overrides }),
    work,
  );
}

export function sendTestNotification(user, label = undefined, fields = {}) {
  return runTestTransaction(context =>
    notifyUsers(context, [user.id], buildNotification(label, fields)),
  );
}

/** Resolves once the poll has read the database and waits. `response` is a promise. */
export async function startLongPoll(
  client,
  query = {},
  pushGateway = dependencies.pushGateway,
) {
  const { pool } = dependencies;
  const subscribe = vi.spyOn(pushGateway, 'subscribe');
  const response = client.get('/notifications', { waitSeconds: 50, ...query });
  await vi.waitFor(
    () => {
      expect(subscribe).toHaveBeenCalled();
      expect(pool.idleCount).toBe(pool.totalCount);
    },
    { timeout: 20_000 },
  );
  subscribe.mockRestore();
  return { response };
}
