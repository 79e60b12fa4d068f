import type { Context } from '../context.js';
import type { PushPayload } from './pushGateway.js';

/** Wakes the long polls of `userIds` once the enclosing transaction has committed. */
export function sendPush(
  context: Context,
  userIds: string[],
  payload: PushPayload,
): void {
  const { pushGateway } = context.dependencies;
  context.afterCommit(async () => {
    await Promise.all(userIds.map(userId => pushGateway.send(userId, payload)));
  });
}
