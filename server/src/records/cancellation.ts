import type { Organisation } from '../accounts/index.js';
import type { Context } from '../context.js';
import { executeStatement, sql, type Sql } from '../db/query.js';

export function selectNotifiedRecordIds(organisationId: string): Sql {
  return sql`SELECT id FROM patients WHERE clinic_id = ${organisationId}`;
}

export async function cancelOpenRecords(
  { db }: Context,
  { id }: Organisation,
): Promise<void> {
  await executeStatement(
    db,
    sql`DELETE FROM patient_link_codes WHERE clinic_id = ${id}`,
  );
}
