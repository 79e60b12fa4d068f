import { z } from 'zod';
import {
  empty,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageRow,
} from '../../http/pagination.js';
import { textSortKeySchema } from '../../shared/schemas.js';
import { buildExploreConditions } from './conditions.js';
import type { Listing, ListingQuery } from './explore.schemas.js';

const LISTING_COLUMNS = sql`id, type, name, country, city, address, lat, lng, phone`;

// Longer than any chord of the unit sphere, so that organisations without a pin sort last.
const UNKNOWN_CHORD = 3;

function selectMatchesByName(
  conditions: Sql,
  { cursor, limit }: ListingQuery,
): Sql {
  const after = decodeCursor(cursor, textSortKeySchema);
  return sql`
    SELECT id, search_text AS sort_key, NULL AS distance_km
    FROM organisations
    WHERE ${conditions}
      ${after ? sql`AND (search_text, id) > (${after.sortKey}, ${after.id})` : empty}
    ORDER BY search_text, id
    LIMIT ${limit + 1}`;
}

function selectMatchesByDistance(
  conditions: Sql,
  { lat, lng, cursor, limit }: ListingQuery,
): Sql {
  const after = decodeCursor(cursor, z.coerce.number());
  const chord = sql`sphere_point <-> (SELECT get_sphere_point(${lat}, ${lng}))`;
  const sortKey = sql`coalesce(${chord}, ${UNKNOWN_CHORD})`;
  // A nearest-neighbour scan takes one sort key. WITH TIES lets the caller break ties by id.
  return sql`
    SELECT id, ${sortKey} AS sort_key, convert_chord_to_km(${chord}) AS distance_km
    FROM organisations
    WHERE ${conditions}
      ${after ? sql`AND (${sortKey}, id) > (${after.sortKey}, ${after.id})` : empty}
    ORDER BY ${chord}
    FETCH FIRST ${limit + 1} ROWS WITH TIES`;
}

export async function listListings(
  db: Database,
  userId: string,
  query: ListingQuery,
): Promise<Page<Listing>> {
  const selectMatches =
    query.lat === undefined ? selectMatchesByName : selectMatchesByDistance;
  const rows = await queryRows<PageRow<Listing>>(
    db,
    sql`
      SELECT ${LISTING_COLUMNS}, distance_km, sort_key
      FROM (${selectMatches(buildExploreConditions(userId, query), query)}) matches
      JOIN organisations USING (id)
      ORDER BY sort_key, id
      LIMIT ${query.limit + 1}`,
  );
  return buildPage(rows, query.limit);
}
