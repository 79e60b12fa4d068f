import { z } from 'zod';
import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { queryConcatenatedPage } from '../../db/queryConcatenatedPage.js';
import { buildSearchLists } from '../../db/search.js';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import {
  buildExploreConditions,
  buildListingSearchCondition,
} from './conditions.js';
import type {
  Listing,
  ListingDentist,
  ListingDetail,
  ListingQuery,
} from './explore.schemas.js';

export type ListingRow = Omit<Listing, 'isOpen'>;

const LISTING_COLUMNS = sql`
  id, type, name, country, city, address, lat, lng, phone, accepts_new_patients,
  ARRAY(
    SELECT file_id FROM organisation_photos WHERE organisation_id = organisations.id ORDER BY photo_index
  ) AS photo_file_ids`;

// Longer than any chord of the unit sphere, so that organisations without coordinates sort last.
const UNKNOWN_CHORD = 3;

function listByName(
  db: Database,
  userId: string,
  { query, cursor, limit, ...filters }: ListingQuery,
): Promise<Page<ListingRow>> {
  const lists = buildSearchLists(
    {
      columns: sql`${LISTING_COLUMNS}, NULL AS distance_km`,
      from: sql`organisations`,
      where: buildExploreConditions(userId, filters),
      matchCondition: buildListingSearchCondition(query),
    },
    query,
  );
  return queryConcatenatedPage<ListingRow>(db, lists, { cursor, limit });
}

/** Does not use `queryPage`, because a nearest-neighbour scan takes one sort key. The outer query breaks ties by id. */
async function listByDistance(
  db: Database,
  userId: string,
  { lat, lng, cursor, limit, ...filters }: ListingQuery,
): Promise<Page<ListingRow>> {
  const position = decodeCursor(cursor, z.coerce.number());
  const chord = sql`sphere_point <-> (SELECT get_sphere_point(${lat}, ${lng}))`;
  const sortKey = sql`coalesce(${chord}, ${UNKNOWN_CHORD})`;
  const rows = await queryRows<PageRow<ListingRow>>(
    db,
    sql`
      SELECT ${LISTING_COLUMNS}, distance_km, sort_key
      FROM (
        SELECT id, ${sortKey} AS sort_key, convert_chord_to_km(${chord}) AS distance_km
        FROM organisations
        WHERE ${buildExploreConditions(userId, filters)}
          ${buildCursorCondition(sql`${sortKey}, id`, 'ASC', position)}
        ORDER BY ${chord}
        FETCH FIRST ${limit + 1} ROWS WITH TIES
      ) matches
      JOIN organisations USING (id)
      ORDER BY sort_key, id
      LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export function listListings(
  db: Database,
  userId: string,
  query: ListingQuery,
): Promise<Page<ListingRow>> {
  return query.lat === undefined
    ? listByName(db, userId, query)
    : listByDistance(db, userId, query);
}

export function findListing(
  db: Database,
  id: string,
): Promise<Omit<ListingDetail, 'dentists' | 'shifts' | 'isOpen'> | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${LISTING_COLUMNS}, description
      FROM organisations
      WHERE id = ${id} AND published`,
  );
}

export function listListingDentists(
  db: Database,
  clinicId: string,
): Promise<Omit<ListingDentist, 'url'>[]> {
  return queryRows(
    db,
    sql`
      SELECT display_name AS name, slug, skills, photo_file_id
      FROM active_memberships
      JOIN public_dentist_profiles USING (user_id)
      WHERE organisation_id = ${clinicId} AND treats_patients
      ORDER BY display_name, slug`,
  );
}
