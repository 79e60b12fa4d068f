// A clinic keeps the terms and payouts of an erased dentist, under that user's anonymous row.
import type { Context } from '../context.js';
import { executeStatements, sql } from '../db/query.js';

export function eraseOrganisation({ db }: Context, id: string): Promise<void> {
  return executeStatements(db, [
    sql`DELETE FROM commission_terms WHERE clinic_id = ${id}`,
    sql`DELETE FROM commission_months WHERE clinic_id = ${id}`,
    sql`DELETE FROM payouts WHERE clinic_id = ${id}`,
    sql`DELETE FROM case_costs WHERE clinic_id = ${id}`,
  ]);
}
