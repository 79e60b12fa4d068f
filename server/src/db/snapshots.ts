// A snapshot is the text of `pg_current_snapshot()`: `xmin:xmax:running`, all of them transaction ids.
import { sql, type Sql } from './query.js';

const SNAPSHOT = /^[1-9]\d{0,14}:[1-9]\d{0,14}:(\d{1,15}(,\d{1,15})*)?$/;

export function parseSnapshot(snapshot: string) {
  const [xmin = 0, xmax = 0, ...runningIds] = snapshot
    .split(/[:,]/)
    .filter(Boolean)
    .map(Number);
  return { xmin, xmax, runningIds };
}

/** PostgreSQL rejects a snapshot unless the running ids ascend from xmin to below xmax. */
export function isValidSnapshot(snapshot: string): boolean {
  const { xmin, xmax, runningIds } = parseSnapshot(snapshot);
  return (
    SNAPSHOT.test(snapshot) &&
    xmin <= xmax &&
    runningIds.every(
      (id, index) => id >= (runningIds[index - 1] ?? xmin) && id < xmax,
    )
  );
}

/**
 * Matches the rows whose `transaction_id` committed after `snapshot` was taken.
 * The upper bound excludes the ids that rows keep from a backup of another cluster.
 */
export function buildUnseenCondition(snapshot: string | undefined): Sql {
  return sql`
    transaction_id >= pg_snapshot_xmin(${snapshot})
    AND transaction_id < pg_snapshot_xmax(pg_current_snapshot())
    AND NOT pg_visible_in_snapshot(transaction_id, ${snapshot})`;
}
