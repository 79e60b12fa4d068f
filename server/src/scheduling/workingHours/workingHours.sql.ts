import { sql, type Sql } from '../../db/query.js';

const DEFAULT_SHIFTS_JSON = JSON.stringify(
  [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
    weekday,
    start: '09:00',
    end: '17:00',
  })),
);

/** The `Shift[]` of an organisation. `organisationId` is a value or a column. */
export function selectOrganisationShifts(organisationId: string | Sql): Sql {
  return sql`coalesce(
    (SELECT shifts FROM active_weekly_hours weekly_hours WHERE weekly_hours.organisation_id = ${organisationId} AND dentist_user_id IS NULL),
    ${DEFAULT_SHIFTS_JSON}
  )`;
}
