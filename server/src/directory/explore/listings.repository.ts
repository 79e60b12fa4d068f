import { z } from 'zod';
import {
  empty,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { buildNormalizedQuery, hasTrigram } from '../../db/search.js';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import { selectOrganisationShifts } from '../../scheduling/index.js';
import { textSortKeySchema } from '../../shared/schemas.js';
import { buildExploreConditions } from './conditions.js';
import type {
  Listing,
  ListingDentist,
  ListingDetail,
  ListingQuery,
} from './explore.schemas.js';

const LISTING_COLUMNS = sql`
  id, type, name, country, city, address, lat, lng, phone,
  ARRAY(
    SELECT file_id FROM organisation_photos WHERE organisation_id = organisations.id ORDER BY photo_index
  ) AS photo_file_ids`;

// Longer than any chord of the unit sphere, so that organisations without a pin sort last.
const UNKNOWN_CHORD = 3;

function selectMatchesByName(
  conditions: Sql,
  { cursor, limit }: ListingQuery,
): Sql {
  const position = decodeCursor(cursor, textSortKeySchema);
  return sql`
    SELECT id, search_text AS sort_key, NULL AS distance_km
    FROM organisations
    WHERE ${conditions}
      ${buildCursorCondition(sql`search_text, id`, 'ASC', position)}
    ORDER BY search_text, id
    LIMIT ${limit + 1}`;
}

function selectMatchesByDistance(
  conditions: Sql,
  { lat, lng, cursor, limit }: ListingQuery,
): Sql {
  const position = decodeCursor(cursor, z.coerce.number());
  const chord = sql`sphere_point <-> (SELECT get_sphere_point(${lat}, ${lng}))`;
  const sortKey = sql`coalesce(${chord}, ${UNKNOWN_CHORD})`;
  // A nearest-neighbour scan takes one sort key. WITH TIES lets the caller break ties by id.
  return sql`
    SELECT id, ${sortKey} AS sort_key, convert_chord_to_km(${chord}) AS distance_km
    FROM organisations
    WHERE ${conditions}
      ${buildCursorCondition(sql`${sortKey}, id`, 'ASC', position)}
    ORDER BY ${chord}
    FETCH FIRST ${limit + 1} ROWS WITH TIES`;
}

/** Implied by the search conditions. It lets the planner find a rare word without reading the whole country. */
function buildTrigramCondition(query = ''): Sql {
  const text = buildNormalizedQuery(query);
  return hasTrigram(query)
    ? sql`AND list_directory_trigram_keys(search_text) @> list_directory_trigram_keys(${text})`
    : empty;
}

export async function listListings(
  db: Database,
  userId: string,
  query: ListingQuery,
): Promise<Page<Listing>> {
  const selectMatches =
    query.lat === undefined ? selectMatchesByName : selectMatchesByDistance;
  const conditions = sql`${buildExploreConditions(userId, query)} ${buildTrigramCondition(query.query)}`;
  const rows = await queryRows<PageRow<Listing>>(
    db,
    sql`
      SELECT ${LISTING_COLUMNS}, distance_km, sort_key
      FROM (${selectMatches(conditions, query)}) matches
      JOIN organisations USING (id)
      ORDER BY sort_key, id
      LIMIT ${query.limit + 1}`,
  );
  return buildPage(rows, query.limit);
}

export function findListing(
  db: Database,
  id: string,
): Promise<Omit<ListingDetail, 'dentists'> | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT ${LISTING_COLUMNS}, description, ${selectOrganisationShifts(id)} AS shifts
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
