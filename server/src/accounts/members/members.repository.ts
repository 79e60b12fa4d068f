import {
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { Member } from './members.schemas.js';

export function listMembers(
  db: Database,
  organisationId: string,
): Promise<Member[]> {
  return queryRows(
    db,
    sql`
      SELECT user_id, display_name, role, treats_patients, memberships.version,
        deletion_requested_at IS NOT NULL AS is_leaving
      FROM active_memberships memberships
      JOIN users ON users.id = memberships.user_id
      WHERE organisation_id = ${organisationId}
      ORDER BY display_name, user_id`,
  );
}

/** Returns whether the member treats patients, and keeps the membership until the transaction ends. */
export async function lockDentistMembership(
  db: Database,
  clinicId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`
      SELECT 1 FROM active_memberships memberships
      WHERE organisation_id = ${clinicId} AND user_id = ${userId} AND treats_patients
      FOR KEY SHARE`,
  );
  return rowCount > 0;
}
