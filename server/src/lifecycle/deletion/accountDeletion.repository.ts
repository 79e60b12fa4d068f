import { executeStatement, sql, type Database } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';

export function listDueUserIds(
  db: Database,
  requestCutoff: Date,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT id FROM users WHERE deletion_requested_at <= ${requestCutoff} ORDER BY deletion_requested_at`,
  );
}

/**
 * Returns false when a concurrent sign-in has cancelled the deletion. FOR UPDATE also waits for
 * each transaction that has inserted a row referring to the user, so that the erasure sees that row.
 */
export async function lockDueUser(
  db: Database,
  userId: string,
  requestCutoff: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`SELECT FROM users WHERE id = ${userId} AND deletion_requested_at <= ${requestCutoff} FOR UPDATE`,
  );
  return rowCount === 1;
}
