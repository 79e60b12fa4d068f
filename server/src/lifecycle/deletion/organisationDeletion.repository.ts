import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type { DeletedOrganisation } from './deletion.schemas.js';

interface DeletionRow {
  organisationId: string;
  completesAt: Date;
  wasPublished: boolean;
  accountUserId: string | null;
}

function buildRestorableCondition(userId: string, now: Date): Sql {
  // eslint-disable-next-line no-restricted-syntax -- active_memberships hides the owners of a deleted organisation.
  const ownedIds = sql`SELECT organisation_id FROM memberships WHERE user_id = ${userId} AND role = 'owner'`;
  return sql`completes_at > ${now} AND organisation_id IN (${ownedIds})`;
}

function buildDueCondition(now: Date): Sql {
  return sql`completes_at <= ${now} AND account_user_id IS NULL`;
}

export async function insertDeletion(
  db: Database,
  row: DeletionRow,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO organisation_deletions (organisation_id, completes_at, was_published, account_user_id)
      VALUES (${row.organisationId}, ${row.completesAt}, ${row.wasPublished}, ${row.accountUserId})`,
  );
}

export function listRestorableOrganisations(
  db: Database,
  userId: string,
  now: Date,
): Promise<DeletedOrganisation[]> {
  return queryRows(
    db,
    sql`
      SELECT id, type, name, completes_at
      FROM organisation_deletions
      JOIN organisations ON organisations.id = organisation_id
      WHERE ${buildRestorableCondition(userId, now)}
      ORDER BY completes_at, id`,
  );
}

export function listDeletionsWithAccount(
  db: Database,
  userId: string,
): Promise<Pick<DeletionRow, 'organisationId'>[]> {
  return queryRows(
    db,
    sql`SELECT organisation_id FROM organisation_deletions WHERE account_user_id = ${userId}`,
  );
}

export function listDueOrganisationIds(
  db: Database,
  now: Date,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT organisation_id FROM organisation_deletions WHERE ${buildDueCondition(now)} ORDER BY completes_at`,
  );
}

/** Deletes the row in `organisation_deletions` if `userId` is an owner and `completes_at` is after `now`. */
export function claimRestorableDeletion(
  db: Database,
  organisationId: string,
  userId: string,
  now: Date,
): Promise<Pick<DeletionRow, 'wasPublished'> | undefined> {
  return queryOptionalRow(
    db,
    sql`
      DELETE FROM organisation_deletions
      WHERE organisation_id = ${organisationId} AND ${buildRestorableCondition(userId, now)}
      RETURNING was_published`,
  );
}

/** Deletes the row in `organisation_deletions` if the erasure is due, and returns whether it did. */
export async function claimDueDeletion(
  db: Database,
  organisationId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`DELETE FROM organisation_deletions WHERE organisation_id = ${organisationId} AND ${buildDueCondition(now)}`,
  );
  return rowCount === 1;
}

/** Lists the members and the linked users of an organisation that is not deleted. */
export function listOrganisationUserIds(
  db: Database,
  organisationId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      SELECT user_id FROM active_memberships WHERE organisation_id = ${organisationId}
      UNION
      SELECT user_id FROM active_patient_links WHERE clinic_id = ${organisationId}`,
  );
}

/** Clears `account_user_id`, so that the job can erase the organisations that were deleted with this account. */
export async function detachDeletionsFromAccount(
  db: Database,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE organisation_deletions SET account_user_id = NULL WHERE account_user_id = ${userId}`,
  );
}

export async function countRows(db: Database, query: Sql): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    sql`SELECT count(*)::integer FROM (${query}) records`,
  );
  return count;
}
