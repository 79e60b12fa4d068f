import { empty, join, sql, type Sql } from '../../db/query.js';
import { buildSearchCondition } from '../../db/search.js';
import type { ExploreFilters, MapBounds } from './explore.schemas.js';

// Each word adds three subqueries to plan, so further words are ignored.
const MAX_QUERY_WORD_COUNT = 8;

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

function selectDentistClinics(profileCondition: Sql): Sql {
  return sql`
    SELECT organisation_id FROM active_memberships JOIN public_dentist_profiles USING (user_id)
    WHERE treats_patients AND ${profileCondition}`;
}

/**
 * Matches when each word of `query` occurs in the organisation's name, city or address, or in the name or
 * a skill of one of its dentists who has a public page. A union lets each part use its own index.
 */
export function buildListingSearchCondition(query = ''): Sql {
  const conditions = query
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MAX_QUERY_WORD_COUNT)
    .map(
      word => sql`id IN (
        SELECT id FROM organisations WHERE published AND ${buildSearchCondition(sql`search_text`, word)}
        UNION ALL ${selectDentistClinics(buildSearchCondition(sql`display_name_key`, word))}
        UNION ALL ${selectDentistClinics(buildSearchCondition(sql`skill_keys`, word))}
      )`,
    );
  return join([sql`true`, ...conditions], ' AND ');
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
    AND ${buildListingSearchCondition(query)}
    ${buildBoundsConditions(bounds)}`;
}
