import { executeStatement, sql, type Database } from '../../db/query.js';

/** Serialises transactions that check a rule across several rows of one user. */
export async function lockUser(db: Database, userId: string): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}
