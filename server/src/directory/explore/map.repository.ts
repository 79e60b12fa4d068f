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
  const conditions = buildExploreConditions(userId, query);
  // The grouping is an index-only scan; the table is read for one name per cluster.
  return queryRows(
    db,
    sql`
      SELECT concat_ws(',', south, west, organisation_count) AS id, organisation_count, lat, lng, bounds,
        (
          SELECT min(name COLLATE "C") FROM organisations
          WHERE ${conditions} AND lat = south AND lng BETWEEN west AND east
        ) AS name
      FROM (
        SELECT count(*)::integer AS organisation_count, avg(lat) AS lat, avg(lng) AS lng,
          min(lat) AS south, min(lng) AS west, max(lng) AS east, ${BOUNDS_COLUMN}
        FROM organisations
        WHERE ${conditions}
        GROUP BY floor((lat + 90) / ${cellSize}), floor((lng + 180) / ${cellSize})
      ) AS clusters
      ORDER BY organisation_count DESC, id`,
  );
}

/** Returns the bounds of the matching organisations, or null when none has coordinates. */
export async function findMapBounds(
  db: Database,
  userId: string,
  filters: ExploreFilters,
): Promise<MapBounds | null> {
  // With no aggregate but min and max, PostgreSQL reads only the ends of two indexes.
  const row = await queryOptionalRow<{ bounds: MapBounds }>(
    db,
    sql`
      SELECT ${BOUNDS_COLUMN} FROM organisations
      WHERE ${buildExploreConditions(userId, filters)}
      HAVING min(lat) IS NOT NULL`,
  );
  return row?.bounds ?? null;
}
