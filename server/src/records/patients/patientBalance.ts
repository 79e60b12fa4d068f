import { sql, type Sql } from '../../db/query.js';

/** Returns an SQL expression for a patient's balance, which is negative when the patient has credit. */
export function buildPatientBalance(
  patientIdColumn: Sql,
  fractionDigits: number,
): Sql {
  return sql`round(
    coalesce((SELECT balance FROM patient_balances WHERE patient_balances.patient_id = ${patientIdColumn}), 0),
    ${fractionDigits}
  )`;
}
