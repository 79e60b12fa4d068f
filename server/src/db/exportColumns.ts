// SQL expressions that put a name beside an id, so that a CSV file can be read on its own.
import { sql, type Sql } from './query.js';

export function buildUserName(idColumn: Sql): Sql {
  return sql`(SELECT named.display_name FROM users named WHERE named.id = ${idColumn})`;
}

export function buildOrganisationName(idColumn: Sql): Sql {
  return sql`(SELECT named.name FROM organisations named WHERE named.id = ${idColumn})`;
}

export const PATIENT_COLUMNS = sql`patient_id, (SELECT named.name FROM patients named WHERE named.id = patient_id) AS patient`;

export const DEPENDANT_COLUMN = sql`(SELECT named.name FROM dependants named WHERE named.id = dependant_id) AS dependant`;
