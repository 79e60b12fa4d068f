import {
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import type { DentistProfileValues } from './dentistProfiles.schemas.js';

export async function isTreatingPatients(
  db: Database,
  userId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    sql`SELECT 1 FROM active_memberships WHERE user_id = ${userId} AND treats_patients LIMIT 1`,
  );
  return row !== undefined;
}

export async function isSlugTaken(
  db: Database,
  userId: string,
  slug: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    sql`SELECT 1 FROM dentist_profiles WHERE slug = ${slug} AND user_id <> ${userId}`,
  );
  return row !== undefined;
}

export function findDentistProfile(
  db: Database,
  userId: string,
): Promise<Required<DentistProfileValues> | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT slug, bio, skills, photo_file_id, published, version FROM dentist_profiles WHERE user_id = ${userId}`,
  );
}

export async function upsertDentistProfile(
  db: Database,
  userId: string,
  { slug, bio, skills, photoFileId, published }: DentistProfileValues,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO dentist_profiles (user_id, slug, bio, skills, photo_file_id, published)
      VALUES (${userId}, ${slug}, ${bio}, ${skills}, ${photoFileId}, ${published})
      ON CONFLICT (user_id) DO UPDATE SET
        slug = excluded.slug, bio = excluded.bio, skills = excluded.skills,
        photo_file_id = excluded.photo_file_id, published = excluded.published`,
  );
}

export function deleteDentistProfile(
  db: Database,
  userId: string,
): Promise<Pick<DentistProfileValues, 'photoFileId'> | undefined> {
  return queryOptionalRow(
    db,
    sql`DELETE FROM dentist_profiles WHERE user_id = ${userId} RETURNING photo_file_id`,
  );
}

/** Lists the dentists of the clinic who treat patients at no other. */
export function listSoleClinicDentistIds(
  db: Database,
  clinicId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      SELECT user_id FROM active_memberships own
      WHERE organisation_id = ${clinicId} AND treats_patients AND NOT EXISTS (
        SELECT FROM active_memberships other
        WHERE other.user_id = own.user_id AND other.treats_patients AND other.organisation_id <> ${clinicId}
      )`,
  );
}

export async function unpublishProfiles(
  db: Database,
  userIds: string[],
): Promise<void> {
  await executeStatement(
    db,
    sql`UPDATE dentist_profiles SET published = false WHERE user_id = ANY(${userIds}) AND published`,
  );
}
