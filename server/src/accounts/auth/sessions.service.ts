import { sendPush } from '../../changes/sendPush.js';
import type { UserContext } from '../../context.js';
import { deleteSession } from './sessions.repository.js';

/** Revokes a session of the user, which deletes its device and ends its long poll. */
export async function revokeSession(
  context: UserContext,
  sessionId: string,
): Promise<void> {
  await deleteSession(context.db, sessionId);
  sendPush(context, [context.userId], 'inbox_changed');
}
