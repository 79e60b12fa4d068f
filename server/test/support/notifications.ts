import { readBody } from './client.js';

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
