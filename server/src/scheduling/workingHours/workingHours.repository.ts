import {
  executeStatement,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { addDays, type DateRange } from './shifts.js';
import type {
  DentistHours,
  Shift,
  WorkingHours,
} from './workingHours.schemas.js';
import { selectOrganisationShifts } from './workingHours.sql.js';

/** Joins the members of `clinicId` who treat patients with `users` and with their own `weekly_hours`. */
export function selectFromDentists(clinicId: string, columns: Sql): Sql {
  return sql`
    SELECT ${columns} FROM active_memberships memberships
    JOIN users ON users.id = memberships.user_id
    LEFT JOIN active_weekly_hours weekly_hours
      ON weekly_hours.organisation_id = memberships.organisation_id AND weekly_hours.dentist_user_id = users.id
    WHERE memberships.organisation_id = ${clinicId} AND treats_patients`;
}

/** `selectFromDentists` without those who have asked to delete their account. */
export function selectFromBookableDentists(
  clinicId: string,
  columns: Sql,
): Sql {
  return sql`${selectFromDentists(clinicId, columns)} AND deletion_requested_at IS NULL`;
}

export function listBookableDentistIds(
  db: Database,
  clinicId: string,
): Promise<string[]> {
  return queryColumn(db, selectFromBookableDentists(clinicId, sql`users.id`));
}

/** The fields of `WorkingTime` during the dates, as expressions for `selectFromDentists`. */
export function buildWorkingTimeFields(
  clinicId: string,
  { startDate, endDate }: DateRange,
) {
  return {
    // A dentist who has asked to delete their account has no working time.
    shifts: sql`
      CASE WHEN deletion_requested_at IS NULL THEN coalesce(weekly_hours.shifts, ${selectOrganisationShifts(clinicId)}) ELSE '[]' END`,
    // The day before counts, because its shifts can run past midnight.
    daysOff: sql`(
      SELECT coalesce(json_agg(json_build_object('startDate', start_date, 'endDate', end_date)), '[]')
      FROM active_days_off
      WHERE clinic_id = ${clinicId} AND end_date >= ${addDays(startDate, -1)} AND start_date <= ${endDate}
        AND (dentist_user_id IS NULL OR dentist_user_id = users.id)
    )`,
  };
}

function selectShiftsVersion(
  organisationId: string,
  dentistUserId: string | null,
): Sql {
  return sql`coalesce((
    SELECT version FROM active_weekly_hours
    WHERE organisation_id = ${organisationId} AND dentist_user_id IS NOT DISTINCT FROM ${dentistUserId}
  ), 0)`;
}

export function getShiftsVersion(
  db: Database,
  organisationId: string,
  dentistUserId: string | null,
): Promise<{ version: number }> {
  return queryRow(
    db,
    sql`SELECT ${selectShiftsVersion(organisationId, dentistUserId)} AS version`,
  );
}

export function getOrganisationHours(
  db: Database,
  organisationId: string,
): Promise<Pick<WorkingHours, 'shifts' | 'version'>> {
  return queryRow(
    db,
    sql`SELECT ${selectOrganisationShifts(organisationId)} AS shifts, ${selectShiftsVersion(organisationId, null)} AS version`,
  );
}

export function listDentistHours(
  db: Database,
  clinicId: string,
): Promise<DentistHours[]> {
  return queryRows(
    db,
    sql`${selectFromDentists(clinicId, sql`user_id, display_name, shifts, coalesce(weekly_hours.version, 0) AS version`)} ORDER BY display_name, user_id`,
  );
}

export async function upsertShifts(
  db: Database,
  organisationId: string,
  dentistUserId: string | null,
  shifts: Shift[],
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO weekly_hours (organisation_id, dentist_user_id, shifts)
      VALUES (${organisationId}, ${dentistUserId}, ${JSON.stringify(shifts)})
      ON CONFLICT (organisation_id, dentist_user_id) DO UPDATE SET shifts = excluded.shifts`,
  );
}

export async function deleteDentistShifts(
  db: Database,
  clinicId: string,
  dentistUserId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM weekly_hours WHERE organisation_id = ${clinicId} AND dentist_user_id = ${dentistUserId}`,
  );
}
