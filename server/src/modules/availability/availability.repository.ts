import {
  executeStatement,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type { TimeRange } from '../../shared/time.js';

/** Matches the rows of `appointments` that occupy part of `range`, through the exclusion constraint's index. */
export function buildBusyCondition(range: TimeRange): Sql {
  return sql`
    appointments.status IN ('confirmed', 'attended')
    AND tstzrange(appointments.starts_at, appointments.ends_at) && tstzrange(${range.start}, ${range.end})`;
}

/**
 * Serialises writes to one dentist's time until the transaction ends. The
 * exclusion constraint alone also prevents overlaps, but deadlocks under contention.
 */
export async function lockDentistTime(
  db: Database,
  dentistUserId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${dentistUserId}, 0))`,
  );
}

export interface BusyQuery {
  dentistUserId: string;
  range: TimeRange;
  /** The appointment being moved, whose own time counts as free. */
  ignoredAppointmentId: string | null;
}

function selectBusyIntervals({
  dentistUserId,
  range,
  ignoredAppointmentId,
}: BusyQuery): Sql {
  return sql`
    SELECT starts_at AS start, ends_at AS end FROM appointments
    WHERE dentist_user_id = ${dentistUserId} AND ${buildBusyCondition(range)}
      AND id IS DISTINCT FROM ${ignoredAppointmentId}`;
}

export function listBusyIntervals(
  db: Database,
  query: BusyQuery,
): Promise<{ start: string; end: string }[]> {
  return queryRows(db, sql`${selectBusyIntervals(query)} ORDER BY starts_at`);
}

export function getDentistState(
  db: Database,
  clinicId: string,
  query: BusyQuery,
): Promise<{ treatsPatients: boolean; isBusy: boolean }> {
  return queryRow(
    db,
    sql`
      SELECT
        EXISTS (
          SELECT 1 FROM memberships
          WHERE organisation_id = ${clinicId} AND user_id = ${query.dentistUserId} AND treats_patients
        ) AS treats_patients,
        EXISTS (${selectBusyIntervals(query)}) AS is_busy`,
  );
}
