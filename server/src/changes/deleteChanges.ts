import type { Context } from '../context.js';
import { deleteInBatches } from '../db/deleteInBatches.js';
import { executeStatements, sql } from '../db/query.js';
import { addTime } from '../shared/time.js';

// Longer than a cursor's lifetime, because a row is dated at the start of its transaction.
const RETENTION_HOURS = 3;

export async function deleteExpiredChanges({
  db,
  now,
}: Context): Promise<void> {
  const cutoff = addTime(now, { hours: -RETENTION_HOURS });
  await deleteInBatches(db, sql`changes`, sql`created_at < ${cutoff}`);
  await deleteInBatches(
    db,
    sql`change_subscriptions`,
    sql`read_at < ${cutoff}`,
  );
}

/** Removes the id of an erased organisation or user from the feed. */
export function eraseChanges({ db }: Context, id: string): Promise<void> {
  return executeStatements(db, [
    sql`DELETE FROM changes WHERE recipient_id = ${id}`,
    sql`DELETE FROM change_subscriptions WHERE recipient_id = ${id}`,
    sql`UPDATE changes SET record_id = NULL WHERE record_id = ${id}`,
  ]);
}
