import type { UserContext } from '../../context.js';
import { requireFound, UnauthorizedError } from '../../http/errors.js';
import { revokeSession } from '../auth/sessions.service.js';
import { assignSequenceNumbers } from '../notifications/longPoll.repository.js';
import * as repository from './devices.repository.js';
import type { DeviceRegistration, NewDevice } from './devices.schemas.js';

export async function signOutDevice(
  context: UserContext,
  id: string,
): Promise<void> {
  requireFound(
    await repository.findUserSession(context.db, context.userId, id),
    'device',
  );
  await revokeSession(context, id);
}

export async function registerDevice(
  context: UserContext,
  input: NewDevice,
): Promise<DeviceRegistration> {
  const { db, now, userId, sessionId } = context;
  const device = await repository.upsertDevice(db, sessionId, input, now);
  if (!device) {
    throw new UnauthorizedError();
  }
  // An offline sign-out cannot revoke its session, so the installation's earlier sessions are revoked here.
  const replacedSessions = await repository.listReplacedSessions(
    db,
    context,
    input.pushToken,
  );
  for (const { id } of replacedSessions) {
    await revokeSession(context, id);
  }
  await assignSequenceNumbers(db, userId);
  const { cursor } = await repository.getCursorAt(
    db,
    userId,
    device.signedInAt,
  );
  return { ...device, cursor };
}
