import type { UserContext } from '../../context.js';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { Device, NewDevice } from './devices.schemas.js';

type Session = Pick<UserContext, 'userId' | 'sessionId'>;

function buildDeviceColumns(currentSessionId: string) {
  return sql`
    sessions.id, platform, coalesce(name, '') AS name, sessions.created_at AS signed_in_at,
    coalesce(last_opened_at, sessions.created_at) AS last_opened_at, sessions.id = ${currentSessionId} AS is_current`;
}

/** Returns undefined when the session has ended. */
export function upsertDevice(
  db: Database,
  sessionId: string,
  { pushToken, platform, name = '' }: NewDevice,
  now: Date,
): Promise<Device | undefined> {
  return queryOptionalRow(
    db,
    sql`
      WITH device AS (
        INSERT INTO devices (session_id, push_token, platform, name, last_opened_at)
        SELECT id, ${pushToken}, ${platform}, ${name}, ${now} FROM sessions WHERE id = ${sessionId} FOR KEY SHARE
        ON CONFLICT (session_id) DO UPDATE SET push_token = excluded.push_token, platform = excluded.platform,
          name = excluded.name, last_opened_at = excluded.last_opened_at
        RETURNING *
      )
      SELECT ${buildDeviceColumns(sessionId)} FROM device JOIN sessions ON sessions.id = device.session_id`,
  );
}

/** Lists every unexpired session, including those that have not registered a device. */
export function listDevices(
  db: Database,
  { userId, sessionId }: Session,
  now: Date,
  page: PageQuery,
): Promise<Page<Device>> {
  return queryPage<Device>(
    db,
    {
      columns: buildDeviceColumns(sessionId),
      from: sql`
        sessions
        LEFT JOIN devices ON devices.session_id = sessions.id`,
      where: sql`user_id = ${userId} AND expires_at > ${now}`,
      sortKey: sql`sessions.created_at`,
      sortKeySchema: instantSchema,
      id: sql`sessions.id`,
      direction: 'DESC',
    },
    page,
  );
}

export function findUserSession(
  db: Database,
  userId: string,
  id: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT id FROM sessions WHERE user_id = ${userId} AND id = ${id}`,
  );
}

export function listReplacedSessions(
  db: Database,
  { userId, sessionId }: Session,
  pushToken: string,
): Promise<{ id: string }[]> {
  return queryRows(
    db,
    sql`
      SELECT id FROM sessions
      JOIN devices ON devices.session_id = sessions.id
      WHERE user_id = ${userId} AND id <> ${sessionId} AND push_token = ${pushToken}`,
  );
}

/** Returns the long poll cursor that precedes every numbered notification created from `instant` on. */
export function getCursorAt(
  db: Database,
  userId: string,
  instant: string,
): Promise<{ cursor: string }> {
  return queryRow(
    db,
    sql`
      SELECT coalesce(
        min(sequence_number) FILTER (WHERE created_at >= ${instant}) - 1, max(sequence_number), 0
      )::text AS cursor
      FROM notifications WHERE user_id = ${userId}`,
  );
}
