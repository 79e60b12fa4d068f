import { executeStatement, sql, type Database } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';

// The code that Unicode's locale data uses for an unknown region.
const UNKNOWN_COUNTRY = 'ZZ';

export async function updateDeletionRequest(
  db: Database,
  userId: string,
  requestedAt: Date | null,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE users SET deletion_requested_at = ${requestedAt} WHERE id = ${userId}`,
  );
}

export function listDueUserIds(
  db: Database,
  requestCutoff: Date,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT id FROM users WHERE deletion_requested_at <= ${requestCutoff} ORDER BY deletion_requested_at`,
  );
}

/** Returns false when a concurrent sign-in has cancelled the deletion. */
export async function lockDueUser(
  db: Database,
  userId: string,
  requestCutoff: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`SELECT FROM users WHERE id = ${userId} AND deletion_requested_at <= ${requestCutoff} FOR NO KEY UPDATE`,
  );
  return rowCount === 1;
}

/**
 * Replaces the row with an anonymous one of the same id. The DELETE follows every cascading
 * foreign key. The other foreign keys are checked after the statement, and find the new row.
 */
export async function anonymizeUser(
  db: Database,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH erased AS (DELETE FROM users WHERE id = ${userId} RETURNING id)
      INSERT INTO users (id, locale, country) SELECT id, 'en', ${UNKNOWN_COUNTRY} FROM erased`,
  );
}
