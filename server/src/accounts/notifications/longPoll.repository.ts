import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { NOTIFICATION_COLUMNS } from './notifications.repository.js';
import type { Notification } from './notifications.schemas.js';

const MAX_BATCH_SIZE = 100;

interface InboxState {
  unreadCount: number;
  lastSequenceNumber: number;
  hasUnnumbered: boolean;
}

/** Returns undefined when the session has ended. */
export function findInboxState(
  db: Database,
  sessionId: string,
): Promise<InboxState | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT
        (SELECT count(*)::int FROM notifications WHERE user_id = sessions.user_id AND read_at IS NULL) AS unread_count,
        coalesce(last_sequence_number, 0) AS last_sequence_number,
        EXISTS (
          SELECT 1 FROM notifications WHERE user_id = sessions.user_id AND sequence_number IS NULL
        ) AS has_unnumbered
      FROM sessions
      LEFT JOIN notification_counters ON notification_counters.user_id = sessions.user_id
      WHERE sessions.id = ${sessionId}`,
  );
}

/**
 * Assigns sequence numbers to the user's committed notifications. The counter row stays locked until
 * the numbers are committed, so a cursor never skips a row. The long poll assigns them, because the
 * transactions that insert notifications could deadlock on the counters.
 */
export async function assignSequenceNumbers(
  db: Database,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH unnumbered AS (
        SELECT id, insertion_order FROM notifications
        WHERE user_id = ${userId} AND sequence_number IS NULL
        ORDER BY insertion_order FOR UPDATE
      ), counter AS (
        INSERT INTO notification_counters (user_id, last_sequence_number)
        SELECT ${userId}, count(*) FROM unnumbered
        ON CONFLICT (user_id) DO UPDATE
        SET last_sequence_number = notification_counters.last_sequence_number + excluded.last_sequence_number
        RETURNING last_sequence_number
      ), numbered AS (
        SELECT id, last_sequence_number + 1 - row_number() OVER (ORDER BY insertion_order DESC) AS sequence_number
        FROM unnumbered, counter
      )
      UPDATE notifications SET sequence_number = numbered.sequence_number
      FROM numbered WHERE notifications.id = numbered.id`,
  );
}

export function listNotificationsAfter(
  db: Database,
  userId: string,
  sequenceNumber: number,
): Promise<(Notification & { sequenceNumber: number })[]> {
  return queryRows(
    db,
    sql`
      SELECT ${NOTIFICATION_COLUMNS}, sequence_number FROM notifications
      WHERE user_id = ${userId} AND sequence_number > ${sequenceNumber}
      ORDER BY sequence_number
      LIMIT ${MAX_BATCH_SIZE}`,
  );
}
