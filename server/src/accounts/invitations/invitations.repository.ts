import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { Invitation } from './invitations.schemas.js';

const SELECT_INVITATIONS = sql`
  SELECT invitations.id, organisation_id, organisations.name AS organisation_name,
    organisations.type AS organisation_type, destination, role, expires_at
  FROM invitations
  JOIN organisations ON organisations.id = invitations.organisation_id`;

export function listOrganisationInvitations(
  db: Database,
  organisationId: string,
  now: Date,
): Promise<Invitation[]> {
  return queryRows(
    db,
    sql`
      ${SELECT_INVITATIONS}
      WHERE organisation_id = ${organisationId} AND expires_at > ${now}
      ORDER BY expires_at DESC`,
  );
}

export function listUserInvitations(
  db: Database,
  userId: string,
  now: Date,
): Promise<Invitation[]> {
  return queryRows(
    db,
    sql`
      ${SELECT_INVITATIONS}
      JOIN users ON destination IN (users.phone, users.email)
      WHERE users.id = ${userId} AND expires_at > ${now}
      ORDER BY expires_at DESC`,
  );
}

/** Inviting a destination again replaces the role and the expiry. */
export function upsertInvitation(
  db: Database,
  values: Pick<
    Invitation,
    'organisationId' | 'destination' | 'role' | 'expiresAt'
  >,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO invitations (organisation_id, destination, role, expires_at)
      VALUES (${values.organisationId}, ${values.destination}, ${values.role}, ${values.expiresAt})
      ON CONFLICT (organisation_id, destination)
        DO UPDATE SET role = excluded.role, expires_at = excluded.expires_at
      RETURNING id`,
  );
}

export function deleteInvitation(
  db: Database,
  organisationId: string,
  id: string,
): Promise<Pick<Invitation, 'role'> | undefined> {
  return queryOptionalRow(
    db,
    sql`DELETE FROM invitations WHERE organisation_id = ${organisationId} AND id = ${id} RETURNING role`,
  );
}

/** Deletes the invitations to both the phone and the email of `userId`. */
export async function deleteUserInvitations(
  db: Database,
  organisationId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      DELETE FROM invitations USING users
      WHERE organisation_id = ${organisationId} AND users.id = ${userId}
        AND destination IN (users.phone, users.email)`,
  );
}

export async function deleteOrganisationInvitations(
  db: Database,
  organisationId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM invitations WHERE organisation_id = ${organisationId}`,
  );
}

export function deleteDestinationInvitations(
  db: Database,
  destination: string,
): Promise<{ id: string }[]> {
  return queryRows(
    db,
    sql`DELETE FROM invitations WHERE destination = ${destination} RETURNING id`,
  );
}

export async function deleteExpiredInvitations(
  db: Database,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM invitations WHERE expires_at <= ${now}`,
  );
}
