import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import type { OrganisationType, Role } from '../../shared/roles.js';
import { instantSchema } from '../../shared/schemas.js';
import type { NewNotification, Notification } from './notifications.schemas.js';

export const NOTIFICATION_COLUMNS = sql`id, code, record_id, organisation_id, params, created_at, read_at`;

export interface Recipients {
  userIds: string[];
  organisationId: string | null;
}

/**
 * Locks the memberships and their organisation against deletion until the transaction ends. Skips those
 * that a concurrent transaction is deleting, because waiting for it could deadlock.
 */
export function lockMemberRoles(
  db: Database,
  organisationId: string,
): Promise<{ userId: string; role: Role; type: OrganisationType }[]> {
  return queryRows(
    db,
    sql`
      SELECT user_id, role, type FROM active_memberships memberships
      JOIN organisations ON organisations.id = memberships.organisation_id
      WHERE organisation_id = ${organisationId} AND NOT deleted
      FOR KEY SHARE OF memberships, organisations SKIP LOCKED`,
  );
}

/** Skips an erased user, who has no phone or email. The lock waits for an erasure that is in progress. */
export async function insertNotifications(
  db: Database,
  { userIds, organisationId }: Recipients,
  {
    code,
    recordId,
    params,
    patientId = null,
    namedOrganisationId = null,
  }: NewNotification,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO notifications (user_id, organisation_id, patient_id, named_organisation_id, code, record_id, params, created_at)
      SELECT id, ${organisationId}, ${patientId}, ${namedOrganisationId},
        ${code}, ${recordId}, ${JSON.stringify(params)}, ${now}
      FROM users WHERE id = ANY(${userIds}) AND coalesce(phone, email) IS NOT NULL
      FOR KEY SHARE`,
  );
}

export function listInbox(
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<Notification>> {
  return queryPage<Notification>(
    db,
    {
      columns: NOTIFICATION_COLUMNS,
      from: sql`notifications`,
      where: sql`user_id = ${userId}`,
      sortKey: sql`created_at`,
      sortKeySchema: instantSchema,
      tieBreaker: sql`insertion_order`,
      direction: 'DESC',
    },
    page,
  );
}

export function markRead(
  db: Database,
  userId: string,
  id: string,
  now: Date,
): Promise<Notification | undefined> {
  return queryOptionalRow(
    db,
    sql`
      UPDATE notifications SET read_at = coalesce(read_at, ${now})
      WHERE user_id = ${userId} AND id = ${id}
      RETURNING ${NOTIFICATION_COLUMNS}`,
  );
}

export async function markAllRead(
  db: Database,
  userId: string,
  now: Date,
): Promise<void> {
  // Locks the rows in the same order as assignSequenceNumbers, so that the two cannot deadlock.
  await executeStatement(
    db,
    sql`
      UPDATE notifications SET read_at = ${now}
      WHERE id IN (
        SELECT id FROM notifications WHERE user_id = ${userId} AND read_at IS NULL
        ORDER BY insertion_order FOR UPDATE
      )`,
  );
}

export async function deleteNotificationsBefore(
  db: Database,
  instant: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM notifications WHERE created_at < ${instant}`,
  );
}

/** Returns the user id of each deleted notification. */
export function deleteNotifications(
  db: Database,
  condition: Sql,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`DELETE FROM notifications WHERE ${condition} RETURNING user_id`,
  );
}
