import type { Organisation } from '../../accounts/index.js';
import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { Locale } from '../../shared/schemas.js';

export interface PageDentist {
  userId: string;
  name: string;
  locale: Locale;
  bio: string;
  skills: string[];
  photoFileId: string | null;
}

export type PageClinic = Pick<
  Organisation,
  'name' | 'country' | 'city' | 'address' | 'lat' | 'lng' | 'phone'
> & { acceptsNewPatients: boolean };

// The outer join lets a dentist preview the page before saving a profile.
const SELECT_DENTISTS = sql`
  SELECT users.id AS user_id, display_name AS name, locale,
    coalesce(bio, '') AS bio, coalesce(skills, '{}') AS skills, photo_file_id
  FROM users
  LEFT JOIN dentist_profiles ON dentist_profiles.user_id = users.id`;

export function findPublishedDentist(
  db: Database,
  slug: string,
): Promise<PageDentist | undefined> {
  return queryOptionalRow(
    db,
    sql`${SELECT_DENTISTS} WHERE users.id = (SELECT user_id FROM public_dentist_profiles WHERE slug = ${slug})`,
  );
}

export function findPreviewedDentist(
  db: Database,
  userId: string,
): Promise<PageDentist | undefined> {
  return queryOptionalRow(
    db,
    sql`${SELECT_DENTISTS} WHERE users.id = ${userId} AND deletion_requested_at IS NULL`,
  );
}

export function listPageClinics(
  db: Database,
  userId: string,
): Promise<PageClinic[]> {
  return queryRows(
    db,
    sql`
      SELECT name, country, city, address, lat, lng, phone, accepts_new_patients
      FROM active_memberships memberships
      JOIN organisations ON organisations.id = memberships.organisation_id
      WHERE user_id = ${userId} AND treats_patients AND published
      ORDER BY memberships.created_at, search_text`,
  );
}

export async function isPagePhoto(
  db: Database,
  userId: string,
  fileId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    sql`
      SELECT 1 FROM dentist_profiles WHERE user_id = ${userId} AND photo_file_id = ${fileId}
      UNION
      SELECT 1 FROM profile_cases WHERE user_id = ${userId} AND ${fileId} IN (before_file_id, after_file_id)`,
  );
  return row !== undefined;
}
