import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import type { Organisation } from './organisations.schemas.js';

export const ORGANISATION_COLUMNS = sql`
  id, type, name, country, city, address, lat, lng, phone, time_zone, currency, fraction_digits, published`;

export function getOrganisation(
  db: Database,
  organisationId: string,
): Promise<Organisation> {
  return queryRow(
    db,
    sql`SELECT ${ORGANISATION_COLUMNS} FROM organisations WHERE id = ${organisationId}`,
  );
}

/** Returns undefined if the organisation is deleted. */
export function lockOrganisation(
  db: Database,
  organisationId: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT id FROM organisations WHERE id = ${organisationId} AND NOT deleted FOR NO KEY UPDATE`,
  );
}

export function insertOrganisation(
  db: Database,
  values: Omit<Organisation, 'id'>,
): Promise<Organisation> {
  return queryRow(
    db,
    sql`
      INSERT INTO organisations (
        type, name, country, city, address, lat, lng, phone, time_zone, currency, fraction_digits, published
      ) VALUES (
        ${values.type}, ${values.name}, ${values.country}, ${values.city}, ${values.address},
        ${values.lat}, ${values.lng}, ${values.phone}, ${values.timeZone},
        ${values.currency}, ${values.fractionDigits}, ${values.published}
      )
      RETURNING ${ORGANISATION_COLUMNS}`,
  );
}

/** Returns undefined if the organisation is deleted. */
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
