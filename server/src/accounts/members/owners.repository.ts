import {
  executeStatement,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { Organisation } from '../organisations/organisations.schemas.js';

// Excludes the owners who have requested the deletion of their account.
const ACTIVE_OWNERS = sql`(
  SELECT organisation_id, user_id
  FROM active_memberships JOIN users ON users.id = user_id
  WHERE role = 'owner' AND deletion_requested_at IS NULL
) owners`;

export interface SoleOwnership {
  organisation: Pick<Organisation, 'id' | 'type' | 'name'>;
  hasOtherMembers: boolean;
}

export async function hasActiveOwner(
  db: Database,
  organisationId: string,
): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    db,
    sql`SELECT EXISTS (SELECT FROM ${ACTIVE_OWNERS} WHERE organisation_id = ${organisationId})`,
  );
  return exists;
}

/** Takes the lock of `lockOrganisation` on each organisation of the user, so that no role or owner changes. */
export async function lockUserOrganisations(
  db: Database,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      SELECT FROM organisations
      WHERE id IN (SELECT organisation_id FROM active_memberships WHERE user_id = ${userId})
      ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function listSoleOwnerships(
  db: Database,
  userId: string,
): Promise<SoleOwnership[]> {
  const isColleague = sql`organisation_id = organisations.id AND user_id <> ${userId}`;
  return queryRows(
    db,
    sql`
      SELECT json_build_object('id', id, 'type', type, 'name', name) AS organisation,
        EXISTS (SELECT FROM active_memberships WHERE ${isColleague}) AS has_other_members
      FROM organisations
      WHERE id IN (SELECT organisation_id FROM active_memberships WHERE user_id = ${userId} AND role = 'owner')
        AND NOT EXISTS (SELECT FROM ${ACTIVE_OWNERS} WHERE ${isColleague})
      ORDER BY name, id`,
  );
}
