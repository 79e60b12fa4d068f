import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { CHARGED_CASE_JSON } from '../../partners/index.js';
import type { TimeRange } from '../../shared/calendarRange.js';
import type { CommissionClinic, LabCost } from './commissions.schemas.js';

/** The clinic's priced lab cases as `lab_cases`, with `cost.amount` and `cost.needs_amount`. An imaging referral is no lab cost. */
export function buildLabCostTables({ id, currency }: CommissionClinic): Sql {
  return sql`
    (SELECT * FROM lab_cases WHERE clinic_id = ${id} AND kind = 'lab_case' AND price > 0) lab_cases
    LEFT JOIN case_costs ON case_id = lab_cases.id
    CROSS JOIN LATERAL (
      SELECT CASE WHEN currency = ${currency} THEN price ELSE case_costs.amount END,
        currency <> ${currency} AND case_price IS DISTINCT FROM price
    ) cost (amount, needs_amount)`;
}

/** `version` includes the case's, so that an amount entered for a former price is refused as stale. */
function selectLabCosts(clinic: CommissionClinic): Sql {
  return sql`
    SELECT ${CHARGED_CASE_JSON} AS lab_case, delivered_at, price, currency, fraction_digits,
      cost.amount, needs_amount, lab_cases.version + coalesce(case_costs.version, 0) AS version
    FROM ${buildLabCostTables(clinic)}`;
}

export function listLabCosts(
  db: Database,
  clinic: CommissionClinic,
  dentistUserId: string,
  { start, end }: TimeRange,
): Promise<LabCost[]> {
  return queryRows(
    db,
    sql`
      ${selectLabCosts(clinic)}
      WHERE dentist_user_id = ${dentistUserId} AND delivered_at >= ${start} AND delivered_at < ${end}
      ORDER BY delivered_at DESC, lab_cases.id`,
  );
}

export function findLabCost(
  db: Database,
  clinic: CommissionClinic,
  caseId: string,
): Promise<LabCost | undefined> {
  return queryOptionalRow(
    db,
    sql`${selectLabCosts(clinic)} WHERE lab_cases.id = ${caseId}`,
  );
}

export async function lockLabCost(
  db: Database,
  clinicId: string,
  caseId: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`SELECT FROM lab_cases WHERE clinic_id = ${clinicId} AND id = ${caseId} FOR NO KEY UPDATE`,
  );
}

export async function upsertLabCost(
  db: Database,
  clinic: CommissionClinic,
  { labCase, price }: LabCost,
  amount: string,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO case_costs (case_id, clinic_id, amount, amount_currency, case_price)
      VALUES (${labCase.id}, ${clinic.id}, ${amount}, ${clinic.currency}, ${price})
      ON CONFLICT (case_id) DO UPDATE SET amount = excluded.amount, case_price = excluded.case_price`,
  );
}
