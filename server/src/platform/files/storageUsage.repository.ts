import {
  executeStatement,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import type { FileOwner } from './files.schemas.js';

const SELECT_TOTAL_SIZE = sql`SELECT coalesce(sum(size + overhead_size), 0)::float8 FROM files`;

/** Returns the bytes that the user has uploaded, and those that the owning organisation holds. */
export function getStorageUsage(
  db: Database,
  userId: string,
  { organisationId }: FileOwner,
): Promise<{ userSize: number; organisationSize: number }> {
  return queryRow(
    db,
    sql`
      SELECT
        (${SELECT_TOTAL_SIZE} WHERE uploaded_by_user_id = ${userId}) AS user_size,
        (${SELECT_TOTAL_SIZE} WHERE organisation_id = ${organisationId ?? null}) AS organisation_size`,
  );
}

/** Serialises the transactions that add to either total of `getStorageUsage`. */
export async function lockStorageUsage(
  db: Database,
  userId: string,
  { organisationId }: FileOwner,
): Promise<void> {
  for (const id of organisationId ? [organisationId, userId] : [userId]) {
    await executeStatement(
      db,
      sql`SELECT pg_advisory_xact_lock(hashtextextended(${`storage ${id}`}, 0))`,
    );
  }
}
