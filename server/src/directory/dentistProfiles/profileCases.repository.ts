import {
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { NewProfileCase, ProfileCase } from './dentistProfiles.schemas.js';

const CASE_COLUMNS = sql`id, caption, before_file_id, after_file_id, consent_confirmed_at, version`;

export function listProfileCases(
  db: Database,
  userId: string,
): Promise<ProfileCase[]> {
  return queryRows(
    db,
    sql`SELECT ${CASE_COLUMNS} FROM profile_cases WHERE user_id = ${userId} ORDER BY created_at DESC, id`,
  );
}

export function findProfileCase(
  db: Database,
  userId: string,
  id: string,
): Promise<ProfileCase | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${CASE_COLUMNS} FROM profile_cases WHERE user_id = ${userId} AND id = ${id}`,
  );
}

export function insertProfileCase(
  db: Database,
  userId: string,
  { caption, beforeFileId, afterFileId }: NewProfileCase,
  now: Date,
): Promise<ProfileCase> {
  return queryRow(
    db,
    sql`
      INSERT INTO profile_cases (user_id, caption, before_file_id, after_file_id, consent_confirmed_at, created_at)
      VALUES (${userId}, ${caption}, ${beforeFileId}, ${afterFileId}, ${now}, ${now})
      RETURNING ${CASE_COLUMNS}`,
  );
}

export function updateProfileCase(
  db: Database,
  { id, caption, beforeFileId, afterFileId, consentConfirmedAt }: ProfileCase,
): Promise<ProfileCase> {
  return queryRow(
    db,
    sql`
      UPDATE profile_cases SET
        caption = ${caption}, before_file_id = ${beforeFileId}, after_file_id = ${afterFileId},
        consent_confirmed_at = ${consentConfirmedAt}
      WHERE id = ${id}
      RETURNING ${CASE_COLUMNS}`,
  );
}

export function deleteProfileCase(
  db: Database,
  userId: string,
  id: string,
): Promise<ProfileCase | undefined> {
  return queryOptionalRow(
    db,
    sql`DELETE FROM profile_cases WHERE user_id = ${userId} AND id = ${id} RETURNING ${CASE_COLUMNS}`,
  );
}

export function deleteAllProfileCases(
  db: Database,
  userId: string,
): Promise<ProfileCase[]> {
  return queryRows(
    db,
    sql`DELETE FROM profile_cases WHERE user_id = ${userId} RETURNING ${CASE_COLUMNS}`,
  );
}
