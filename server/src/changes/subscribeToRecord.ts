import type { MemberContext } from '../context.js';
import { executeStatement, sql } from '../db/query.js';

/**
 * Sends a record's changes to the reader's organisation for the next few hours. It is for a record
 * with too many possible readers to notify them all, whose audience reads `change_subscriptions`.
 */
export async function subscribeToRecord(
  { db, now, organisation }: MemberContext,
  recordId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO change_subscriptions (record_id, recipient_id, read_at)
      VALUES (${recordId}, ${organisation.id}, ${now})
      ON CONFLICT (record_id, recipient_id) DO UPDATE SET read_at = excluded.read_at`,
  );
}
