import {
  queryOptionalRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { PATIENT_CLINIC_JSON } from '../../records/index.js';
import { instantSchema } from '../../shared/schemas.js';
import type { MyAppointment } from './myAppointments.schemas.js';

function buildColumns(now: Date): Sql {
  return sql`
    appointments.id, appointments.clinic_id, appointments.dentist_user_id, dentists.display_name AS dentist_name,
    appointments.starts_at AS start, appointments.duration_min, appointments.reason, appointments.prep_notes,
    appointments.status, appointments.patient_confirmed,
    appointments.arrived_at, appointments.version,
    viewers.dependant_id, dependants.name AS dependant_name, ${PATIENT_CLINIC_JSON} AS clinic,
    EXISTS (
      SELECT FROM active_booking_requests requests
      WHERE requests.moved_appointment_id = appointments.id AND requests.user_id = viewers.user_id
        AND requests.status = 'requested' AND requests.expires_at > ${now}
    ) AS is_move_requested`;
}

const JOINED_APPOINTMENTS = sql`
  appointment_viewers viewers
  JOIN appointments ON appointments.id = viewers.appointment_id
  JOIN organisations clinics ON clinics.id = appointments.clinic_id
  LEFT JOIN users dentists ON dentists.id = appointments.dentist_user_id
  LEFT JOIN dependants ON dependants.id = viewers.dependant_id`;

export function listUpcomingAppointments(
  db: Database,
  userId: string,
  page: PageQuery,
  now: Date,
): Promise<Page<MyAppointment>> {
  return queryPage<MyAppointment>(
    db,
    {
      columns: buildColumns(now),
      from: JOINED_APPOINTMENTS,
      where: sql`viewers.user_id = ${userId} AND appointments.ends_at > ${now}`,
      sortKey: sql`appointments.starts_at`,
      sortKeySchema: instantSchema,
      id: sql`appointments.id`,
      direction: 'ASC',
    },
    page,
  );
}

export function findMyAppointment(
  db: Database,
  userId: string,
  id: string,
  now: Date,
): Promise<MyAppointment | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${buildColumns(now)} FROM ${JOINED_APPOINTMENTS} WHERE viewers.user_id = ${userId} AND viewers.appointment_id = ${id}`,
  );
}
