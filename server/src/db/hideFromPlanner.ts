import { sql, type Sql } from './query.js';

/** With the value hidden, PostgreSQL reuses one plan of a prepared statement instead of planning each call. */
export function hideFromPlanner(instant: Date): Sql {
  return sql`(SELECT ${instant}::timestamptz)`;
}
