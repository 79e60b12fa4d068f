import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import type { User, UserChanges } from './users.schemas.js';

const USER_COLUMNS = sql`id, phone, email, display_name, locale, country, lock_enabled, deletion_requested_at, version`;

function selectByDestination(destination: string): Sql {
  return sql`SELECT ${USER_COLUMNS} FROM users WHERE phone = ${destination} OR email = ${destination}`;
}

export function getUser(db: Database, userId: string): Promise<User> {
  return queryRow(
    db,
    sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`,
  );
}

export function findUserByDestination(
  db: Database,
  destination: string,
): Promise<User | undefined> {
  return queryOptionalRow(db, selectByDestination(destination));
}

/** Serialises a sign-in with the deletion and the erasure of the account. */
export function lockUserByDestination(
  db: Database,
  destination: string,
): Promise<User | undefined> {
  return queryOptionalRow(
    db,
    sql`${selectByDestination(destination)} FOR NO KEY UPDATE`,
  );
}

export function insertUser(
  db: Database,
  user: Pick<User, 'phone' | 'email' | 'locale' | 'country'>,
): Promise<User> {
  return queryRow(
    db,
    sql`
      INSERT INTO users (phone, email, locale, country)
      VALUES (${user.phone}, ${user.email}, ${user.locale}, ${user.country})
      RETURNING ${USER_COLUMNS}`,
  );
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: UserChanges & { phone?: string; email?: string },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE users SET
        phone = coalesce(${changes.phone}, phone),
        email = coalesce(${changes.email}, email),
        display_name = coalesce(${changes.displayName}, display_name),
        locale = coalesce(${changes.locale}, locale),
        country = coalesce(${changes.country}, country),
        lock_enabled = coalesce(${changes.lockEnabled}, lock_enabled)
      WHERE id = ${userId}`,
  );
}

export async function updateDeletionRequest(
  db: Database,
  userId: string,
  requestedAt: Date | null,
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE users SET deletion_requested_at = ${requestedAt} WHERE id = ${userId}`,
  );
}

/** Serialises transactions that check a rule across several rows of one user. */
export async function lockUser(db: Database, userId: string): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}

export async function hasEarnings(db: Database, id: string): Promise<boolean> {
  const row = await queryRow<{ hasEarnings: boolean }>(
    db,
    sql`SELECT EXISTS (SELECT FROM commission_dentists WHERE dentist_user_id = ${id}) AS has_earnings`,
  );
  return row.hasEarnings;
}
