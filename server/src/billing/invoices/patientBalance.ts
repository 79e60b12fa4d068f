import { sql, type Sql } from '../../db/query.js';

/**
 * Returns an SQL expression for the sum of the amounts due on a patient's invoices,
 * without drafts and void ones. It is negative when the patient has credit.
 */
export function buildPatientBalance(
  patientIdColumn: Sql,
  fractionDigits: number,
): Sql {
  return sql`(
    SELECT round(coalesce(sum(total - paid_total), 0), ${fractionDigits})
    FROM invoices
    WHERE invoices.patient_id = ${patientIdColumn} AND invoices.status NOT IN ('draft', 'void')
  )`;
}
