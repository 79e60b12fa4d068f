import {
  EXPENSE_COLUMNS,
  PAYMENT_COLUMNS,
  type Expense,
} from '../../billing/index.js';
import { queryRows, sql, type Database } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { instantSchema } from '../../shared/schemas.js';
import type { TimeRange } from '../../shared/time.js';
import {
  buildExpenseCondition,
  buildPaymentCondition,
} from './reportConditions.js';
import type { ReportPayment } from './reports.schemas.js';

const REPORT_PAYMENT_COLUMNS = sql`
  ${PAYMENT_COLUMNS}, invoices.number::text AS invoice_number,
  (SELECT name FROM patients WHERE id = payments.patient_id) AS patient_name,
  (SELECT display_name FROM users WHERE id = dentist_user_id) AS dentist_name,
  (SELECT display_name FROM users WHERE id = recorded_by_user_id) AS recorded_by_name`;

/** Joins the invoice on which a payment was recorded, or else the first that it covers. */
const INVOICE_JOIN = sql`
  LEFT JOIN invoices ON invoices.id = coalesce(
    payments.invoice_id,
    (SELECT invoice_id FROM allocations WHERE payment_id = payments.id ORDER BY sequence_number LIMIT 1)
  )`;

export function listPaymentPage(
  db: Database,
  clinicId: string,
  range: TimeRange,
  page: PageQuery,
): Promise<Page<ReportPayment>> {
  return queryPage<ReportPayment>(
    db,
    {
      columns: REPORT_PAYMENT_COLUMNS,
      from: sql`payments ${INVOICE_JOIN}`,
      where: buildPaymentCondition(clinicId, range),
      sortKey: sql`paid_at`,
      sortKeySchema: instantSchema,
      id: sql`payments.id`,
      direction: 'DESC',
    },
    page,
  );
}

export function listAllPayments(
  db: Database,
  clinicId: string,
  range: TimeRange,
): Promise<ReportPayment[]> {
  return queryRows(
    db,
    sql`
      SELECT ${REPORT_PAYMENT_COLUMNS}
      FROM payments ${INVOICE_JOIN}
      WHERE ${buildPaymentCondition(clinicId, range)}
      ORDER BY paid_at, invoices.number, amount DESC`,
  );
}

export function listAllExpenses(
  db: Database,
  clinicId: string,
  month: string,
): Promise<Expense[]> {
  return queryRows(
    db,
    sql`SELECT ${EXPENSE_COLUMNS} FROM expenses WHERE ${buildExpenseCondition(clinicId, sql`${month}`)} ORDER BY date, category, id`,
  );
}
