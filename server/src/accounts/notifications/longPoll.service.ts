import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream';
import type { ChangeBatch } from '../../changes/changes.schemas.js';
import { readChanges } from '../../changes/readChanges.js';
import type { UserContext } from '../../context.js';
import { UnauthorizedError } from '../../http/errors.js';
import * as repository from './longPoll.repository.js';
import type { NotificationBatch, PollQuery } from './notifications.schemas.js';
import { PushSubscription } from './PushSubscription.js';

async function readNotifications(
  { db, userId, sessionId }: UserContext,
  cursor = '0',
): Promise<Omit<NotificationBatch, keyof ChangeBatch>> {
  const state = await repository.findInboxState(db, sessionId);
  if (!state) {
    throw new UnauthorizedError();
  }
  const { unreadCount, lastSequenceNumber, hasUnnumbered } = state;
  // A cursor is ahead of the counter after the database has been restored from a backup.
  const position = Math.min(Number(cursor), lastSequenceNumber);
  if (hasUnnumbered) {
    await repository.assignSequenceNumbers(db, userId);
  }
  const rows =
    hasUnnumbered || position < lastSequenceNumber
      ? await repository.listNotificationsAfter(db, userId, position)
      : [];
  return {
    items: rows.map(({ sequenceNumber, ...notification }) => notification),
    nextCursor: String(rows.at(-1)?.sequenceNumber ?? position),
    unreadCount,
  };
}

function hasUpdates(
  batch: NotificationBatch,
  { changeCursor, unreadCount }: PollQuery,
): boolean {
  const isCountStale =
    unreadCount !== undefined && unreadCount !== batch.unreadCount;
  const isDataStale =
    changeCursor !== undefined &&
    (batch.needsRefetch || batch.changes.length > 0);
  return batch.items.length > 0 || isCountStale || isDataStale;
}

async function waitForBatch(
  context: UserContext,
  query: PollQuery,
  subscription: PushSubscription,
): Promise<NotificationBatch> {
  let batch: NotificationBatch;
  do {
    // The promise is created before the database read, so that a push during the read resolves it.
    const wakeUp = subscription.waitForWakeUp();
    batch = {
      ...(await readNotifications(context, query.cursor)),
      ...(await readChanges(context, query.changeCursor)),
    };
    if (hasUpdates(batch, query) || !subscription.isOpen) {
      break;
    }
    await wakeUp;
  } while (subscription.isOpen);
  return batch;
}

/** A waiting poll holds a timer and a listener, and no database connection. */
export async function pollNotifications(
  context: UserContext,
  query: PollQuery,
  response: ServerResponse,
): Promise<NotificationBatch> {
  const subscription = new PushSubscription(
    context.dependencies.pushGateway,
    context.userId,
    query.waitSeconds * 1000,
  );
  // Called once the response has been sent, or the client has disconnected.
  finished(response, () => subscription.close());
  return waitForBatch(context, query, subscription);
}
