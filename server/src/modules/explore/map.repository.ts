import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import { buildExploreConditions } from './conditions.js';
import type {
  ClusterQuery,
  ExploreFilters,
  MapBounds,
  MapCluster,
} from './explore.schemas.js';

const MAX_CELLS_PER_SIDE = 8;
const MIN_SPAN_DEGREES = 0.0001;

const BOUNDS_COLUMN = sql`
  json_build_object('south', min(lat), 'north', max(lat), 'west', min(lng), 'east', max(lng)) AS bounds`;

/** Returns a power of two, in degrees, so that clusters stay the same while the map pans. */
function getCellSize({ south, north, west, east }: MapBounds): number {
  const lngSpan = west <= east ? east - west : east - west + 360;
  const span = Math.max(north - south, lngSpan, MIN_SPAN_DEGREES);
  return 2 ** Math.ceil(Math.log2(span / MAX_CELLS_PER_SIDE));
}

/** Groups the organisations inside the bounds by grid cell, which limits the result to 81 clusters. */
export function listMapClusters(
  db: Database,
  userId: string,
  query: ClusterQuery,
): Promise<MapCluster[]> {
  const cellSize = getCellSize(query);
  return queryRows(
    db,
    sql`
      SELECT concat_ws(',', min(lat), min(lng), count(*)) AS id, min(name COLLATE "C") AS name,
        count(*)::integer AS organisation_count, avg(lat) AS lat, avg(lng) AS lng, ${BOUNDS_COLUMN}
      FROM organisations
      WHERE ${buildExploreConditions(userId, query)}
      GROUP BY floor((lat + 90) / ${cellSize}), floor((lng + 180) / ${cellSize})`,
  );
}

/** Returns the bounds of the matching organisations, or null when none has a pin. */
export async function findMapBounds(
  db: Database,
  userId: string,
  filters: ExploreFilters,
): Promise<MapBounds | null> {
  const row = await queryOptionalRow<{ bounds: MapBounds }>(
    db,
    sql`
      SELECT ${BOUNDS_COLUMN} FROM organisations
      WHERE ${buildExploreConditions(userId, filters)}
      HAVING count(lat) > 0`,
  );
  return row?.bounds ?? null;
}
