import {
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
} from '../../db/query.js';
import { ORGANISATION_COLUMNS } from './organisations.repository.js';
import type { Organisation } from './organisations.schemas.js';

// Partners see it on their past orders and cases, in any language.
const ERASED_NAME = '—';

/** Also waits for the transactions that have added a row to the organisation. Returns undefined if it is deleted. */
export function lockOrganisationForDeletion(
  db: Database,
  id: string,
): Promise<Organisation | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${ORGANISATION_COLUMNS} FROM organisations WHERE id = ${id} AND NOT deleted FOR UPDATE`,
  );
}

export async function updateVisibility(
  db: Database,
  id: string,
  { deleted, published }: { deleted: boolean; published: boolean },
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE organisations SET deleted = ${deleted}, published = ${published} WHERE id = ${id}`,
  );
}

/**
 * Replaces the row with an anonymous one of the same id. The DELETE follows every cascading
 * foreign key. The other foreign keys are checked after the statement, and find the new row.
 */
export async function anonymizeOrganisation(
  db: Database,
  id: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH erased AS (DELETE FROM organisations WHERE id = ${id} RETURNING *)
      INSERT INTO organisations (id, type, name, country, city, address, time_zone, currency, fraction_digits, deleted)
      SELECT id, type, ${ERASED_NAME}, country, '', '', time_zone, currency, fraction_digits, true FROM erased`,
  );
}
