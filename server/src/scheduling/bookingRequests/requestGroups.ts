// A request is a group of rows in `booking_requests`, one for each family member. The API gives it the id
// and the person fields of its first row, and lists the other rows as `companions`.
import { sql, type Sql } from '../../db/query.js';

export const DEFAULT_DURATION_MIN = 30;

/** Matches the row of `requests` that represents its group. Removing a dependant can delete row 0. */
export const IS_FIRST_MEMBER = sql`(
  requests.member_index = 0 OR NOT EXISTS (
    SELECT FROM active_booking_requests earlier
    WHERE earlier.group_id = requests.group_id AND earlier.member_index < requests.member_index
  )
)`;

/** Matches every row of `requests` that belongs to the request `id`. */
export function buildGroupCondition(id: string): Sql {
  return sql`requests.group_id = (SELECT group_id FROM active_booking_requests WHERE id = ${id})`;
}

/** The `people` column of a query: one JSON object for each row of the group. */
export interface PeopleColumn<Person> {
  people: [Person, ...Person[]];
}

export function listPeople<Person>(
  request: NoInfer<Person> & { companions: Person[] },
): Person[] {
  return [request, ...request.companions];
}
