import type { Clock } from '../context.js';
import { queryRow, sql, type Database } from '../db/query.js';

/** Returns a clock that starts at the database's time and ignores changes of the system time. */
export async function createDatabaseClock(db: Database): Promise<Clock> {
  const { now } = await queryRow<{ now: string }>(db, sql`SELECT now()`);
  const offsetMs = Date.parse(now) - performance.now();
  return { now: () => new Date(offsetMs + performance.now()) };
}
