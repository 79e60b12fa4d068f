import { sql, type Sql } from './query.js';

/** Formats a timestamptz column inside a JSON value as the API's other instants are formatted. */
export function formatJsonInstant(column: Sql): Sql {
  return sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
