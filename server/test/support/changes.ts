import { readBody } from './client.js';

export async function getChangeCursor(user) {
  const { nextChangeCursor } = await readBody(user.get('/notifications'));
  return nextChangeCursor;
}

export function readChangeBatch(user, changeCursor) {
  return readBody(user.get('/notifications', { changeCursor }));
}

/** Returns the changes in the feed of a user client after `write`, as `{ resource: ids }`. */
export async function collectChanges(user, write) {
  const changeCursor = await getChangeCursor(user);
  await write();
  const { changes } = await readChangeBatch(user, changeCursor);
  return Object.fromEntries(
    changes.map(({ resource, ids }) => [resource, ids]),
  );
}
