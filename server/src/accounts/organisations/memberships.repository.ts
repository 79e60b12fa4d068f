import {
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { Role } from '../../shared/roles.js';
import { ORGANISATION_COLUMNS } from './organisations.repository.js';
import type { Organisation } from './organisations.schemas.js';

interface MembershipRow {
  organisationId: string;
  userId: string;
  role: Role;
  treatsPatients: boolean;
}

export function listUserMemberships(
  db: Database,
  userId: string,
): Promise<
  (Organisation &
    Pick<MembershipRow, 'role' | 'treatsPatients'> & {
      paysCommission: boolean;
    })[]
> {
  return queryRows(
    db,
    sql`
      SELECT ${ORGANISATION_COLUMNS}, role, treats_patients,
        role = 'owner' AND EXISTS (SELECT FROM commission_dentists WHERE clinic_id = organisations.id) AS pays_commission
      FROM active_memberships memberships
      JOIN organisations ON organisations.id = memberships.organisation_id
      WHERE memberships.user_id = ${userId}
      ORDER BY memberships.created_at, organisations.id`,
  );
}

/** Leaves an existing membership unchanged. */
export async function insertMembership(
  db: Database,
  row: MembershipRow,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO memberships (organisation_id, user_id, role, treats_patients)
      VALUES (${row.organisationId}, ${row.userId}, ${row.role}, ${row.treatsPatients})
      ON CONFLICT DO NOTHING`,
  );
}

export async function updateMembership(
  db: Database,
  row: MembershipRow,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE memberships SET role = ${row.role}, treats_patients = ${row.treatsPatients}
      WHERE organisation_id = ${row.organisationId} AND user_id = ${row.userId}`,
  );
}

export async function deleteMembership(
  db: Database,
  organisationId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM memberships WHERE organisation_id = ${organisationId} AND user_id = ${userId}`,
  );
}

/** Counts the organisations that the user owns, including deleted ones until their erasure. The lock serialises the user's calls. */
export async function lockOwnershipCount(
  db: Database,
  userId: string,
): Promise<number> {
  await executeStatement(
    db,
    sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
  return executeStatement(
    db,
    // eslint-disable-next-line no-restricted-syntax -- active_memberships hides the owners of a deleted organisation.
    sql`SELECT FROM memberships WHERE user_id = ${userId} AND role = 'owner'`,
  );
}
