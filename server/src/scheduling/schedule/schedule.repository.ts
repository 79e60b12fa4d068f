import { empty, queryRow, sql, type Database } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import { addTime, type TimeRange } from '../../shared/time.js';
import {
  APPOINTMENT_COLUMNS,
  APPOINTMENT_JOINS,
} from '../appointments/appointments.repository.js';
import type { Appointment } from '../appointments/appointments.schemas.js';
import { selectBusyIntervals } from '../availability/availability.repository.js';
import { buildOverlapCondition } from '../availability/overlapCondition.js';
import type { WorkingTime } from '../workingHours/shifts.js';
import {
  buildWorkingTimeFields,
  selectFromDentists,
} from '../workingHours/workingHours.repository.js';
import type {
  Booking,
  ScheduleDentist,
  ScheduleQuery,
} from './schedule.schemas.js';
import { HAS_HEALTH_ALERT, selectAppointmentRows } from './schedule.sql.js';

function buildUnassignedCondition(clinicId: string, now: Date) {
  return sql`
    appointments.clinic_id = ${clinicId} AND appointments.starts_at > ${now}
    AND appointments.dentist_user_id IS NULL AND appointments.status = 'confirmed' AND NOT appointments.is_walk_in`;
}

interface ClinicDay {
  appointments: Appointment[];
  dentists: (Omit<ScheduleDentist, 'workingPeriods'> & WorkingTime)[];
  unassignedCount: number;
}

/** One statement, because this is the most frequent request of a clinic. */
export function getClinicDay(
  db: Database,
  clinicId: string,
  { date, range, dentistUserId }: ScheduleQuery & { range: TimeRange },
  now: Date,
): Promise<ClinicDay> {
  const { shifts, daysOff } = buildWorkingTimeFields(clinicId, {
    startDate: date,
    endDate: date,
  });
  const dentistCondition = dentistUserId
    ? sql`AND dentist_user_id = ${dentistUserId}`
    : empty;
  const appointments = selectAppointmentRows(
    sql`WHERE clinic_id = ${clinicId} AND ${buildOverlapCondition(range)} ${dentistCondition} ORDER BY starts_at, id`,
  );
  const columns = sql`
    ${appointments} AS appointments,
    coalesce(json_agg(json_build_object(
      'userId', users.id, 'displayName', display_name, 'shifts', ${shifts}, 'daysOff', ${daysOff},
      'busyElsewhere', ${selectBusyIntervals(range, sql`clinic_id <> ${clinicId}`)}
    ) ORDER BY display_name, users.id), '[]') AS dentists,
    (SELECT count(*)::int FROM appointments WHERE ${buildUnassignedCondition(clinicId, now)}) AS unassigned_count`;
  return queryRow(db, selectFromDentists(clinicId, columns));
}

export function listUnassignedAppointments(
  db: Database,
  clinicId: string,
  now: Date,
  page: PageQuery,
): Promise<Page<Appointment>> {
  return queryPage<Appointment>(
    db,
    {
      columns: APPOINTMENT_COLUMNS,
      from: sql`appointments ${APPOINTMENT_JOINS}`,
      where: buildUnassignedCondition(clinicId, now),
      sortKey: sql`starts_at`,
      sortKeySchema: instantSchema,
      id: sql`appointments.id`,
      direction: 'ASC',
    },
    page,
  );
}

/** Lists a dentist's appointments from the start of each clinic's current day, and the patients who are still present after midnight. */
export function listDentistBookings(
  db: Database,
  userId: string,
  now: Date,
  page: PageQuery,
): Promise<Page<Booking>> {
  return queryPage<Booking>(
    db,
    {
      columns: sql`
        ${APPOINTMENT_COLUMNS}, clinics.name AS clinic_name, clinics.time_zone, ${HAS_HEALTH_ALERT} AS has_health_alert`,
      from: sql`
        appointments ${APPOINTMENT_JOINS}
        JOIN organisations clinics ON clinics.id = appointments.clinic_id
        JOIN active_memberships memberships ON memberships.organisation_id = clinics.id AND memberships.user_id = dentist_user_id`,
      where: sql`
        dentist_user_id = ${userId} AND status <> 'cancelled'
        -- The first bound uses the index, and the second is exact.
        AND starts_at > ${addTime(now, { hours: -25 })}
        AND (
          starts_at >= date_trunc('day', ${now}::timestamptz, clinics.time_zone)
          OR (status = 'confirmed' AND arrived_at IS NOT NULL)
        )`,
      sortKey: sql`starts_at`,
      sortKeySchema: instantSchema,
      id: sql`appointments.id`,
      direction: 'ASC',
    },
    page,
  );
}
