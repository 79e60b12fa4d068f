import { queryRows, sql, type Database } from '../../db/query.js';
import { getLocalDate } from '../../shared/time.js';
import { addDays, type WorkingTime } from './shifts.js';

export interface SavedHours extends WorkingTime {
  id: string;
  timeZone: string;
}

/** Returns no row for an organisation that never saved its hours. */
export function listSavedHours(
  db: Database,
  organisationIds: string[],
  now: Date,
): Promise<SavedHours[]> {
  // Two days cover every time zone, and a shift that began on the previous day.
  const earliestDate = addDays(getLocalDate(now, 'UTC'), -2);
  return queryRows(
    db,
    sql`
      SELECT id, time_zone, shifts,
        (
          SELECT coalesce(json_agg(json_build_object('startDate', start_date, 'endDate', end_date)), '[]')
          FROM active_days_off
          WHERE clinic_id = organisations.id AND dentist_user_id IS NULL AND end_date >= ${earliestDate}
        ) AS days_off
      FROM active_weekly_hours JOIN organisations ON id = organisation_id
      WHERE organisation_id = ANY(${organisationIds}) AND dentist_user_id IS NULL`,
  );
}
