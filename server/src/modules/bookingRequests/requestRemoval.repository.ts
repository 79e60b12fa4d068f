import { queryRows, sql, type Database } from '../../db/query.js';

/** Returns the ids of the users whose requests were cancelled. */
export async function cancelPendingRequests(
  db: Database,
  clinicId: string,
): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    db,
    sql`
      UPDATE booking_requests SET status = 'cancelled'
      WHERE clinic_id = ${clinicId} AND status = 'requested'
      RETURNING user_id`,
  );
  return rows.map(row => row.userId);
}
