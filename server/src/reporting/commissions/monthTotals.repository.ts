import {
  executeStatement,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { getMonthRange } from '../../shared/time.js';
import { selectLineShares } from '../reports/lineShares.sql.js';
import type { CommissionClinic } from './commissions.schemas.js';
import { buildLabCostTables } from './labCosts.repository.js';

export interface DentistTotals {
  /** Null for the lines and cases that name no dentist. */
  dentistUserId: string | null;
  collected: string;
  labCost: string;
  /** A lab cost in another currency awaits its amount. */
  hasPendingCost: boolean;
}

export interface CommissionMonth {
  month: string;
  totals: DentistTotals[];
}

/** Returns the first month of the clinic's terms, and the instant of its first allocation or delivery. */
export function getCommissionStart(
  db: Database,
  clinicId: string,
): Promise<{ startMonth: string | null; firstActivityAt: string | null }> {
  return queryRow(
    db,
    sql`
      SELECT (SELECT min(start_month) FROM commission_terms WHERE clinic_id = ${clinicId}) AS start_month,
        least(
          (SELECT min(allocated_at) FROM allocations WHERE clinic_id = ${clinicId}),
          (SELECT min(delivered_at) FROM lab_cases WHERE clinic_id = ${clinicId})
        ) AS first_activity_at`,
  );
}

/** Returns one row for each of `months`, from the allocations and the cases. */
export function computeCommissionMonths(
  db: Database,
  clinic: CommissionClinic,
  months: string[],
): Promise<CommissionMonth[]> {
  const ranges = months.map(month => getMonthRange(month, clinic.timeZone));
  const amounts = sql`
    SELECT dentist_user_id, shares.amount AS collected, 0 AS lab_cost, false AS needs_amount
    FROM allocations, LATERAL (${selectLineShares(clinic.fractionDigits)}) shares
    WHERE clinic_id = ${clinic.id} AND allocated_at >= starts_at AND allocated_at < ends_at
    UNION ALL
    SELECT dentist_user_id, 0, coalesce(cost.amount, 0), needs_amount
    FROM ${buildLabCostTables(clinic)}
    WHERE delivered_at >= starts_at AND delivered_at < ends_at`;
  return queryRows(
    db,
    sql`
      SELECT month, (
        SELECT coalesce(json_agg(totals), '[]') FROM (
          SELECT dentist_user_id AS "dentistUserId", sum(collected)::text AS collected,
            sum(lab_cost)::text AS "labCost", bool_or(needs_amount) AS "hasPendingCost"
          FROM (${amounts}) amounts
          GROUP BY dentist_user_id
        ) totals
      ) AS totals
      FROM unnest(
        ${months}::text[],
        ${ranges.map(range => range.start)}::timestamptz[],
        ${ranges.map(range => range.end)}::timestamptz[]
      ) AS months (month, starts_at, ends_at)`,
  );
}

function buildStoredCondition(
  { id, timeZone }: CommissionClinic,
  months: string[],
): Sql {
  return sql`clinic_id = ${id} AND time_zone = ${timeZone} AND month = ANY(${months})`;
}

export function listStoredMonths(
  db: Database,
  clinic: CommissionClinic,
  months: string[],
): Promise<CommissionMonth[]> {
  return queryRows(
    db,
    sql`SELECT month, totals FROM commission_months WHERE ${buildStoredCondition(clinic, months)}`,
  );
}

export function filterUnstoredMonths(
  db: Database,
  clinic: CommissionClinic,
  months: string[],
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT unnest(${months}::text[]) EXCEPT SELECT month FROM commission_months WHERE ${buildStoredCondition(clinic, months)}`,
  );
}

/** Blocks the writes that change the clinic's totals until the transaction ends. Returns false while one is in progress. */
export async function tryLockCommissionMonths(
  db: Database,
  clinicId: string,
): Promise<boolean> {
  const { isLocked } = await queryRow<{ isLocked: boolean }>(
    db,
    sql`SELECT pg_try_advisory_xact_lock(get_commission_lock_key(${clinicId})) AS is_locked`,
  );
  return isLocked;
}

export async function insertCommissionMonth(
  db: Database,
  { id, timeZone }: CommissionClinic,
  { month, totals }: CommissionMonth,
): Promise<void> {
  const { start, end } = getMonthRange(month, timeZone);
  await executeStatement(
    db,
    sql`
      INSERT INTO commission_months (clinic_id, time_zone, month, period, totals)
      VALUES (${id}, ${timeZone}, ${month}, tstzrange(${start}, ${end}), ${JSON.stringify(totals)})
      ON CONFLICT DO NOTHING`,
  );
}
