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

const BOUNDS_COLUMN = sql`
  json_build_object('south', min(lat), 'north', max(lat), 'west', min(lng), 'east', max(lng)) AS bounds`;

/** Groups the matches by grid cells of `cellSize` degrees, largest group first. */
export function listGridClusters(
  db: Database,
  userId: string,
  query: ClusterQuery,
  cellSize: number,
): Promise<MapCluster[]> {
  return queryRows(
    db,
    sql`
      SELECT concat_ws(',', min(lat), min(lng), count(*)) AS id, min(name COLLATE "C") AS name,
        count(*)::integer AS organisation_count, avg(lat) AS lat, avg(lng) AS lng, ${BOUNDS_COLUMN}
      FROM organisations
      WHERE ${buildExploreConditions(userId, query)}
      GROUP BY floor((lat + 90) / ${cellSize}), floor((lng + 180) / ${cellSize})
      ORDER BY organisation_count DESC, id`,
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
