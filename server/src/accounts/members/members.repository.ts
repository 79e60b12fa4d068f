import { queryRows, sql, type Database } from '../../db/query.js';
import type { Member } from './members.schemas.js';

export function listMembers(
  db: Database,
  organisationId: string,
): Promise<Member[]> {
  return queryRows(
    db,
    sql`
      SELECT user_id, display_name, role, treats_patients
      FROM memberships
      JOIN users ON users.id = memberships.user_id
      WHERE organisation_id = ${organisationId}
      ORDER BY display_name, user_id`,
  );
}
