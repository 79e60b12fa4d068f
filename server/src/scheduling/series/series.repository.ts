import { queryRows, sql, type Database } from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import {
  APPOINTMENT_COLUMNS,
  APPOINTMENT_JOINS,
} from '../appointments/appointments.repository.js';
import type { Appointment } from '../appointments/appointments.schemas.js';

export function listSeriesAppointments(
  db: Database,
  seriesId: string,
): Promise<Appointment[]> {
  return queryRows(
    db,
    sql`SELECT ${APPOINTMENT_COLUMNS} FROM appointments ${APPOINTMENT_JOINS} WHERE series_id = ${seriesId} ORDER BY starts_at`,
  );
}

/** Locks the booked visits that follow `appointmentId` in its series, and returns their ids, earliest first. */
export function lockLaterSeriesVisits(
  db: Database,
  appointmentId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      SELECT later.id FROM appointments
      JOIN appointments later ON later.series_id = appointments.series_id AND later.starts_at > appointments.starts_at
      WHERE appointments.id = ${appointmentId} AND later.status = 'confirmed'
      ORDER BY later.starts_at
      FOR NO KEY UPDATE OF later`,
  );
}
