import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import { addTime } from '../../shared/time.js';

export interface Attempts {
  failureCount: number;
  lockedUntil: string | null;
}

export async function insertCode(
  db: Database,
  destination: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO sign_in_codes (destination, code_hash, expires_at)
      VALUES (${destination}, ${codeHash}, ${expiresAt})`,
  );
}

export async function deleteCode(
  db: Database,
  destination: string,
  codeHash: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM sign_in_codes WHERE destination = ${destination} AND code_hash = ${codeHash}`,
  );
}

export async function hasValidCode(
  db: Database,
  destination: string,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    sql`
      SELECT 1 FROM sign_in_codes
      WHERE destination = ${destination} AND code_hash = ${codeHash} AND expires_at > ${now}`,
  );
  return row !== undefined;
}

export function findAttempts(
  db: Database,
  destination: string,
): Promise<Attempts | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT failure_count, locked_until FROM sign_in_attempts WHERE destination = ${destination}`,
  );
}

/** Locks the row of `destination`, so that concurrent attempts are counted serially. */
export function lockAttempts(
  db: Database,
  destination: string,
  now: Date,
): Promise<Attempts> {
  return queryRow(
    db,
    sql`
      INSERT INTO sign_in_attempts (destination, attempted_at) VALUES (${destination}, ${now})
      ON CONFLICT (destination) DO UPDATE SET attempted_at = excluded.attempted_at
      RETURNING failure_count, locked_until`,
  );
}

export async function updateAttempts(
  db: Database,
  destination: string,
  failureCount: number,
  lockedUntil: Date | null,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE sign_in_attempts SET failure_count = ${failureCount}, locked_until = ${lockedUntil}
      WHERE destination = ${destination}`,
  );
}

export async function deleteCodesAndAttempts(
  db: Database,
  destination: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM sign_in_codes WHERE destination = ${destination}`,
  );
  await executeStatement(
    db,
    sql`DELETE FROM sign_in_attempts WHERE destination = ${destination}`,
  );
}

export async function deleteExpiredCodesAndAttempts(
  db: Database,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`,
  );
  await executeStatement(
    db,
    sql`DELETE FROM sign_in_attempts WHERE attempted_at <= ${addTime(now, { days: -1 })}`,
  );
}
