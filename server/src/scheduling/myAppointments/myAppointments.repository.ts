import { queryOptionalRow, sql, type Database } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { PATIENT_CLINIC_JSON } from '../../records/index.js';
import { instantSchema } from '../../shared/schemas.js';
import type { MyAppointment } from './myAppointments.schemas.js';

const COLUMNS = sql`
  appointments.id, appointments.clinic_id, dentists.display_name AS dentist_name,
  appointments.starts_at AS start, appointments.duration_min, appointments.reason, appointments.prep_notes,
  appointments.status, appointments.patient_confirmed,
  appointments.arrived_at, appointments.version,
  viewers.dependant_id, dependants.name AS dependant_name, ${PATIENT_CLINIC_JSON} AS clinic`;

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
      columns: COLUMNS,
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
): Promise<MyAppointment | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${COLUMNS} FROM ${JOINED_APPOINTMENTS} WHERE viewers.user_id = ${userId} AND viewers.appointment_id = ${id}`,
  );
}
