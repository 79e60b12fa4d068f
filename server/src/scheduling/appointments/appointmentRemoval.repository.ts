import { sql, type Database } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';

/** Returns the ids of the cancelled appointments. */
export function cancelFutureAppointments(
  db: Database,
  clinicId: string,
  now: Date,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      UPDATE appointments SET status = 'cancelled', patient_confirmed = false, arrived_at = NULL, seated_at = NULL
      WHERE clinic_id = ${clinicId} AND starts_at > ${now} AND status = 'confirmed'
      RETURNING id`,
  );
}
