import { queryRows, sql, type Database } from '../../db/query.js';

/** `ownerId` is the id of an organisation or a user. */
export function listOwnedFiles(
  db: Database,
  ownerId: string,
): Promise<{ id: string }[]> {
  return queryRows(
    db,
    sql`SELECT id FROM files WHERE ${ownerId} IN (organisation_id, user_id)`,
  );
}
