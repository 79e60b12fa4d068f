import {
  executeStatements,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { CommissionTerms } from './commissionTerms.schemas.js';

const TERMS_COLUMNS = sql`percent, lab_cost_deduction, start_month, version`;

/** Returns the terms of every dentist, latest first. */
export function listClinicTerms(
  db: Database,
  clinicId: string,
): Promise<(CommissionTerms & { dentistUserId: string })[]> {
  return queryRows(
    db,
    sql`SELECT dentist_user_id, ${TERMS_COLUMNS} FROM commission_terms WHERE clinic_id = ${clinicId} ORDER BY start_month DESC`,
  );
}

/** Returns the terms latest first. */
export function listDentistTerms(
  db: Database,
  clinicId: string,
  dentistUserId: string,
): Promise<CommissionTerms[]> {
  return queryRows(
    db,
    sql`
      SELECT ${TERMS_COLUMNS} FROM commission_terms
      WHERE clinic_id = ${clinicId} AND dentist_user_id = ${dentistUserId}
      ORDER BY start_month DESC`,
  );
}

/** Replaces the terms that start in `startMonth` or later. */
export function replaceTerms(
  db: Database,
  clinicId: string,
  dentistUserId: string,
  { percent, labCostDeduction, startMonth, version }: CommissionTerms,
): Promise<void> {
  return executeStatements(db, [
    sql`DELETE FROM commission_terms WHERE clinic_id = ${clinicId} AND dentist_user_id = ${dentistUserId} AND start_month >= ${startMonth}`,
    sql`
      INSERT INTO commission_terms (clinic_id, dentist_user_id, ${TERMS_COLUMNS})
      VALUES (${clinicId}, ${dentistUserId}, ${percent}, ${labCostDeduction}, ${startMonth}, ${version})`,
  ]);
}
