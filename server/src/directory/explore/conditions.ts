import { empty, sql, type Sql } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import type { ExploreFilters, MapBounds } from './explore.schemas.js';

function buildBoundsConditions({
  south,
  north,
  west,
  east,
}: Partial<MapBounds>): Sql {
  if (west === undefined || east === undefined) {
    return empty;
  }
  return sql`
    AND lat BETWEEN ${south} AND ${north}
    AND ${west <= east ? sql`lng BETWEEN ${west} AND ${east}` : sql`(lng >= ${west} OR lng <= ${east})`}`;
}

/** Returns the conditions on `organisations` that the list and the map share. */
export function buildExploreConditions(
  userId: string,
  { country, type, query, ...bounds }: ExploreFilters & Partial<MapBounds>,
): Sql {
  return sql`
    published
    AND country = ${country ?? sql`(SELECT users.country FROM users WHERE users.id = ${userId})`}
    ${type ? sql`AND type = ${type}` : empty}
    AND ${buildSearchCondition(sql`search_text`, query)}
    ${buildBoundsConditions(bounds)}`;
}
