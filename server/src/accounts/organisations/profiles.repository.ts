import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
  type Database,
} from '../../db/query.js';
import { FILE_SUMMARY_JSON } from '../../platform/index.js';
import { ORGANISATION_COLUMNS } from './organisations.repository.js';
import type { OrganisationProfile } from './organisations.schemas.js';

export function getProfile(
  db: Database,
  organisationId: string,
): Promise<OrganisationProfile> {
  return queryRow(
    db,
    sql`
      SELECT ${ORGANISATION_COLUMNS}, description, version,
        (
          SELECT coalesce(json_agg(${FILE_SUMMARY_JSON} ORDER BY photo_index), '[]')
          FROM organisation_photos JOIN files ON files.id = file_id
          WHERE organisation_photos.organisation_id = organisations.id
        ) AS photos,
        chair_count, accepts_new_patients
      FROM organisations
      WHERE id = ${organisationId}`,
  );
}

export async function updateProfile(
  db: Database,
  values: Omit<OrganisationProfile, 'type' | 'photos'>,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      UPDATE organisations SET
        accepts_new_patients = ${values.acceptsNewPatients} AND type = 'clinic',
        name = ${values.name}, description = ${values.description}, phone = ${values.phone},
        country = ${values.country}, city = ${values.city}, address = ${values.address}, chair_count = ${values.chairCount},
        lat = ${values.lat}, lng = ${values.lng}, time_zone = ${values.timeZone},
        currency = ${values.currency}, fraction_digits = ${values.fractionDigits}, published = ${values.published}
      WHERE id = ${values.id}`,
  );
}

export async function replacePhotos(
  db: Database,
  organisationId: string,
  fileIds: string[],
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM organisation_photos WHERE organisation_id = ${organisationId}`,
  );
  await executeStatement(
    db,
    sql`
      INSERT INTO organisation_photos (organisation_id, photo_index, file_id)
      SELECT ${organisationId}, ordinality - 1, file_id
      FROM unnest(${fileIds}::uuid[]) WITH ORDINALITY AS photo (file_id, ordinality)`,
  );
}

export function findVisiblePhoto(
  db: Database,
  userId: string,
  fileId: string,
): Promise<{ fileId: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT file_id
      FROM organisation_photos
      JOIN organisations ON organisations.id = organisation_photos.organisation_id
      WHERE file_id = ${fileId}
        AND (published OR EXISTS (SELECT FROM active_memberships WHERE organisation_id = organisations.id AND user_id = ${userId}))`,
  );
}
