import {
  executeStatement,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';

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
