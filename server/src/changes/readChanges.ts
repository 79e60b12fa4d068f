// The reading side of the change feed. Transactions commit in any order, so a counter could not be
// the cursor. The cursor is the snapshot of the previous read, and the next read returns what it did not see.
import type { UserContext } from '../context.js';
import { queryRow, sql, type Database } from '../db/query.js';
import { buildUnseenCondition } from '../db/snapshots.js';
import { hasPermission } from '../http/permissions.js';
import type { OrganisationType, Role } from '../shared/roles.js';
import { addTime } from '../shared/time.js';
import type {
  ChangeBatch,
  ChangeCursor,
  ResourceChange,
} from './changes.schemas.js';
import {
  getResourceDefinition,
  RESOURCE_NAMES,
  type Resource,
} from './resources.js';

const MAX_ROW_COUNT = 1000;
const CURSOR_LIFETIME = { hours: 1 };

interface ChangeRow {
  resources: Resource[];
  recordId: string | null;
  /** Null when the recipient is the user. */
  membership: { role: Role; type: OrganisationType } | null;
}

interface FeedPage {
  rows: ChangeRow[];
  snapshot: string;
  /** The cursor is from another database, as after a restore from a backup. */
  isCursorAhead: boolean | null;
}

function readFeedPage(
  db: Database,
  userId: string,
  snapshot: string | undefined,
): Promise<FeedPage> {
  return queryRow(
    db,
    sql`
      WITH recipients (id, membership) AS (
        SELECT ${userId}::uuid, NULL::json
        UNION ALL
        SELECT id, json_build_object('role', role, 'type', type)
        FROM active_memberships JOIN organisations ON id = organisation_id
        WHERE user_id = ${userId}
      ), unseen AS (
        SELECT resources, record_id AS "recordId", membership
        FROM recipients, LATERAL (
          SELECT * FROM changes
          WHERE recipient_id = recipients.id AND ${buildUnseenCondition(snapshot)}
          LIMIT ${MAX_ROW_COUNT + 1}
        ) changes
      )
      SELECT coalesce(json_agg(unseen), '[]') AS rows, pg_current_snapshot()::text AS snapshot,
        pg_snapshot_xmax(${snapshot}) > pg_snapshot_xmax(pg_current_snapshot()) AS is_cursor_ahead
      FROM unseen`,
  );
}

function isReadable(resource: Resource, { membership }: ChangeRow): boolean {
  const { permission = 'records.read' } = getResourceDefinition(resource);
  return (
    !membership || hasPermission(membership.role, membership.type, permission)
  );
}

function coalesceRows(rows: ChangeRow[]): ResourceChange[] {
  return RESOURCE_NAMES.flatMap(resource => {
    const ids = rows
      .filter(
        row => row.resources.includes(resource) && isReadable(resource, row),
      )
      .map(row => (row.resources[0] === resource ? row.recordId : null));
    if (ids.length === 0) {
      return [];
    }
    return {
      resource,
      ids: ids.every(id => id !== null) ? [...new Set(ids)] : null,
    };
  });
}

/** Returns the user's changes since `cursor`. */
export async function readChanges(
  { db, now, userId }: UserContext,
  cursor: ChangeCursor | undefined,
): Promise<ChangeBatch> {
  const { rows, snapshot, isCursorAhead } = await readFeedPage(
    db,
    userId,
    cursor?.snapshot,
  );
  const needsRefetch =
    !cursor ||
    addTime(cursor.readAt, CURSOR_LIFETIME) < now ||
    isCursorAhead ||
    rows.length > MAX_ROW_COUNT;
  return {
    changes: needsRefetch ? [] : coalesceRows(rows),
    needsRefetch,
    nextChangeCursor: `${now.getTime()}_${snapshot}`,
  };
}
