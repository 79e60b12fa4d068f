import { queryRows, sql, type Database } from '../../db/query.js';

/** Returns the ids of the cancelled appointments. */
export async function cancelFutureAppointments(
  db: Database,
  clinicId: string,
  now: Date,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`
      UPDATE appointments SET status = 'cancelled', patient_confirmed = false, arrived_at = NULL
      WHERE clinic_id = ${clinicId} AND starts_at > ${now} AND status = 'confirmed'
      RETURNING id`,
  );
  return rows.map(row => row.id);
}
