// SQL fragments of the export queries. Most put a name beside an id, so that a CSV file can be read on its own.
import { sql, type Sql } from './query.js';

export function buildUserName(idColumn: Sql): Sql {
  return sql`(SELECT named.display_name FROM users named WHERE named.id = ${idColumn})`;
}

export function buildOrganisationName(idColumn: Sql): Sql {
  return sql`(SELECT named.name FROM organisations named WHERE named.id = ${idColumn})`;
}

export const PATIENT_NAME_COLUMNS = sql`patient_id, (SELECT named.name FROM patients named WHERE named.id = patient_id) AS patient`;

export const DEPENDANT_COLUMN = sql`(SELECT named.name FROM dependants named WHERE named.id = dependant_id) AS dependant`;

export const DENTIST_COLUMN = sql`${buildUserName(sql`dentist_user_id`)} AS dentist`;
export const LAST_UPDATE_COLUMNS = sql`updated_at, ${buildUserName(sql`updated_by_user_id`)} AS updated_by`;

export const CLINIC_COLUMN = sql`${buildOrganisationName(sql`clinic_id`)} AS clinic`;

/** The first column of patients.csv and products.csv, by which the importer recognises them. */
export const RECORD_ID_COLUMN = 'cuspline_id';

/** Matches the rows whose `patient_id` is linked to the user. */
export function buildLinkedCondition(userId: string): Sql {
  return sql`patient_id IN (SELECT patient_id FROM active_patient_links WHERE user_id = ${userId})`;
}
