import {
  executeStatement,
  queryOptionalRow,
  sql,
  type Database,
} from '../../db/query.js';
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
