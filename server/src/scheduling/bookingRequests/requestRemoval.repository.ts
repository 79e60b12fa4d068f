import { sql, type Database } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';

/** Returns the ids of the users whose requests were cancelled. */
export function cancelPendingRequests(
  db: Database,
  clinicId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      UPDATE booking_requests SET status = 'cancelled'
      WHERE clinic_id = ${clinicId} AND status = 'requested'
      RETURNING user_id`,
  );
}
