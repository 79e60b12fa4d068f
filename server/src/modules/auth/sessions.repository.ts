import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import type {
  OrganisationSettings,
  Role,
} from '../organisations/organisations.schemas.js';

type SessionAccess = { userId: string } & (
  | { role: Role; organisation: OrganisationSettings }
  | { role: null; organisation: null }
);

export function insertSession(
  db: Database,
  userId: string,
  now: Date,
  expiresAt: Date,
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`
      INSERT INTO sessions (user_id, created_at, expires_at)
      VALUES (${userId}, ${now}, ${expiresAt})
      RETURNING id`,
  );
}

/** Reads the session and the user's membership of `organisationId` in one round trip. */
export function findSessionAccess(
  db: Database,
  sessionId: string,
  organisationId: string | null,
): Promise<SessionAccess | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT sessions.user_id, membership.role, membership.organisation
      FROM sessions
      LEFT JOIN LATERAL (
        SELECT memberships.role, json_build_object(
          'id', id, 'type', type, 'name', name, 'country', country,
          'timeZone', time_zone, 'currency', currency, 'fractionDigits', fraction_digits
        ) AS organisation
        FROM memberships
        JOIN organisations ON organisations.id = memberships.organisation_id
        WHERE memberships.user_id = sessions.user_id AND memberships.organisation_id = ${organisationId}
      ) membership ON true
      WHERE sessions.id = ${sessionId}`,
  );
}

export async function deleteSession(
  db: Database,
  sessionId: string,
): Promise<void> {
  await executeStatement(db, sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export async function deleteUserSessions(
  db: Database,
  userId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM sessions WHERE user_id = ${userId}`,
  );
}

export async function deleteExpiredSessions(
  db: Database,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM sessions WHERE expires_at <= ${now}`,
  );
}
