import type { OrganisationSettings } from '../../accounts/index.js';
import { paymentMethodSchema } from '../../billing/index.js';
import { queryRow, queryRows, sql, type Database } from '../../db/query.js';
import { getMonthRange, type TimeRange } from '../../shared/time.js';
import { selectLineShares } from './lineShares.sql.js';
import {
  buildExpenseCondition,
  buildPaymentCondition,
} from './reportConditions.js';
import type {
  CategoryExpenses,
  DentistIncome,
  MethodIncome,
  MonthTotals,
} from './reports.schemas.js';

/** Returns every method, including those without payments. */
export function listIncomeByMethod(
  db: Database,
  clinic: OrganisationSettings,
  range: TimeRange,
): Promise<MethodIncome[]> {
  return queryRows(
    db,
    sql`
      SELECT method, round(coalesce(amount, 0), ${clinic.fractionDigits}) AS amount
      FROM unnest(${paymentMethodSchema.options}::text[]) WITH ORDINALITY AS methods (method, method_index)
      LEFT JOIN (
        SELECT method, sum(amount) AS amount FROM payments WHERE ${buildPaymentCondition(clinic.id, range)} GROUP BY method
      ) AS totals USING (method)
      ORDER BY method_index`,
  );
}

/** Shares each payment of the range as its allocations are shared, whatever their dates, so that the amounts sum to the income. */
export function listIncomeByDentist(
  db: Database,
  clinic: OrganisationSettings,
  range: TimeRange,
): Promise<DentistIncome[]> {
  return queryRows(
    db,
    sql`
      SELECT dentist_user_id, users.display_name AS dentist_name, amount
      FROM (
        SELECT dentist_user_id, sum(parts.amount) AS amount
        FROM payments, LATERAL (
          SELECT dentist_user_id, shares.amount
          FROM allocations, LATERAL (${selectLineShares(clinic.fractionDigits)}) shares
          WHERE payment_id = payments.id
          UNION ALL
          SELECT NULL, payments.amount - coalesce(sum(allocations.amount), 0) FROM allocations WHERE payment_id = payments.id
        ) parts
        WHERE ${buildPaymentCondition(clinic.id, range)} AND parts.amount <> 0
        GROUP BY dentist_user_id
      ) AS totals
      LEFT JOIN users ON users.id = dentist_user_id
      ORDER BY dentist_user_id IS NULL, amount DESC, dentist_name`,
  );
}

export function listExpensesByCategory(
  db: Database,
  clinicId: string,
  month: string,
): Promise<CategoryExpenses[]> {
  return queryRows(
    db,
    sql`
      SELECT category, sum(amount) AS amount
      FROM expenses
      WHERE ${buildExpenseCondition(clinicId, sql`${month}`)}
      GROUP BY category
      ORDER BY amount DESC, category`,
  );
}

export function listMonthTotals(
  db: Database,
  clinic: OrganisationSettings,
  months: string[],
): Promise<MonthTotals[]> {
  const ranges = months.map(month => getMonthRange(month, clinic.timeZone));
  const total = sql`round(coalesce(sum(amount), 0), ${clinic.fractionDigits})`;
  return queryRows(
    db,
    sql`
      SELECT month,
        (SELECT ${total} FROM payments WHERE clinic_id = ${clinic.id} AND paid_at >= starts_at AND paid_at < ends_at) AS income,
        (SELECT ${total} FROM expenses WHERE ${buildExpenseCondition(clinic.id, sql`month`)}) AS expenses
      FROM unnest(
        ${months}::text[],
        ${ranges.map(range => range.start)}::timestamptz[],
        ${ranges.map(range => range.end)}::timestamptz[]
      ) AS months (month, starts_at, ends_at)
      ORDER BY month`,
  );
}

/** Sums the amounts due just before `instant`, by undoing the later allocations and write-offs. */
export async function getOutstanding(
  db: Database,
  clinic: OrganisationSettings,
  instant: Date,
): Promise<string> {
  const amountDue = sql`
    total - paid_total + CASE
      WHEN last_paid_at >= ${instant} THEN
        (SELECT coalesce(sum(amount), 0) FROM allocations WHERE invoice_id = invoices.id AND allocated_at >= ${instant})
        + (SELECT coalesce(sum(amount), 0) FROM write_offs WHERE invoice_id = invoices.id AND written_off_at >= ${instant})
      ELSE 0
    END`;
  const { outstanding } = await queryRow<{ outstanding: string }>(
    db,
    sql`
      SELECT round(coalesce(sum(greatest(${amountDue}, 0)), 0), ${clinic.fractionDigits}) AS outstanding
      FROM invoices
      WHERE clinic_id = ${clinic.id} AND NOT isempty(open_period) AND open_period @> ${instant}::timestamptz`,
  );
  return outstanding;
}
