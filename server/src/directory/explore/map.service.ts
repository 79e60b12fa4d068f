import type { UserContext } from '../../context.js';
import type { ClusterQuery, MapBounds, MapCluster } from './explore.schemas.js';
import { listGridClusters } from './map.repository.js';

const MAX_CELLS_PER_SIDE = 8;
const MIN_SPAN_DEGREES = 0.0001;
// The approximate size of a marker, as a fraction of the map's longer side.
const MARKER_SPAN_SHARE = 0.08;

function getLongerSpan({ south, north, west, east }: MapBounds): number {
  const lngSpan = west <= east ? east - west : east - west + 360;
  return Math.max(north - south, lngSpan, MIN_SPAN_DEGREES);
}

function uniteBounds(first: MapBounds, second: MapBounds): MapBounds {
  return {
    south: Math.min(first.south, second.south),
    north: Math.max(first.north, second.north),
    west: Math.min(first.west, second.west),
    east: Math.max(first.east, second.east),
  };
}

/** Merges each cluster into an earlier one whose marker it would overlap, as when a grid line divides a city. */
function mergeOverlappingClusters(
  clusters: MapCluster[],
  markerSpan: number,
): MapCluster[] {
  const mergedClusters: MapCluster[] = [];
  for (const cluster of clusters) {
    const neighbour = mergedClusters.find(
      ({ lat, lng }) =>
        Math.hypot(lat - cluster.lat, lng - cluster.lng) < markerSpan,
    );
    if (neighbour) {
      neighbour.id += `+${cluster.id}`;
      neighbour.organisationCount += cluster.organisationCount;
      neighbour.bounds = uniteBounds(neighbour.bounds, cluster.bounds);
    } else {
      mergedClusters.push({ ...cluster });
    }
  }
  return mergedClusters;
}

/** Returns at most 81 clusters, which together count every match inside the bounds. */
export async function listMapClusters(
  { db, userId }: UserContext,
  query: ClusterQuery,
): Promise<MapCluster[]> {
  const span = getLongerSpan(query);
  // A power of two keeps the grid the same while the map pans.
  const cellSize = 2 ** Math.ceil(Math.log2(span / MAX_CELLS_PER_SIDE));
  const clusters = await listGridClusters(db, userId, query, cellSize);
  return mergeOverlappingClusters(clusters, span * MARKER_SPAN_SHARE);
}
