import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type { DaysOff, DaysOffInput } from './workingHours.schemas.js';

/** Reads `DaysOff` from `source`, which has the columns of `days_off`. */
function selectDaysOff(source: Sql, now: Date): Sql {
  return sql`
    SELECT days.id, days.version, days.dentist_user_id, users.display_name AS dentist_name, start_date, end_date, note, (
      SELECT count(*)::int FROM appointments
      WHERE appointments.clinic_id = days.clinic_id AND status = 'confirmed' AND starts_at > ${now}
        AND starts_at >= start_date::timestamp AT TIME ZONE clinics.time_zone
        AND starts_at < (end_date + 1)::timestamp AT TIME ZONE clinics.time_zone
        AND (days.dentist_user_id IS NULL OR appointments.dentist_user_id = days.dentist_user_id)
    ) AS appointment_count
    FROM ${source} days
    JOIN organisations clinics ON clinics.id = days.clinic_id
    LEFT JOIN users ON users.id = days.dentist_user_id`;
}

export function listUpcomingDaysOff(
  db: Database,
  clinicId: string,
  today: string,
  now: Date,
): Promise<DaysOff[]> {
  return queryRows(
    db,
    sql`
      ${selectDaysOff(sql`active_days_off`, now)}
      WHERE days.clinic_id = ${clinicId} AND end_date >= ${today}
      ORDER BY start_date, days.id`,
  );
}

export function insertDaysOff(
  db: Database,
  clinicId: string,
  { dentistUserId, startDate, endDate, note }: DaysOffInput,
  now: Date,
): Promise<DaysOff> {
  return queryRow(
    db,
    sql`
      WITH inserted AS (
        INSERT INTO days_off (clinic_id, dentist_user_id, start_date, end_date, note)
        VALUES (${clinicId}, ${dentistUserId}, ${startDate}, ${endDate}, ${note})
        RETURNING *
      )
      ${selectDaysOff(sql`inserted`, now)}`,
  );
}

export function lockDaysOff(
  db: Database,
  clinicId: string,
  id: string,
): Promise<Pick<DaysOff, 'version'> | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT version FROM active_days_off WHERE clinic_id = ${clinicId} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

export function updateDaysOff(
  db: Database,
  clinicId: string,
  {
    id,
    dentistUserId,
    startDate,
    endDate,
    note,
  }: DaysOffInput & { id: string },
  now: Date,
): Promise<DaysOff | undefined> {
  return queryOptionalRow(
    db,
    sql`
      WITH updated AS (
        UPDATE days_off
        SET dentist_user_id = ${dentistUserId}, start_date = ${startDate}, end_date = ${endDate}, note = ${note}
        WHERE clinic_id = ${clinicId} AND id = ${id}
        RETURNING *
      )
      ${selectDaysOff(sql`updated`, now)}`,
  );
}

/** Returns whether the row existed. */
export async function deleteDaysOff(
  db: Database,
  clinicId: string,
  id: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    sql`DELETE FROM days_off WHERE clinic_id = ${clinicId} AND id = ${id}`,
  );
  return rowCount > 0;
}
