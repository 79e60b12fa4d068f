import { empty, queryRows, sql, type Database } from '../../db/query.js';
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  type PageRow,
} from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import {
  APPOINTMENT_COLUMNS,
  APPOINTMENT_JOINS,
} from '../appointments/appointments.repository.js';
import type { Appointment } from '../appointments/appointments.schemas.js';

export async function listVisits(
  db: Database,
  patientId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Appointment>> {
  const before = decodeCursor(cursor, instantSchema);
  const rows = await queryRows<PageRow<Appointment>>(
    db,
    sql`
      SELECT ${APPOINTMENT_COLUMNS}, starts_at AS sort_key FROM appointments ${APPOINTMENT_JOINS}
      WHERE patient_id = ${patientId}
        ${before ? sql`AND (starts_at, appointments.id) < (${before.sortKey}, ${before.id})` : empty}
      ORDER BY starts_at DESC, appointments.id DESC
      LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}
